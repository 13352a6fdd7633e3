import { useNavigation } from '@react-navigation/native';
import type { Family } from '@runclub/contract/features/families';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useBackendForm } from '../../forms/use-backend-form';
import { Screen } from '../../ui/screen';
import { ChildFields } from './child-fields';
import { ConsentForm } from './consent-form';

function AddChildForm({ family }: { family: Family }): ReactNode {
  const navigation = useNavigation();
  const siblingPhone = family.children[0]?.emergencyPhone ?? '';
  const form = useBackendForm('addAthlete', {
    defaultValues: { name: '', birthDate: '', emergencyPhone: siblingPhone, consentVersion: '' },
    successMessage: 'Athlete added',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <ConsentForm form={form} consentText={family.consentText} submitLabel="Save">
      <ChildFields />
    </ConsentForm>
  );
}

export function AddChildScreen(): ReactNode {
  const query = useBackendQuery('getFamily', {});
  return query.data ? <AddChildForm family={query.data} /> : <Screen query={query} />;
}
