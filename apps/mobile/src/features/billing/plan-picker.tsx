import type { Offer } from '@runclub/contract/features/billing';
import { type PaidPlan, PLAN_LABELS } from '@runclub/domain/membership';
import { formatPrice } from '@runclub/domain/payment';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SelectionMark } from '../../ui/selection-mark';
import { PLAN_COVERAGE } from './membership-card';

interface PlanPickerProps {
  offers: Offer[];
  value: PaidPlan;
  onChange: (plan: PaidPlan) => void;
}

export function PlanPicker({ offers, value, onChange }: PlanPickerProps): ReactNode {
  return (
    <Section title="Choose a plan">
      <Column role="radiogroup" aria-label="Plan">
        <ListCard>
          {offers.map((offer) => (
            <ListRow
              key={offer.plan}
              role="radio"
              aria-checked={offer.plan === value}
              title={PLAN_LABELS[offer.plan]}
              subtitle={`${formatPrice(offer)}\n${PLAN_COVERAGE[offer.plan]}`}
              onPress={() => onChange(offer.plan)}
              trailing={<SelectionMark isSelected={offer.plan === value} />}
            />
          ))}
        </ListCard>
      </Column>
    </Section>
  );
}
