import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useBackendForm } from '../../forms/use-backend-form';
import { AthleteHeading } from '../athletes/athlete-heading';
import { ChildLoader, type ChildProps } from './child-loader';
import { ConsentForm } from './consent-form';

function ChildConsentForm({ child, consentText }: ChildProps): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('giveConsent', {
    defaultValues: { athleteId: child.id, consentVersion: '' },
    successMessage: 'Consent saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <ConsentForm form={form} consentText={consentText} submitLabel="Give consent">
      <AthleteHeading name={child.name} detail="Your consent is needed for their next booking" />
    </ConsentForm>
  );
}

export function ChildConsentScreen({ route }: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const query = useBackendQuery('getFamily', {});
  return (
    <ChildLoader query={query} athleteId={route.params.athleteId} content={ChildConsentForm} />
  );
}
