import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useQuerySnapshot } from '../../backend/use-query-snapshot';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { ChildFields } from './child-fields';
import { ChildLoader, type ChildProps } from './child-loader';

function EditChildForm({ child }: ChildProps): ReactNode {
  const navigation = useNavigation();
  const { id, name, birthDate, emergencyPhone } = child;
  const form = useBackendForm('updateAthlete', {
    defaultValues: { athleteId: id, name, birthDate, emergencyPhone },
    successMessage: 'Details saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form}>
      <ChildFields />
    </FormScreen>
  );
}

export function EditChildScreen({ route }: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const query = useQuerySnapshot(useBackendQuery('getFamily', {}));
  return <ChildLoader query={query} athleteId={route.params.athleteId} content={EditChildForm} />;
}
