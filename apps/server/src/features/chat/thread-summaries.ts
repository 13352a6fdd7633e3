import type { Input, Output } from '@runclub/contract';
import type { ThreadSummary } from '@runclub/contract/features/chat';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { selectExcerpt } from '../moderation/content';
import { isVisibleTo } from '../moderation/visibility';
import { buildThread, selectListedThreads, selectThreads, type ThreadQuery } from './store';
import { selectThreadUnreadCount } from './unread';

async function loadSummaries(
  context: CallerContext,
  threads: ThreadQuery,
): Promise<ThreadSummary[]> {
  const { caller } = context;
  const rows = await threads
    .select((eb) => [
      selectThreadUnreadCount(caller.id).as('unreadCount'),
      eb
        .selectFrom('messages')
        .select(selectExcerpt('messages').as('excerpt'))
        .whereRef('messages.practice_id', '=', 'practices.id')
        .where(isVisibleTo('messages', caller.id))
        .orderBy('messages.sequence', 'desc')
        .limit(sql.lit(1))
        .as('latestMessage'),
    ])
    .orderBy('starts_at')
    .orderBy('id')
    .execute();

  return rows.map(({ unreadCount, latestMessage, ...row }) => ({
    ...buildThread(context, row),
    unreadCount,
    latestMessage,
  }));
}

export async function listThreads(context: CallerContext): Promise<Output<'listThreads'>> {
  return { threads: await loadSummaries(context, selectListedThreads(context)) };
}

export async function getThread(
  context: CallerContext,
  { practiceId }: Input<'getThread'>,
): Promise<Output<'getThread'>> {
  const [thread] = await loadSummaries(
    context,
    selectThreads(context).where('id', '=', practiceId),
  );
  return { thread: thread ?? null };
}
