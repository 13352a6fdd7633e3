import type { Context } from '../../context';
import { enqueueJob, type Job } from '../../jobs/job';
import type { Membership } from './membership-store';
import type { SavedMethod } from './payment-provider';
import { listUnsettledPayments } from './payment-store';

export const deleteCustomerJob: Job<{ customerRef: string }> = {
  name: 'deleteCustomer',
  async run({ db, ports }, { customerRef }) {
    // A charge is looked up through its customer, so the job retries until the charge has settled.
    const payments = await listUnsettledPayments(db);
    const payment = payments.find((candidate) => candidate.customerRef === customerRef);
    if (payment) throw new Error(`Cannot delete the customer of unsettled payment ${payment.id}`);
    await ports.payments?.deleteCustomer(customerRef);
  },
};

/** Replaces the saved method, or removes it if `method` is null. Needs the membership's lock. */
export async function replaceSavedMethod(
  { db }: Context,
  { id, customerRef }: Membership,
  method: SavedMethod | null,
): Promise<void> {
  await db
    .updateTable('memberships')
    .set({
      customer_ref: method?.customerRef ?? null,
      method_ref: method?.methodRef ?? null,
      method_label: method?.label ?? null,
    })
    .where('id', '=', id)
    .execute();
  if (customerRef && customerRef !== method?.customerRef) {
    await enqueueJob(db, deleteCustomerJob, { customerRef });
  }
}
