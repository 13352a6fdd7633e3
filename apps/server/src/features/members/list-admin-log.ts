import type { Input, Output } from '@runclub/contract';
import { type RawBuilder, sql } from 'kysely';
import { convertToClubTime } from '../../club-time';
import type { Context } from '../../context';

const PAGE_SIZE = 50;

function selectMemberName(idColumn: string): RawBuilder<string | null> {
  return sql`(select name from members where members.id = ${sql.ref(idColumn)})`;
}

export async function listAdminLog(
  { db, settings }: Context,
  { cursor }: Input<'listAdminLog'>,
): Promise<Output<'listAdminLog'>> {
  const rows = await db
    .selectFrom('admin_log')
    .select([
      'id',
      'created_at as createdAt',
      'description',
      'is_automatic as isAutomatic',
      selectMemberName('admin_log.actor_id').as('actorName'),
      'member_id as memberId',
      selectMemberName('admin_log.member_id').as('memberName'),
    ])
    .where('id', '<', cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const entries = rows.slice(0, PAGE_SIZE).map(({ id, createdAt, ...entry }) => ({
    ...entry,
    ...convertToClubTime(createdAt, settings.timeZone),
    id: String(id),
  }));
  const hasMore = rows.length > PAGE_SIZE;
  return { entries, nextCursor: hasMore ? (entries.at(-1)?.id ?? null) : null };
}
