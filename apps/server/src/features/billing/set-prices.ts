import { isDeepStrictEqual } from 'node:util';
import type { Input } from '@runclub/contract';
import type { Price } from '@runclub/domain/payment';
import { type Context, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { enqueueJob } from '../../jobs/job';
import { clearPastDueJob } from './clear-past-due-job';
import { getPrices, savePrices } from './prices';
import { enqueueRenewals } from './renew-memberships-job';

/** A reminder states the amount, so members who were told the old one are reminded again. */
async function resetReminders(db: Database, changedPrices: Price[]): Promise<void> {
  const remindedIds = db
    .selectFrom('memberships')
    .select('id')
    .where('plan', '=', matchAny(changedPrices.map(({ plan }) => plan)))
    .whereRef('reminded_for', '=', 'renews_on')
    .orderBy('id')
    .forNoKeyUpdate();
  await db
    .updateTable('memberships')
    .set({ reminded_for: null })
    .where('id', 'in', remindedIds)
    .execute();
}

export async function setPrices(context: Context, input: Input<'setPrices'>): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { prices: oldPrices } = await getPrices(transaction);
    const newPrices = await savePrices(transaction, input);
    const changedPrices = newPrices.filter(
      (price) => !oldPrices.some((oldPrice) => isDeepStrictEqual(oldPrice, price)),
    );
    await resetReminders(transaction.db, changedPrices);
    await enqueueRenewals(transaction);
    for (const { plan } of oldPrices) {
      const isRemoved = !newPrices.some((price) => price.plan === plan);
      if (isRemoved) await enqueueJob(transaction.db, clearPastDueJob, { plan });
    }
  });
}
