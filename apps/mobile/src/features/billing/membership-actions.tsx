import type { MembershipDetail } from '@runclub/contract/features/billing';
import { formatDate } from '@runclub/domain/date-format';
import type { MembershipChange } from '@runclub/domain/membership';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { useCheckout } from './use-checkout';

const CHANGE_DETAILS = {
  pause: {
    icon: CirclePause,
    label: 'Pause membership',
    effect: 'Payments stop and later bookings are freed. You keep the Wall.',
    pendingMessage: 'Pause pending. You can book as usual until it starts.',
  },
  cancel: {
    icon: CircleX,
    label: 'Cancel membership',
    effect:
      'Payments stop and later bookings are freed. You lose the Wall, chat, workouts and library.',
    pendingMessage: 'Cancellation pending. You can book as usual until it applies.',
  },
} satisfies Record<MembershipChange, object>;

interface MembershipProps {
  membership: MembershipDetail;
}

function describeChange(membership: MembershipDetail, change: MembershipChange): string {
  const { changeAppliesOn, paymentRefusal } = membership;
  const timing = changeAppliesOn
    ? `This takes effect on ${formatDate(changeAppliesOn)}, and you can undo it until then.`
    : 'This takes effect now.';
  const wayBack = paymentRefusal ? 'To come back, ask the club.' : 'To come back, pay again.';
  return `${timing} ${CHANGE_DETAILS[change].effect} ${wayBack}`;
}

export function PendingChangeBanner({ membership }: MembershipProps): ReactNode {
  const undo = useBackendMutation('undoMembershipChange', {
    successMessage: 'Your membership continues',
  });
  if (!membership.pendingChange) return null;

  const { icon, pendingMessage } = CHANGE_DETAILS[membership.pendingChange];
  return (
    <Banner
      tone="warning"
      icon={icon}
      message={pendingMessage}
      action={{ label: 'Undo', onPress: () => undo.mutate({ membershipId: membership.id }) }}
    />
  );
}

export function MembershipActions({ membership }: MembershipProps): ReactNode {
  const dialog = useDialog();
  const methodUpdate = useCheckout('updatePaymentMethod');
  const request = useBackendMutation('requestMembershipChange');
  const { id: membershipId, status, price, methodLabel, availableChanges } = membership;
  const canUpdateMethod = status === 'active' && price !== null && !membership.paymentRefusal;
  if (availableChanges.length === 0) return null;

  async function confirmChange(change: MembershipChange): Promise<void> {
    const { label } = CHANGE_DETAILS[change];
    const isConfirmed = await dialog.confirm({
      title: `${label}?`,
      message: describeChange(membership, change),
      confirmLabel: label,
      dismissLabel: 'Keep my membership',
    });
    if (isConfirmed) request.mutate({ membershipId, change });
  }

  return (
    <ListCard>
      {canUpdateMethod && (
        <ListRow
          icon={CreditCard}
          title="Update payment"
          subtitle={
            methodLabel
              ? 'Change the card charged at renewal'
              : 'Save a card to renew automatically'
          }
          disabled={methodUpdate.isPending}
          onPress={() => methodUpdate.mutate({ membershipId })}
        />
      )}
      {availableChanges.map((change) => (
        <ListRow
          key={change}
          icon={CHANGE_DETAILS[change].icon}
          title={CHANGE_DETAILS[change].label}
          disabled={request.isPending}
          onPress={() => confirmChange(change)}
          trailing={null}
        />
      ))}
    </ListCard>
  );
}
