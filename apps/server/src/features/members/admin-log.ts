import type { Context } from '../../context';

export interface AdminLogEntry {
  /** Null for a change made by a scheduled job or a payment. */
  actorId: string | null;
  memberId: string;
  /** For admins to read, such as `Status changed from Active to Paused`. Names nobody. */
  description: string;
}

/** Call inside the transaction that changes a role, a membership or a suspension. */
export async function recordChange(_transaction: Context, _entry: AdminLogEntry): Promise<void> {}
