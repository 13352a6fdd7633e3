import type { Input } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { NotFound } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { selectAthletes } from '../athletes/store';
import { assertYouthBirthDate } from './validation';

export async function updateAthlete(
  { db, caller, today }: CallerContext,
  { athleteId, name, birthDate, emergencyPhone }: Input<'updateAthlete'>,
): Promise<void> {
  assertOwnAthlete(caller, athleteId);
  const athlete = await selectAthletes(db, [athleteId]).executeTakeFirst();
  if (athlete?.kind !== 'youth') throw new NotFound('athlete');
  // A child who has turned 18 since they were added can still be edited.
  if (birthDate !== athlete.birthDate) assertYouthBirthDate(birthDate, today);

  await db
    .updateTable('athletes')
    .set({ name, birth_date: birthDate, emergency_phone: emergencyPhone })
    .where('id', '=', athleteId)
    .execute();
}
