import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { assertActive, assertOwnAthlete } from '../athletes/ownership';
import { recordConsent } from './consents';
import { lockChild } from './guardianships';

/** Accepts a new version of the text. The first guardian's consent also undoes a withdrawal. */
export async function giveConsent(
  context: CallerContext,
  { athleteId, consentVersion }: Input<'giveConsent'>,
): Promise<void> {
  assertOwnAthlete(context.caller, athleteId);

  await runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    const child = await lockChild(db, athleteId);
    if (child.firstGuardianId !== caller.id) assertActive(child);

    await recordConsent(transaction, athleteId, consentVersion);
    await db.updateTable('athletes').set({ active: true }).where('id', '=', athleteId).execute();
  });
}
