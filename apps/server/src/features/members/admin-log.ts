import type { Context } from '../../context';

export interface AdminLogEntry {
  /** Null for a change made by a scheduled job or a payment. */
  actorId: string | null;
  /** Null for an import or a removal. The entry is deleted with the member. */
  memberId: string | null;
  /** For admins to read, such as `Status changed from Active to Paused`. Names nobody. */
  description: string;
}

/** Call inside the transaction that changes a role, a membership or a suspension. */
export async function recordChange({ db, now }: Context, entry: AdminLogEntry): Promise<void> {
  await db
    .insertInto('admin_log')
    .values({
      actor_id: entry.actorId,
      is_automatic: entry.actorId === null,
      member_id: entry.memberId,
      description: entry.description,
      created_at: now,
    })
    .execute();
}
