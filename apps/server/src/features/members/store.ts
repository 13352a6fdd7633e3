import { UNKNOWN_NAME } from '@runclub/contract/features/accounts';
import type { MemberSummary } from '@runclub/contract/features/members';
import { addDays, type CalendarDate } from '@runclub/domain/calendar';
import { getTrialExpiry } from '@runclub/domain/membership-schedule';
import type { TrialBooking } from '@runclub/domain/trial';
import { type RawBuilder, sql } from 'kysely';
import { convertToClubTime } from '../../club-time';
import type { Context } from '../../context';
import { NotFound } from '../../http/refusal';
import { selectTrialBookings } from '../bookings/candidates';

/** For the `members` row in scope. */
export function selectIsClaimed(): RawBuilder<boolean> {
  return sql`exists (select from users where users.id = members.id)`;
}

/** For the `members` row in scope. */
export function selectMembership(): RawBuilder<MemberSummary['membership']> {
  return sql`(
    select json_build_object('plan', plan, 'status', status, 'renewsOn', renews_on)
    from memberships where member_id = members.id)`;
}

/** For the `members` row in scope. Null unless the member is on a trial. */
function selectTrial(): RawBuilder<{
  trialBookings: TrialBooking[];
  trialGrantedOn: CalendarDate | null;
} | null> {
  return sql`(
    select json_build_object(
      'trialBookings', ${selectTrialBookings()}, 'trialGrantedOn', trial_granted_on)
    from memberships where member_id = members.id and status = 'trial')`;
}

/** The adult's name where it is known, else the roster's. Null if `idColumn` is. */
export function selectMemberName(idColumn: string): RawBuilder<string | null> {
  return sql`(
    select coalesce(nullif(athletes.name, ${UNKNOWN_NAME}), named.name)
    from members as named left join athletes on athletes.member_id = named.id
    where named.id = ${sql.ref(idColumn)})`;
}

/** Every member, in no order, or only the one with `memberId`. */
export async function loadMembers(
  { db, settings }: Context,
  memberId?: string,
): Promise<MemberSummary[]> {
  const query = db
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.id')
    .select([
      'members.id',
      selectMemberName('members.id').$notNull().as('name'),
      'members.name as rosterName',
      'users.display_name as displayName',
      'members.email',
      'members.role',
      'users.created_at as claimedAt',
      'members.invited_on as invitedOn',
      'users.suspension_reason as suspensionReason',
      selectMembership().as('membership'),
      selectTrial().as('trial'),
    ]);
  const rows = await (memberId ? query.where('members.id', '=', memberId) : query).execute();

  return rows.map(({ claimedAt, trial, ...member }) => {
    const trialExpiry =
      trial &&
      getTrialExpiry({
        ...trial,
        claimedOn: claimedAt && convertToClubTime(claimedAt, settings.timeZone).date,
      });
    return {
      ...member,
      isClaimed: claimedAt !== null,
      trialEndsOn: trialExpiry && addDays(trialExpiry, -1),
    };
  });
}

/** A claim takes the same lock, and the second statement sees one that the lock waited for. */
export async function lockMember(transaction: Context, memberId: string): Promise<MemberSummary> {
  await transaction.db
    .selectFrom('members')
    .select('id')
    .where('id', '=', memberId)
    .forNoKeyUpdate()
    .execute();
  return loadMember(transaction, memberId);
}

export async function loadMember(context: Context, memberId: string): Promise<MemberSummary> {
  const [member] = await loadMembers(context, memberId);
  if (!member) throw new NotFound('member');
  return member;
}
