import type { Receipt } from '@runclub/contract/features/billing';
import { formatDate } from '@runclub/domain/date-format';
import { formatMoney } from '@runclub/domain/money';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';

interface UndoPaymentButtonProps {
  memberId: string;
  receipt: Receipt;
}

export function UndoPaymentButton({ memberId, receipt }: UndoPaymentButtonProps): ReactNode {
  const dialog = useDialog();
  const undo = useBackendMutation('undoPayment', { successMessage: 'Payment undone' });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Undo the payment of ${formatMoney(receipt)}?`,
      message:
        `This removes the record of ${formatDate(receipt.paidOn)} and tells the member. ` +
        'The membership goes back to what it was, unless it has changed since. No money moves.',
      confirmLabel: 'Undo payment',
      dismissLabel: 'Keep it',
    });
    if (isConfirmed) undo.mutate({ memberId, paymentId: receipt.id });
  }

  return (
    <Button
      label="Undo the latest payment"
      icon={Undo2}
      variant="plain"
      isBusy={undo.isPending}
      onPress={confirmUndo}
    />
  );
}
