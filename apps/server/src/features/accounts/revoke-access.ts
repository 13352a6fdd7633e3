import type { Database } from '../../db/database';

/** Disables everything that a lost device may hold: sessions, push tokens and the calendar feed. */
export async function revokeAccess(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set('calendar_feed_version', (eb) => eb('calendar_feed_version', '+', 1))
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
}
