import { sql } from 'kysely';
import type { Context } from '../../context';

export interface AdminLogEntry {
  /** Null for a change made by a scheduled job or a payment. */
  actorId: string | null;
  /** Null for an import or a removal. The entry is deleted with the member. */
  memberId: string | null;
  /** For admins to read, such as `Status changed from Active to Paused`. Names nobody. */
  description: string;
}

export async function recordChanges({ db, now }: Context, entries: AdminLogEntry[]): Promise<void> {
  await sql`
    insert into admin_log (actor_id, is_automatic, member_id, description, created_at)
    select "actorId", "actorId" is null, "memberId", description, ${now}
    from json_to_recordset(${JSON.stringify(entries)})
      as entry ("actorId" uuid, "memberId" uuid, description text)`.execute(db);
}

/** Call inside the transaction that changes a role, a membership or a suspension. */
export function recordChange(transaction: Context, entry: AdminLogEntry): Promise<void> {
  return recordChanges(transaction, [entry]);
}
