import type { Input, Output } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { assertActive, loadVisibleAthlete } from '../athletes/ownership';
import { recordResult, savePaceTimes } from './store';
import { assertValidDate } from './validation';

export async function addResult(
  context: CallerContext,
  result: Input<'addResult'>,
): Promise<Output<'addResult'>> {
  assertValidDate(result.date, context.today);

  return runInTransaction(context, async (transaction) => {
    assertActive(await loadVisibleAthlete(transaction, result.athleteId));
    if (result.updatePaces) await savePaceTimes(transaction.db, [result]);
    return recordResult(transaction, result);
  });
}
