import type { ClubAthlete } from '@runclub/contract/features/attendance';
import { getCoverage, getNoShowCutoff } from '@runclub/domain/attendance';
import type { BookingMembership } from '@runclub/domain/booking';
import { getFiveKEquivalent, type RaceTime } from '@runclub/domain/paces';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../db/database';
import { selectRaceTime } from '../athletes/store';
import { hasCurrentConsent } from '../bookings/candidates';

interface ClubAthleteRow extends Omit<ClubAthlete, 'coverage' | 'fiveKSec'> {
  raceTime: RaceTime | null;
  memberships: Pick<BookingMembership, 'plan' | 'status'>[];
}

/** Of the `athletes` row in scope. Null for an adult, which saves an index lookup for each one. */
const GUARDIAN_IDS = sql`case when athletes.kind = 'youth' then
  array(select guardian_id from guardianships where athlete_id = athletes.id) end`;

/** Whether the no-show deadline of the `practices` row in scope has passed. */
export function selectIsOverdue(now: Date): RawBuilder<boolean> {
  return sql`practices.starts_at + make_interval(mins := practices.duration_min)
    <= ${getNoShowCutoff(now)}`;
}

/** Whether the `athletes` row in scope is an adult, or has any guardian's current consent. */
export function selectHasCurrentConsent(): RawBuilder<boolean> {
  return hasCurrentConsent(sql`any(${GUARDIAN_IDS})`);
}

/** False for an `athletes` row that only keeps the attendance of a deleted account. */
export function selectHasOwner(): RawBuilder<boolean> {
  return sql`(athletes.member_id is not null
    or exists (select from guardianships where athlete_id = athletes.id))`;
}

/** `isFirstTime` considers the practices that started before `firstTimeCutoff`. */
export function selectClubAthletes(
  db: Database,
  firstTimeCutoff: Expression<unknown>,
): SelectQueryBuilder<Tables, 'athletes', ClubAthleteRow> {
  return db.selectFrom('athletes').select([
    'athletes.id as athleteId',
    'athletes.name',
    'athletes.kind',
    'athletes.emergency_phone as emergencyPhone',
    selectRaceTime().as('raceTime'),
    selectHasCurrentConsent().as('hasCurrentConsent'),
    sql<ClubAthleteRow['memberships']>`(
        select coalesce(json_agg(json_build_object('plan', plan, 'status', status)), '[]')
        from memberships where member_id = any(athletes.member_id || ${GUARDIAN_IDS})
      )`.as('memberships'),
    sql<string[]>`array(
        select guardians.name from athletes as guardians
        where guardians.member_id = any(${GUARDIAN_IDS}) order by guardians.name
      )`.as('guardianNames'),
    // Unlike `not exists`, this cannot be planned as a hash of every booking.
    sql<boolean>`(
        select true from bookings as earlier
        where earlier.athlete_id = athletes.id and earlier.status = 'attended'
          and (select starts_at from practices where id = earlier.practice_id) < ${firstTimeCutoff}
        limit 1
      ) is null`.as('isFirstTime'),
  ]);
}

/** Keeps any further columns of `row`. */
export function convertToClubAthlete<Row extends ClubAthleteRow>({
  raceTime,
  memberships,
  ...columns
}: Row): Omit<Row, 'raceTime' | 'memberships'> & Pick<ClubAthlete, 'coverage' | 'fiveKSec'> {
  return {
    ...columns,
    coverage: getCoverage(columns.kind, memberships),
    fiveKSec: raceTime && getFiveKEquivalent(raceTime),
  };
}
