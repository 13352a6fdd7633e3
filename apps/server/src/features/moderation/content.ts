import type { Author, Content } from '@runclub/contract/content';
import type { ContentType, Visibility } from '@runclub/domain/content';
import { type RawBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { convertToClubTime } from '../../club-time';
import type { Context } from '../../context';
import { formatInstant } from '../../db/expressions';

export const CONTENT_TABLES = { post: 'posts', comment: 'comments', message: 'messages' } as const;
export type ContentTable = (typeof CONTENT_TABLES)[ContentType] | 'contents';

export type StoredContent = Omit<Content, 'date' | 'time'>;

function selectAuthor(table: ContentTable): RawBuilder<Author> {
  return sql`(
    select json_build_object('id', id, 'name', users.display_name, 'isCoach', members.role <> 'member')
    from users join members using (id)
    where id = ${sql.table(table)}.author_id)`;
}

/** The author and text of the `table` row in scope, for a preview. */
export function selectExcerpt(table: ContentTable): RawBuilder<Pick<Content, 'author' | 'text'>> {
  return jsonBuildObject({
    author: selectAuthor(table),
    text: sql<string>`left(${sql.table(table)}.text, 240)`,
  });
}

/** The `table` row in scope. Complete it with `addClubTime`. */
export function selectContent(table: ContentTable): RawBuilder<StoredContent> {
  return jsonBuildObject({
    id: sql.ref<string>(`${table}.id`),
    author: selectAuthor(table),
    text: sql.ref<string>(`${table}.text`),
    visibility: sql.ref<Visibility>(`${table}.visibility`),
    createdAt: formatInstant(`${table}.created_at`),
  });
}

export function addClubTime({ settings }: Context, content: StoredContent): Content {
  return { ...content, ...convertToClubTime(new Date(content.createdAt), settings.timeZone) };
}

/** The address of the screen that shows content of `type` under the post or practice `parentId`. */
export function getContentPath(type: ContentType, parentId: string): string {
  return type === 'message' ? `/practices/${parentId}/chat` : `/wall/${parentId}`;
}
