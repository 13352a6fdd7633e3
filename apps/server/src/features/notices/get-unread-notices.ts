import type { Output } from '@runclub/contract';
import { MAX_LISTED_NOTICES } from '@runclub/contract/features/notices';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { CallerContext } from '../../context';
import { IS_UNREAD, isUnmuted, selectNotices } from './store';

export function getUnreadNotices({
  db,
  caller,
  now,
}: CallerContext): Promise<Output<'getUnreadNotices'>> {
  const notices = selectNotices(db, caller.id);
  // Only listed notices count, because the user has no way to read the older ones.
  const listed = notices.limit(MAX_LISTED_NOTICES);
  const banner = notices.where(IS_UNREAD).where('expires_at', '>', now).where(isUnmuted()).limit(1);
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from ${listed} as listed where not "isRead")`.as('unreadCount'),
      jsonObjectFrom(banner).as('banner'),
    ])
    .executeTakeFirstOrThrow();
}
