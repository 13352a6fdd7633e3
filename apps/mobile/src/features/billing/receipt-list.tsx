import type { Receipt } from '@runclub/contract/features/billing';
import { formatDate } from '@runclub/domain/date-format';
import { PLAN_LABELS } from '@runclub/domain/membership';
import { formatMoney } from '@runclub/domain/money';
import type { PaymentKind } from '@runclub/domain/payment';
import { formatCount } from '@runclub/domain/text';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

const COLLAPSED_COUNT = 4;

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  checkout: 'Online',
  methodUpdate: 'Online',
  renewal: 'Automatic',
  cash: 'Cash',
  bank: 'Bank transfer',
};

function describeReceipt({ plan, periodMonths, kind }: Receipt): string {
  const period = formatCount(periodMonths, 'month');
  return `${PLAN_LABELS[plan]} · ${period} · ${PAYMENT_KIND_LABELS[kind]}`;
}

export function ReceiptList({ receipts }: { receipts: Receipt[] }): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  const visibleReceipts = isExpanded ? receipts : receipts.slice(0, COLLAPSED_COUNT);
  if (receipts.length === 0) return <Text color="muted">No payments yet.</Text>;

  return (
    <>
      <ListCard>
        {visibleReceipts.map((receipt) => (
          <ListRow
            key={receipt.id}
            title={formatDate(receipt.paidOn)}
            subtitle={describeReceipt(receipt)}
            trailing={
              <Text variant="row" tabular>
                {formatMoney(receipt)}
              </Text>
            }
          />
        ))}
      </ListCard>
      {visibleReceipts.length < receipts.length && (
        <Button
          label={`Show all ${receipts.length} payments`}
          variant="plain"
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
