import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { PAID_PLANS, type PaidPlan, PLAN_LABELS } from '@runclub/domain/membership';
import { MANUAL_PAYMENT_KINDS } from '@runclub/domain/payment';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Chips } from '../../ui/chips';
import { Field } from '../../ui/field';
import { MemberBillingHeader, STALE_FORM_MESSAGE } from './member-billing-header';
import { MemberBillingLoader, type MemberBillingProps } from './member-billing-loader';
import { getPriceValues, PERIOD_OPTIONS } from './price-fields';
import { PAYMENT_KIND_LABELS } from './receipt-list';

const KIND_OPTIONS = MANUAL_PAYMENT_KINDS.map((value) => ({
  value,
  label: PAYMENT_KIND_LABELS[value],
}));
const PLAN_OPTIONS = PAID_PLANS.map((value) => ({ value, label: PLAN_LABELS[value] }));

function RecordPaymentForm({ memberId, billing }: MemberBillingProps): ReactNode {
  const navigation = useNavigation();
  const { membership, prices, currency } = billing;
  const currentRevision = membership?.revision ?? 0;
  const initialPlan = membership?.plan === 'youth' ? 'youth' : 'full';
  const form = useBackendForm('recordPayment', {
    defaultValues: {
      memberId,
      revision: currentRevision,
      kind: 'cash',
      plan: initialPlan,
      currency,
      ...getPriceValues(prices, initialPlan),
    },
    successMessage: 'Payment recorded',
    onSuccess: () => navigation.goBack(),
  });
  const { control, setValue } = form;
  const [revision, plan] = useWatch({ control, name: ['revision', 'plan'] });
  const isStale = revision !== currentRevision && !form.isSubmitting;

  function selectPlan(newPlan: PaidPlan): void {
    setValue('plan', newPlan, { shouldDirty: true });
    const { amount, periodMonths } = getPriceValues(prices, newPlan);
    if (!amount) return;
    setValue('amount', amount, { shouldValidate: true });
    setValue('periodMonths', periodMonths);
  }

  return (
    <FormScreen
      form={form}
      submitLabel="Record payment"
      disabledReason={isStale ? STALE_FORM_MESSAGE : undefined}
    >
      <MemberBillingHeader billing={billing} />
      <ChoiceField control={control} name="kind" label="Paid by" options={KIND_OPTIONS} />
      <Field label="Plan">
        <Chips label="Plan" options={PLAN_OPTIONS} value={plan} onChange={selectPlan} />
      </Field>
      <TextField
        control={control}
        name="amount"
        label={`Amount in ${currency}`}
        inputMode="decimal"
      />
      <ChoiceField
        control={control}
        name="periodMonths"
        label="Pays for one"
        hint="Counted from the renewal date of an active or past-due membership, otherwise from today."
        options={PERIOD_OPTIONS}
        fill
      />
    </FormScreen>
  );
}

export function RecordPaymentScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactNode {
  return <MemberBillingLoader memberId={route.params.memberId} Form={RecordPaymentForm} />;
}
