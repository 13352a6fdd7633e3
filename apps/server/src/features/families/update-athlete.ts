import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { assertOwnAthlete } from '../athletes/ownership';
import { selectAthletes } from '../athletes/store';
import { lockChild } from './guardianships';
import { assertYouthBirthDate } from './validation';

export async function updateAthlete(
  context: CallerContext,
  { athleteId, name, birthDate, emergencyPhone }: Input<'updateAthlete'>,
): Promise<void> {
  const { caller, today } = context;
  assertOwnAthlete(caller, athleteId);
  await runInTransaction(context, async ({ db }) => {
    // Without the lock, a concurrent erasure would get the child's details written back.
    await lockChild(db, athleteId);
    const athlete = await selectAthletes(db, [athleteId]).executeTakeFirstOrThrow();
    // A child who has turned 18 since they were added can still be edited.
    if (birthDate !== athlete.birthDate) assertYouthBirthDate(birthDate, today);

    await db
      .updateTable('athletes')
      .set({ name, birth_date: birthDate, emergency_phone: emergencyPhone })
      .where('id', '=', athleteId)
      .execute();
    // An unchanged number may be the other guardian's.
    if (emergencyPhone === athlete.emergencyPhone) return;
    await db
      .updateTable('guardianships')
      .set({ given_phone: emergencyPhone })
      .where('athlete_id', '=', athleteId)
      .where('guardian_id', '=', caller.id)
      .execute();
  });
}
