import type { Input, Output } from '@runclub/contract';
import { normalizeSearchText } from '@runclub/domain/text';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { listTrialEndingIds, matchFilter } from './filters';
import { loadMembers } from './store';

const PAGE_SIZE = 50;

/** Every word must occur in the name, the email or the display name. */
function matchSearch(search: string): RawBuilder<SqlBool> {
  const patterns = normalizeSearchText(search)
    .split(/\s+/)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  // The search text has lost its apostrophes, which an email can contain.
  return sql`replace(concat_ws(' ', sort_key, lower(display_name)), '''', '') like all(${patterns})`;
}

export async function loadMemberPage(
  context: Context,
  { search = '', filter = 'all', cursor = '' }: Input<'listMembers'>,
  pageSize: number,
): Promise<Output<'listMembers'>> {
  const trialEndingIds = filter === 'trialEnding' ? await listTrialEndingIds(context) : [];
  const rows = await context.db
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.id')
    .select(['members.id', 'sort_key as sortKey'])
    .where(matchFilter(filter, trialEndingIds))
    .$if(search !== '', (query) => query.where(matchSearch(search)))
    .where('sort_key', '>=', cursor)
    .orderBy('sort_key')
    .limit(sql.lit(pageSize + 1))
    .execute();

  const memberIds = rows.slice(0, pageSize).map(({ id }) => id);
  return {
    members: await loadMembers(context, sql`members.id = any(${memberIds})`),
    nextCursor: rows[pageSize]?.sortKey ?? null,
  };
}

export function listMembers(
  context: Context,
  input: Input<'listMembers'>,
): Promise<Output<'listMembers'>> {
  return loadMemberPage(context, input, PAGE_SIZE);
}
