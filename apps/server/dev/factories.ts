/** Inserts records without going through the API, for the demo club and for tests. */
import { type CalendarDate, getWeekStart } from '@runclub/domain/calendar';
import type { MembershipStatus } from '@runclub/domain/membership';
import type { RaceTime } from '@runclub/domain/paces';
import type { Role } from '@runclub/domain/permissions';
import type { WorkoutStep } from '@runclub/domain/workout';
import type { Context } from '../src/context';
import { claimAccount } from '../src/features/accounts/claim-account';
import { enrollMembers, type NewMember } from '../src/features/accounts/enroll-members';
import { selectConsentVersion } from '../src/features/athletes/store';

export interface UserFields extends NewMember {
  role?: Role;
  status?: MembershipStatus;
  raceTime?: RaceTime;
  emergencyPhone?: string;
}

export interface InsertedUser {
  id: string;
  athleteId: string;
  email: string;
  name: string;
}

/** A member who has claimed an account and chosen a name. */
export async function insertUser(context: Context, fields: UserFields): Promise<InsertedUser> {
  const { db } = context;
  const { email, name, role = 'member', status, raceTime } = fields;
  const [member] = await enrollMembers(context, [fields]);
  if (!member) throw new Error(`email ${email} is already on the roster`);
  const { id } = member;

  await claimAccount(context, id);
  await db.updateTable('members').set({ role }).where('id', '=', id).execute();
  await db
    .updateTable('users')
    .set({ display_name: name, has_chosen_name: true })
    .where('id', '=', id)
    .execute();
  if (status)
    await db.updateTable('memberships').set({ status }).where('member_id', '=', id).execute();
  const athlete = await db
    .updateTable('athletes')
    .set({
      name,
      emergency_phone: fields.emergencyPhone,
      race_distance: raceTime?.distance,
      race_time_sec: raceTime?.timeSec,
    })
    .where('member_id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, athleteId: athlete.id, email, name };
}

/** Links a guardian to a child, with consent to the current text. */
export async function insertGuardianship(
  { db, now }: Context,
  link: { athleteId: string; guardianId: string; isPrimary: boolean },
): Promise<void> {
  const key = { athlete_id: link.athleteId, guardian_id: link.guardianId };
  await db
    .insertInto('guardianships')
    .values({ ...key, is_primary: link.isPrimary })
    .execute();
  await db
    .insertInto('consents')
    .values({ ...key, text_version: selectConsentVersion(), accepted_at: now })
    .execute();
}

export interface ChildFields {
  name: string;
  birthDate: CalendarDate;
  emergencyPhone: string;
  raceTime?: RaceTime;
}

/** Returns the athlete's id. Needs a transaction, so that the child and the consent commit together. */
export async function insertChild(
  transaction: Context,
  guardianId: string,
  fields: ChildFields,
): Promise<string> {
  const { id } = await transaction.db
    .insertInto('athletes')
    .values({
      kind: 'youth',
      name: fields.name,
      birth_date: fields.birthDate,
      emergency_phone: fields.emergencyPhone,
      race_distance: fields.raceTime?.distance,
      race_time_sec: fields.raceTime?.timeSec,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await insertGuardianship(transaction, { athleteId: id, guardianId, isPrimary: true });
  return id;
}

export interface WorkoutFields {
  title: string;
  date: CalendarDate;
  /** Assigns the workout to the whole week of `date`. */
  isUndated?: boolean;
  steps: WorkoutStep[];
  practiceId?: string;
}

/** Returns the workout's id. */
export async function insertWorkout({ db }: Context, fields: WorkoutFields): Promise<string> {
  const { id } = await db
    .insertInto('workouts')
    .values({
      title: fields.title,
      week_start: getWeekStart(fields.date),
      date: fields.isUndated ? null : fields.date,
      steps: JSON.stringify(fields.steps),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (fields.practiceId) {
    await db
      .updateTable('practices')
      .set({ workout_id: id })
      .where('id', '=', fields.practiceId)
      .execute();
  }
  return id;
}
