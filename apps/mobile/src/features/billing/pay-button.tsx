import type { MembershipDetail, Offer } from '@runclub/contract/features/billing';
import { formatDate } from '@runclub/domain/date-format';
import { formatMoney } from '@runclub/domain/money';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../backend/error-message';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useCheckout } from './use-checkout';

function getLabel({ plan, status }: MembershipDetail, offer?: Offer): string {
  const hasLeft = plan !== 'trial' && (status === 'cancelled' || status === 'expired');
  if (status !== 'paused' && !hasLeft) return offer ? `Pay ${formatMoney(offer)}` : 'Pay';
  const verb = hasLeft ? 'Rejoin' : 'Resume';
  return offer ? `${verb} for ${formatMoney(offer)}` : verb;
}

interface PayButtonProps {
  membership: MembershipDetail;
  /** Undefined if no plan can be bought. */
  offer?: Offer;
}

export function PayButton({ membership, offer }: PayButtonProps): ReactNode {
  const checkout = useCheckout('createPayment');
  const { id: membershipId, status, methodLabel, paymentRefusal } = membership;
  const renewsAutomatically = status === 'active' && methodLabel !== null;
  const label = getLabel(membership, offer);
  const caption = checkout.error
    ? getErrorMessage(checkout.error)
    : offer && `Covers you until ${formatDate(offer.renewsOn)}`;

  return (
    <>
      <Button
        label={renewsAutomatically ? `${label} early` : label}
        variant={renewsAutomatically ? 'secondary' : 'primary'}
        onPress={() => checkout.mutate({ membershipId, plan: offer?.plan })}
        isBusy={checkout.isPending}
        disabledReason={paymentRefusal?.message}
      />
      {!paymentRefusal && (
        <Text variant="detail" color={checkout.error ? 'danger' : 'muted'} align="center">
          {caption}
        </Text>
      )}
    </>
  );
}
