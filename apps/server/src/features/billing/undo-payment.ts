import type { Input } from '@runclub/contract';
import type { StateBeforePayment } from '@runclub/domain/membership-state';
import { formatMoney } from '@runclub/domain/money';
import { isManualPayment } from '@runclub/domain/payment';
import type { CallerContext } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { releaseUncoveredBookings } from '../bookings/release';
import { recordChange } from '../members/admin-log';
import { runAdminChange } from './admin-change';
import { listReceipts } from './get-billing';
import { notifyPaymentUndone } from './membership-notices';
import type { Membership } from './membership-store';
import { stopBilling } from './stop-billing';
import { transitionMembership } from './transition-membership';

const UNDO_UNAVAILABLE = {
  code: 'undoUnavailable',
  message: 'Only the latest payment can be undone, and only if an admin recorded it.',
};

/** A null `previousState` means that the member had no membership. */
async function restoreMembership(
  transaction: CallerContext,
  membership: Membership,
  previousState: StateBeforePayment | null,
): Promise<void> {
  if (previousState) {
    const event = { type: 'paymentUndone', previousState } as const;
    await transitionMembership(transaction, membership, event, transaction.caller.id);
  } else {
    await stopBilling(transaction, membership.memberId);
    await transaction.db.deleteFrom('memberships').where('id', '=', membership.id).execute();
    await releaseUncoveredBookings(transaction, membership.memberId);
  }
}

/** Deletes a cash or bank payment that was recorded by mistake, and takes back its period. */
export async function undoPayment(
  context: CallerContext,
  { memberId, paymentId }: Input<'undoPayment'>,
): Promise<void> {
  await runAdminChange(context, { memberId }, async (transaction, membership) => {
    if (!membership) throw new NotFound('membership');
    const [receipt] = await listReceipts(transaction, membership.id);
    if (receipt?.id !== paymentId || !isManualPayment(receipt.kind)) {
      throw new Refusal(UNDO_UNAVAILABLE);
    }

    const { previousState } = await transaction.db
      .deleteFrom('payments')
      .where('id', '=', paymentId)
      .returning('previous_state as previousState')
      .executeTakeFirstOrThrow();
    const description = `Undid a ${receipt.kind} payment of ${formatMoney(receipt)}`;
    await recordChange(transaction, { actorId: context.caller.id, memberId, description });
    await notifyPaymentUndone(transaction, membership, receipt);

    // A later edit or cancellation supersedes the payment, and stands.
    const { plan, status, renewsOn } = membership;
    if (status === 'active' && plan === receipt.plan && renewsOn === receipt.renewsOn) {
      await restoreMembership(transaction, membership, previousState);
    }
  });
}
