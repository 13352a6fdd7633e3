import { type RawBuilder, sql } from 'kysely';
import type { ContentTable } from './content';

/** Whether neither of the user in `column` and the user `userId` has blocked the other. */
export function hasNoBlockWith(column: string, userId: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} <> all(array(
    select blocked_id from blocks where blocker_id = ${userId}
    union all
    select blocker_id from blocks where blocked_id = ${userId}))`;
}

/** The one filter for posts, comments, messages and every count of them. */
export function isVisibleTo(table: ContentTable, viewerId: string): RawBuilder<boolean> {
  const row = sql.table(table);
  return sql`(
    (${row}.visibility = 'visible' or ${row}.author_id = ${viewerId})
    and ${row}.visibility <> 'deleted'
    and ${hasNoBlockWith(`${table}.author_id`, viewerId)})`;
}
