import type { CallerContext } from '../../context';

/** The id of the row that the caller's earlier call with `requestId` inserted. */
export async function loadOriginalId(
  { db, caller }: CallerContext,
  table: 'comments' | 'messages',
  requestId: string | undefined,
): Promise<string> {
  const { id } = await db
    .selectFrom(table)
    .select('id')
    .where('author_id', '=', caller.id)
    .where('request_id', '=', requestId ?? null)
    .executeTakeFirstOrThrow();
  return id;
}
