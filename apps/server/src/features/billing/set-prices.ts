import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { savePrices } from './prices';
import { enqueueRenewals } from './renew-memberships-job';

export async function setPrices(context: Context, input: Input<'setPrices'>): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    await savePrices(transaction, input);
    await enqueueRenewals(transaction);
  });
}
