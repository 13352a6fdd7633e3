import type { Input, Output } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { assertActive, loadVisibleAthlete } from '../athletes/ownership';
import { recordResult, savePaceTimes } from './store';
import { assertValidDate } from './validation';

/** Also records the race as it was run, unless it is an estimate or someone already entered it. */
export async function setRaceTime(
  context: CallerContext,
  { date, ...time }: Input<'setRaceTime'>,
): Promise<Output<'setRaceTime'>> {
  if (date) assertValidDate(date, context.today);

  return runInTransaction(context, async (transaction) => {
    assertActive(await loadVisibleAthlete(transaction, time.athleteId));
    await savePaceTimes(transaction.db, [time]);
    if (!date) return { isNewRecord: false };

    const { isNewRecord } = await recordResult(transaction, { ...time, date });
    return { isNewRecord };
  });
}
