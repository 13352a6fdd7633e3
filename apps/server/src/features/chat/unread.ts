import { getThreadId } from '@runclub/domain/chat';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import { isVisibleTo } from '../moderation/visibility';
import { markGatheredNoticeRead } from '../notices/mark-notices-read';
import { selectListedThreads } from './store';

/** The number of messages that the user has not read in the thread of the `practices` row in scope. */
export function selectThreadUnreadCount(userId: string): RawBuilder<number> {
  return sql`(
    select count(*) from messages
    where messages.practice_id = practices.id
      and messages.author_id <> ${userId}
      and ${isVisibleTo('messages', userId)}
      and messages.sequence > coalesce((
        select last_read_sequence from chat_reads
        where chat_reads.user_id = ${userId} and chat_reads.practice_id = practices.id), 0))`;
}

/** The number of unread messages in all of the caller's listed threads. */
export function selectUnreadChatCount(context: CallerContext): RawBuilder<number> {
  if (!context.caller.permissions.readChat) return sql`0`;
  const threads = selectListedThreads(context)
    .clearSelect()
    .select(selectThreadUnreadCount(context.caller.id).as('unread_count'));
  return sql`(select coalesce(sum(unread_count), 0)::integer from ${threads} as threads)`;
}

export async function markThreadRead(
  context: CallerContext,
  practiceId: string,
  sequence: number,
): Promise<void> {
  const { db, caller } = context;
  await markGatheredNoticeRead(context, getThreadId(practiceId));
  await db
    .insertInto('chat_reads')
    .values({ user_id: caller.id, practice_id: practiceId, last_read_sequence: sequence })
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'practice_id'])
        .doUpdateSet({ last_read_sequence: sequence })
        .where('chat_reads.last_read_sequence', '<', sequence),
    )
    .execute();
}
