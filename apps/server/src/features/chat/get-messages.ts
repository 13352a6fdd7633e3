import type { Input, Output } from '@runclub/contract';
import { MESSAGE_PAGE_SIZE } from '@runclub/contract/features/chat';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Tables } from '../../db/database';
import { NotFound } from '../../http/refusal';
import { addClubTime, selectContent, type StoredContent } from '../moderation/content';
import { isVisibleTo } from '../moderation/visibility';
import { createCursor, type Cursor, extendCursor, parseCursor, serializeCursor } from './cursor';
import { findThread } from './store';
import { markThreadRead } from './unread';

type MessageQuery = SelectQueryBuilder<Tables, 'messages', object>;

interface Page {
  rows: { sequence: number; content: StoredContent }[];
  cursor: Cursor;
  hasEarlier: boolean;
}

const MESSAGE_COLUMNS = ['sequence', selectContent('messages').as('content')] as const;

/** Returns null if the client has to reload: its messages changed, or more than `limit` are new. */
async function loadIncrement(
  messages: MessageQuery,
  cursor: Cursor,
  limit: number,
): Promise<Page | null> {
  const isNew = sql<boolean>`sequence > ${cursor.lastSequence}`;
  const { checksum, newCount } = await messages
    .select([
      sql<number>`coalesce(sum(sequence) filter (where not ${isNew}), 0)::bigint`.as('checksum'),
      sql<number>`count(*) filter (where ${isNew})`.as('newCount'),
    ])
    .where('sequence', '>=', cursor.firstSequence)
    .executeTakeFirstOrThrow();
  if (checksum !== cursor.checksum || newCount > limit) return null;
  if (newCount === 0) return { rows: [], cursor, hasEarlier: false };

  const rows = await messages.select(MESSAGE_COLUMNS).where(isNew).orderBy('sequence').execute();
  return { rows, cursor: extendCursor(cursor, rows), hasEarlier: false };
}

async function loadLatest(messages: MessageQuery, limit: number): Promise<Page> {
  const newestFirst = await messages
    .select(MESSAGE_COLUMNS)
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
  const rows = newestFirst.slice(0, limit).reverse();
  const earlierRow = newestFirst[limit];
  const cursor = createCursor(earlierRow ? earlierRow.sequence + 1 : 0);
  return { rows, cursor: extendCursor(cursor, rows), hasEarlier: earlierRow !== undefined };
}

export async function getMessages(
  context: CallerContext,
  { practiceId, cursor, limit = MESSAGE_PAGE_SIZE }: Input<'messages'>,
): Promise<Output<'messages'>> {
  const thread = await findThread(context, practiceId);
  if (!thread) throw new NotFound('chat');

  const messages = context.db
    .selectFrom('messages')
    .where('practice_id', '=', practiceId)
    .where(isVisibleTo('messages', context.caller.id));
  const increment = cursor ? await loadIncrement(messages, parseCursor(cursor), limit) : null;
  const page = increment ?? (await loadLatest(messages, limit));
  if (page.rows.length > 0) await markThreadRead(context, practiceId, page.cursor.lastSequence);

  return {
    thread,
    messages: page.rows.map(({ content }) => addClubTime(context, content)),
    isIncremental: increment !== null,
    hasEarlier: page.hasEarlier,
    cursor: serializeCursor(page.cursor),
  };
}
