import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import {
  getInitialStatus,
  listPlanStatuses,
  MEMBERSHIP_STATUS_LABELS,
  type Plan,
  PLAN_LABELS,
} from '@runclub/domain/membership';
import { hasReachedRenewal } from '@runclub/domain/membership-state';
import { formatMoney } from '@runclub/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../backend/use-club-clock';
import { ChoiceField, DateTimeField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Chips } from '../../ui/chips';
import { Field } from '../../ui/field';
import { listOptions } from '../../ui/option';
import { MemberBillingHeader, STALE_FORM_MESSAGE } from './member-billing-header';
import { MemberBillingLoader, type MemberBillingProps } from './member-billing-loader';
import { PLAN_COVERAGE } from './membership-card';

const PLAN_OPTIONS = listOptions(PLAN_LABELS);

function EditMembershipForm({ memberId, billing }: MemberBillingProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { membership, prices } = billing;
  const currentRevision = membership?.revision ?? 0;
  const form = useBackendForm('editMembership', {
    defaultValues: {
      memberId,
      revision: currentRevision,
      plan: membership?.plan ?? 'full',
      status: membership?.status ?? 'active',
      renewsOn: membership?.renewsOn ?? null,
    },
    successMessage: 'Membership saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control, setValue } = form;
  const [revision, plan, status, renewsOn] = useWatch({
    control,
    name: ['revision', 'plan', 'status', 'renewsOn'],
  });
  const isStale = revision !== currentRevision && !form.isSubmitting;
  const duePrice =
    hasReachedRenewal({ plan, status, renewsOn }, today) &&
    prices.find((price) => price.plan === plan);
  const dueOutcome = membership?.methodLabel
    ? `it is charged to ${membership.methodLabel}`
    : 'the membership becomes past due';

  function selectPlan(newPlan: Plan): void {
    setValue('plan', newPlan, { shouldDirty: true });
    if (newPlan === 'trial' || plan === 'trial') setValue('status', getInitialStatus(newPlan));
    if (newPlan === 'trial') setValue('renewsOn', null);
  }

  return (
    <FormScreen form={form} disabledReason={isStale ? STALE_FORM_MESSAGE : undefined}>
      <MemberBillingHeader billing={billing} />
      <Field label="Plan" hint={PLAN_COVERAGE[plan]}>
        <Chips label="Plan" options={PLAN_OPTIONS} value={plan} onChange={selectPlan} />
      </Field>
      <ChoiceField
        control={control}
        name="status"
        label="Status"
        hint="Applies at once. Pausing or ending a membership frees its upcoming bookings."
        options={listPlanStatuses(plan).map((value) => ({
          value,
          label: MEMBERSHIP_STATUS_LABELS[value],
        }))}
      />
      {plan !== 'trial' && (
        <DateTimeField
          control={control}
          name="renewsOn"
          mode="date"
          label="Renewal date"
          hint="Without a date, nothing falls due in the app."
        />
      )}
      {renewsOn !== null && (
        <Button
          label="Remove renewal date"
          variant="plain"
          onPress={() => setValue('renewsOn', null, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      {status === 'pastDue' && renewsOn !== null && renewsOn > today && (
        <Banner
          tone="warning"
          message="A later date doesn’t end Past due. Choose Active to let them book."
        />
      )}
      {renewsOn && duePrice ? (
        <Banner
          tone="warning"
          message={`This date makes ${formatMoney(duePrice)} due at once: ${dueOutcome}.`}
        />
      ) : null}
    </FormScreen>
  );
}

export function EditMembershipScreen({
  route,
}: StaticScreenProps<{ memberId: string }>): ReactNode {
  return <MemberBillingLoader memberId={route.params.memberId} Form={EditMembershipForm} />;
}
