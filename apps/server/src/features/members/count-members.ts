import type { MemberCounts } from '@runclub/contract/features/members';
import { MEMBER_FILTERS } from '@runclub/domain/member-filters';
import type { Context } from '../../context';
import { listTrialEndingIds, matchFilter } from './filters';

export async function countMembers(context: Context): Promise<MemberCounts> {
  const { db, today } = context;
  const trialEndingIds = await listTrialEndingIds(context);
  const count = db.fn.countAll<number>();
  const unclaimedCount = count.filterWhere(matchFilter('unclaimed', trialEndingIds));

  const { invitableCount, uninvitedCount, ...byFilter } = await db
    .selectFrom('members')
    .select(
      MEMBER_FILTERS.map((filter) =>
        count.filterWhere(matchFilter(filter, trialEndingIds)).as(filter),
      ),
    )
    .select([
      unclaimedCount.filterWhere('invited_on', 'is distinct from', today).as('invitableCount'),
      unclaimedCount.filterWhere('invited_on', 'is', null).as('uninvitedCount'),
    ])
    .executeTakeFirstOrThrow();
  return { byFilter, invitableCount, uninvitedCount };
}
