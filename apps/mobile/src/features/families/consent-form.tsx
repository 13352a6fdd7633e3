import type { ConsentText } from '@runclub/contract/features/families';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { BackendForm } from '../../forms/use-backend-form';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ConsentCheckbox, ConsentTextCard } from './consent-field';

type ConsentFunction = 'addAthlete' | 'giveConsent' | 'acceptGuardianship';

interface ConsentFormProps<Name extends ConsentFunction> extends PropsWithChildren {
  form: BackendForm<Name>;
  consentText: ConsentText;
  submitLabel: string;
}

/** The checkbox sits by the button, so that its error shows however long the text is. */
export function ConsentForm<Name extends ConsentFunction>({
  form,
  consentText,
  submitLabel,
  children,
}: ConsentFormProps<Name>): ReactNode {
  const footer = (
    <>
      <ConsentCheckbox version={consentText.version} />
      <Button
        label={submitLabel}
        variant="primary"
        onPress={form.submit}
        isBusy={form.isSubmitting}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        {children}
        <ConsentTextCard consentText={consentText} />
      </Screen>
    </FormProvider>
  );
}
