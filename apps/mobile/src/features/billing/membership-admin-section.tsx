import { useNavigation } from '@react-navigation/native';
import { isManualPayment } from '@runclub/domain/payment';
import Banknote from 'lucide-react-native/icons/banknote';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryStatus } from '../../ui/query-status';
import { Section } from '../../ui/section';
import { AttemptBanner } from './attempt-banner';
import { MembershipCard } from './membership-card';
import { ReceiptList } from './receipt-list';
import { UndoPaymentButton } from './undo-payment-button';

export function MembershipAdminSection({ memberId }: { memberId: string }): ReactNode {
  const navigation = useNavigation();
  const query = useBackendQuery('getMemberBilling', { memberId });
  const { membership, payments = [] } = query.data ?? {};
  const [latestReceipt] = payments;

  return (
    <>
      <Section title="Membership">
        <QueryStatus query={query} skeletonHeights={[240, 128]} />
        {membership?.attempt && <AttemptBanner attempt={membership.attempt} />}
        {membership && <MembershipCard membership={membership} />}
        {query.data && (
          <ListCard>
            <ListRow
              icon={Pencil}
              title={membership ? 'Edit membership' : 'Add a membership'}
              subtitle="Plan, status and renewal date"
              onPress={() => navigation.navigate('EditMembership', { memberId })}
            />
            <ListRow
              icon={Banknote}
              title="Record a payment"
              subtitle="Cash or bank transfer"
              onPress={() => navigation.navigate('RecordPayment', { memberId })}
            />
          </ListCard>
        )}
      </Section>
      {payments.length > 0 && (
        <Section title="Payments">
          <ReceiptList receipts={payments} />
          {latestReceipt && isManualPayment(latestReceipt.kind) && (
            <UndoPaymentButton memberId={memberId} receipt={latestReceipt} />
          )}
        </Section>
      )}
    </>
  );
}
