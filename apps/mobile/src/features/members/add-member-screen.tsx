import { StackActions, useNavigation } from '@react-navigation/native';
import { type Plan, PLAN_LABELS } from '@runclub/domain/membership';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { EmailField } from '../../forms/email-field';
import { CheckboxField, ChoiceField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { listOptions } from '../../ui/option';

const PLAN_HINTS: Record<Plan, string> = {
  full: 'Covers the adult and their children. You can set a renewal date next.',
  youth: 'Covers children only. The email must be a parent’s.',
  trial: 'One free week, from the first practice they book.',
};

export function AddMemberScreen(): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('addMember', {
    defaultValues: { name: '', email: '', plan: 'trial', sendInvitation: true },
    successMessage: 'Added to the club list',
    onSuccess: ({ id }) => navigation.dispatch(StackActions.replace('Member', { memberId: id })),
  });
  const { control } = form;
  const plan = useWatch({ control, name: 'plan' });

  return (
    <FormScreen form={form} submitLabel="Add to the club">
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
      />
      <EmailField
        control={control}
        name="email"
        label="Email"
        hint="They claim their account with this address."
      />
      <ChoiceField
        control={control}
        name="plan"
        label="Plan"
        hint={PLAN_HINTS[plan]}
        options={listOptions(PLAN_LABELS)}
      />
      <CheckboxField control={control} name="sendInvitation" label="Email them an invitation" />
    </FormScreen>
  );
}
