import type { Input } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { matchAny } from '../../db/expressions';
import { IS_UNREAD } from './store';

/** Ignores ids that are not the caller's. */
export async function markNoticesRead(
  { db, caller }: CallerContext,
  { noticeIds }: Input<'markNoticesRead'>,
): Promise<void> {
  await db
    .updateTable('notices')
    .set({ is_read: true })
    .where('user_id', '=', caller.id)
    .where('id', '=', matchAny(noticeIds))
    .execute();
}

/** Call when the caller has seen what the notices with `gatherKey` are about. */
export async function markGatheredNoticeRead(
  { db, caller }: CallerContext,
  gatherKey: string,
): Promise<void> {
  await db
    .updateTable('notices')
    .set({ is_read: true })
    .where('user_id', '=', caller.id)
    .where('gather_key', '=', gatherKey)
    .where(IS_UNREAD)
    .execute();
}
