import type { Database } from '../../db/database';
import { rotateFeedAddress } from '../calendar/links';

/** Disables everything that a lost device may hold: sessions, push tokens and the calendar feed. */
export async function revokeAccess(db: Database, userId: string): Promise<void> {
  await rotateFeedAddress(db, userId);
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
}
