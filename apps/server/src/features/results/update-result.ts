import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { getResultSource, loadResultAthleteId, savePaceTimes } from './store';
import { assertValidDate } from './validation';

export async function updateResult(
  context: CallerContext,
  { id, distance, timeSec, date, updatePaces }: Input<'updateResult'>,
): Promise<void> {
  assertValidDate(date, context.today);

  await runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    const athleteId = await loadResultAthleteId(transaction, id);
    if (updatePaces) await savePaceTimes(db, [{ athleteId, distance, timeSec }]);
    await db
      .updateTable('results')
      .set({ distance, time_sec: timeSec, date, source: getResultSource(caller, athleteId) })
      .where('id', '=', id)
      .execute();
  });
}
