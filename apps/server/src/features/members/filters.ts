import { isTrialEnding, type MemberFilter } from '@runclub/domain/member-filters';
import type { MembershipStatus } from '@runclub/domain/membership';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { loadMembers, selectIsClaimed } from './store';

function matchStatus(status: MembershipStatus): RawBuilder<SqlBool> {
  return sql`members.id in (select member_id from memberships where status = ${sql.lit(status)})`;
}

/** The domain derives a trial's end from its bookings, so SQL alone cannot select these members. */
export async function listTrialEndingIds(context: Context): Promise<string[]> {
  const members = await loadMembers(context, matchStatus('trial'));
  return members
    .filter(({ trialEndsOn }) => isTrialEnding(trialEndsOn, context.today))
    .map(({ id }) => id);
}

/** A condition on the `members` row in scope. */
export function matchFilter(filter: MemberFilter, trialEndingIds: string[]): RawBuilder<SqlBool> {
  switch (filter) {
    case 'all':
      return sql`true`;
    case 'unclaimed':
      return sql`not ${selectIsClaimed()}`;
    case 'trialEnding':
      return sql`members.id = any(${trialEndingIds})`;
    case 'pastDue':
      return matchStatus('pastDue');
    case 'coaches':
      return sql`members.role <> 'member'`;
  }
}
