import type { Billing } from '@runclub/contract/features/billing';
import type { PaidPlan } from '@runclub/domain/membership';
import { isSettled } from '@runclub/domain/payment';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactNode, useEffect, useState } from 'react';
import { getQueryKey } from '../../backend/query-options';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AttemptBanner } from './attempt-banner';
import { MembershipActions, PendingChangeBanner } from './membership-actions';
import { MembershipCard } from './membership-card';
import { PayButton } from './pay-button';
import { PlanPicker } from './plan-picker';
import { ReceiptList } from './receipt-list';

const POLL_INTERVAL_MS = 5000;

/** Polls while a payment is unsettled, and refreshes the permissions when the status changes. */
function useBilling(): UseQueryResult<Billing> {
  const queryClient = useQueryClient();
  const accountStatus = useAccount().membership?.status;
  const query = useBackendQuery('getBilling', {});
  const { status, attempt } = query.data?.membership ?? {};

  const isUnsettled = Boolean(attempt && !isSettled(attempt.status));
  useBackendQuery('getBilling', {}, { enabled: isUnsettled, pollIntervalMs: POLL_INTERVAL_MS });

  useEffect(() => {
    if (status && status !== accountStatus) {
      void queryClient.invalidateQueries({ queryKey: getQueryKey('me', {}) });
    }
  }, [accountStatus, queryClient, status]);
  return query;
}

export function MembershipScreen(): ReactNode {
  const { contactEmail } = useAccount().club;
  const query = useBilling();
  const [chosenPlan, setChosenPlan] = useState<PaidPlan | null>(null);

  if (!query.data?.membership) {
    return (
      <Screen query={query} skeletonHeights={[240, 192]}>
        {query.data && (
          <EmptyState
            icon={CreditCard}
            message={`You have no membership of your own. To run with the club yourself, contact ${contactEmail ?? 'a coach'}.`}
          />
        )}
      </Screen>
    );
  }

  const { membership, payments } = query.data;
  const { status, offers, attempt, pendingChange } = membership;
  const offer = offers.find(({ plan }) => plan === (chosenPlan ?? membership.plan)) ?? offers[0];
  const hasPlanChoice = offers.some(({ plan }) => plan !== membership.plan);

  return (
    <Screen
      query={query}
      footer={!pendingChange && <PayButton membership={membership} offer={offer} />}
    >
      {attempt && <AttemptBanner attempt={attempt} />}
      {status === 'pastDue' && !attempt && (
        <Banner
          tone="danger"
          message="Pay to book practices again. Your existing bookings stand."
        />
      )}
      <PendingChangeBanner membership={membership} />
      <MembershipCard membership={membership} />
      {offer && hasPlanChoice && (
        <PlanPicker offers={offers} value={offer.plan} onChange={setChosenPlan} />
      )}
      <MembershipActions membership={membership} />
      <Section title="Payments">
        <ReceiptList receipts={payments} />
      </Section>
      {contactEmail && (
        <Text variant="detail" color="muted" selectable>
          Questions about your membership? Write to {contactEmail}.
        </Text>
      )}
    </Screen>
  );
}
