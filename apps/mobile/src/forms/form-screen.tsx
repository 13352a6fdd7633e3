import type { FunctionName } from '@runclub/contract';
import type { ComponentProps, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, type ButtonProps } from '../ui/button';
import { Screen } from '../ui/screen';
import type { BackendForm } from './use-backend-form';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabledReason'> {
  form: { submit: () => void; isSubmitting: boolean };
}

export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactNode {
  return (
    <Button variant="primary" {...buttonProps} onPress={form.submit} isBusy={form.isSubmitting} />
  );
}

interface FormScreenProps<Name extends FunctionName>
  extends
    Pick<ComponentProps<typeof Screen>, 'children' | 'query'>,
    Pick<ButtonProps, 'disabledReason'> {
  form: BackendForm<Name>;
  submitLabel?: string;
}

/** A screen whose main action submits `form`. Its fields can also reach the form by context. */
export function FormScreen<Name extends FunctionName>({
  form,
  submitLabel = 'Save',
  disabledReason,
  ...screenProps
}: FormScreenProps<Name>): ReactNode {
  return (
    <FormProvider {...form}>
      <Screen
        {...screenProps}
        footer={<SubmitButton form={form} label={submitLabel} disabledReason={disabledReason} />}
      />
    </FormProvider>
  );
}
