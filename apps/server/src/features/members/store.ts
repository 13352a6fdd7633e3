import type { MemberSummary } from '@runclub/contract/features/members';
import { addDays, type CalendarDate } from '@runclub/domain/calendar';
import { getTrialExpiry } from '@runclub/domain/membership-schedule';
import type { TrialBooking } from '@runclub/domain/trial';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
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

/** `condition` is on the `members` row. */
export async function loadMembers(
  { db, settings }: Context,
  condition: Expression<SqlBool>,
): Promise<MemberSummary[]> {
  const rows = await db
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.id')
    .select([
      'members.id',
      'members.name',
      'users.display_name as displayName',
      'members.email',
      'members.role',
      'users.created_at as claimedAt',
      'members.invited_on as invitedOn',
      'users.suspension_reason as suspensionReason',
      selectMembership().as('membership'),
      selectTrial().as('trial'),
    ])
    .where(condition)
    .orderBy('members.sort_key')
    .execute();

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
  const [member] = await loadMembers(context, sql`members.id = ${memberId}`);
  if (!member) throw new NotFound('member');
  return member;
}
