import type { Output } from '@runclub/contract';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { selectExcerpt } from '../moderation/content';
import { isVisibleTo } from '../moderation/visibility';
import { buildThread, selectListedThreads } from './store';
import { selectThreadUnreadCount } from './unread';

export async function listThreads(context: CallerContext): Promise<Output<'listThreads'>> {
  const { caller } = context;
  const rows = await selectListedThreads(context)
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

  return {
    threads: rows.map(({ unreadCount, latestMessage, ...row }) => ({
      ...buildThread(context, row),
      unreadCount,
      latestMessage,
    })),
  };
}
