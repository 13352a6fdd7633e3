import type { CallerContext } from '../../context';

type ReplyParent = { post_id: string } | { practice_id: string };

/** Inserts a comment or a message, unless the caller's earlier call with `requestId` already did. */
export async function insertReply(
  { db, caller, now }: CallerContext,
  parent: ReplyParent,
  { text, requestId }: { text: string; requestId?: string },
): Promise<{ id: string; isNew: boolean }> {
  const table = 'post_id' in parent ? 'comments' : 'messages';
  const inserted = await db
    .insertInto(table)
    .values({ ...parent, author_id: caller.id, request_id: requestId, text, created_at: now })
    .onConflict((conflict) => conflict.columns(['author_id', 'request_id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) return { id: inserted.id, isNew: true };

  const original = await db
    .selectFrom(table)
    .select('id')
    .where('author_id', '=', caller.id)
    .where('request_id', '=', requestId ?? null)
    .executeTakeFirstOrThrow();
  return { id: original.id, isNew: false };
}
