import { useNavigation } from '@react-navigation/native';
import type { Input } from '@runclub/contract';
import type { PriceImpact, PriceList } from '@runclub/contract/features/billing';
import { PAID_PLANS, PLAN_LABELS } from '@runclub/domain/membership';
import { REMINDER_DAYS } from '@runclub/domain/membership-schedule';
import { formatCount } from '@runclub/domain/text';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { ChoiceField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CurrencyPicker } from './currency-picker';
import { PLAN_COVERAGE } from './membership-card';
import { getPriceValues, PERIOD_OPTIONS } from './price-fields';

function describeImpact({ dueCount, chargeCount }: PriceImpact): string {
  const pastDueCount = dueCount - chargeCount;
  const sentences = [
    'Their renewal date has already come.',
    chargeCount > 0 && `${formatCount(chargeCount, 'saved card')} will be charged now.`,
    pastDueCount > 0 &&
      `${formatCount(pastDueCount, 'member')} will be past due, and can’t book until they pay.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function PricesForm({ priceList }: { priceList: PriceList }): ReactNode {
  const navigation = useNavigation();
  const dialog = useDialog();
  const preview = useBackendMutation('previewPrices');

  async function confirmImpact(input: Input<'setPrices'>): Promise<boolean> {
    const impact = await preview.mutateAsync(input);
    if (impact.dueCount === 0) return true;
    return dialog.confirm({
      title: `This makes ${formatCount(impact.dueCount, 'member')} due`,
      message: describeImpact(impact),
      confirmLabel: 'Save prices',
      variant: 'primary',
    });
  }

  const form = useBackendForm('setPrices', {
    defaultValues: {
      currency: priceList.currency,
      full: getPriceValues(priceList.prices, 'full'),
      youth: getPriceValues(priceList.prices, 'youth'),
    },
    confirm: confirmImpact,
    successMessage: 'Prices saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;
  const { value: currency, onChange } = useController({ control, name: 'currency' }).field;

  return (
    <FormScreen form={form}>
      {!priceList.acceptsPayments && (
        <Banner
          tone="warning"
          message="Online payment isn’t set up on this server. Prices still make renewals due, and you record each cash or bank payment."
        />
      )}
      <CurrencyPicker value={currency} onChange={onChange} />
      {PAID_PLANS.map((plan) => (
        <Card key={plan} gap="lg">
          <Column>
            <Text variant="section" role="heading">
              {PLAN_LABELS[plan]} plan
            </Text>
            <Text variant="detail" color="muted">
              {PLAN_COVERAGE[plan]}
            </Text>
          </Column>
          <TextField
            control={control}
            name={`${plan}.amount`}
            label={`${PLAN_LABELS[plan]} price in ${currency}`}
            hint="Leave empty if you collect these dues elsewhere."
            inputMode="decimal"
          />
          <ChoiceField
            control={control}
            name={`${plan}.periodMonths`}
            label="Renews every"
            options={PERIOD_OPTIONS}
            fill
          />
        </Card>
      ))}
      <Text variant="detail" color="muted">
        A new price applies from each member’s next renewal. Members are reminded {REMINDER_DAYS}{' '}
        days before it. Removing a price makes the plan’s past-due members active again.
      </Text>
    </FormScreen>
  );
}

export function PricesScreen(): ReactNode {
  const query = useQuerySnapshot(useBackendQuery('getPrices', {}));
  return query.data ? <PricesForm priceList={query.data} /> : <Screen query={query} />;
}
