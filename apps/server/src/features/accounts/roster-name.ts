import { normalizeSearchText } from '@runclub/domain/text';
import type { Database } from '../../db/database';

/** Sets the name that coaches see, on the roster and on the member's own athlete profile. */
export async function saveRosterName(db: Database, memberId: string, name: string): Promise<void> {
  await db
    .updateTable('members')
    .set({ name, search_name: normalizeSearchText(name) })
    .where('id', '=', memberId)
    .execute();
  await db.updateTable('athletes').set({ name }).where('member_id', '=', memberId).execute();
}
