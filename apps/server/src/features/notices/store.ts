import type { Notice } from '@runclub/contract/features/notices';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../db/database';
import { formatInstant } from '../../db/expressions';

/** A literal, so that a prepared plan can use the partial index `notices_unread`. */
export const IS_UNREAD = sql<boolean>`not notices.is_read`;

/** Whether the recipient's settings allow delivering the `notices` row in scope. */
export function isUnmuted(): RawBuilder<boolean> {
  return sql`exists (
    select from users
    where users.id = notices.user_id
      and notices_enabled and notices.kind <> all(muted_notice_kinds))`;
}

/** Newest first. */
export function selectNotices(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'notices', Notice> {
  return db
    .selectFrom('notices')
    .select([
      'id',
      'kind',
      'title',
      'body',
      'path',
      'gathered_count as count',
      formatInstant('created_at').as('createdAt'),
      'is_read as isRead',
    ])
    .where('user_id', '=', userId)
    .orderBy('sequence', 'desc');
}
