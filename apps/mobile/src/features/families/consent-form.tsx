import type { ConsentText } from '@runclub/contract/features/families';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { SubmitButton } from '../../forms/form-screen';
import type { BackendForm } from '../../forms/use-backend-form';
import { Button, type ButtonProps } from '../../ui/button';
import { CheckboxRow } from '../../ui/checkbox';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { ConsentTextCard } from './consent-text-card';

/**
 * Edits `consentVersion` of the enclosing FormProvider. The value is the version that was ticked,
 * so the box clears itself if the club publishes a new text meanwhile.
 */
function ConsentCheckbox({ version }: { version: string }): ReactNode {
  const { field, fieldState } = useController<{ consentVersion: string }>({
    name: 'consentVersion',
  });
  return (
    <Field error={fieldState.error?.message}>
      <CheckboxRow
        label="I agree to the consent text"
        isChecked={field.value === version}
        onChange={(isChecked) => field.onChange(isChecked ? version : '')}
      />
    </Field>
  );
}

type ConsentFunction = 'addAthlete' | 'giveConsent' | 'acceptGuardianship';

interface ConsentFormProps<Name extends ConsentFunction> extends PropsWithChildren {
  form: BackendForm<Name>;
  consentText: ConsentText;
  submitLabel: string;
  /** Shown below the consent text. */
  secondaryAction?: ButtonProps;
}

/** The checkbox sits by the button, so that its error shows however long the text is. */
export function ConsentForm<Name extends ConsentFunction>({
  form,
  consentText,
  submitLabel,
  secondaryAction,
  children,
}: ConsentFormProps<Name>): ReactNode {
  const footer = (
    <>
      <ConsentCheckbox version={consentText.version} />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        {children}
        <ConsentTextCard consentText={consentText} />
        {secondaryAction && <Button {...secondaryAction} />}
      </Screen>
    </FormProvider>
  );
}
