import type { Input } from '@runclub/contract';
import type { CallerContext } from '../../context';

export async function setEmergencyPhone(
  { db, caller }: CallerContext,
  { emergencyPhone }: Input<'setEmergencyPhone'>,
): Promise<void> {
  await db
    .updateTable('athletes')
    .set({ emergency_phone: emergencyPhone || null })
    .where('member_id', '=', caller.id)
    .execute();
}
