import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useBackendForm } from '../../forms/use-backend-form';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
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
    <Screen
      footer={
        <Button label="Save" variant="primary" onPress={form.submit} isBusy={form.isSubmitting} />
      }
    >
      <FormProvider {...form}>
        <ChildFields />
      </FormProvider>
    </Screen>
  );
}

export function EditChildScreen({ route }: StaticScreenProps<{ athleteId: string }>): ReactNode {
  return <ChildLoader athleteId={route.params.athleteId} content={EditChildForm} />;
}
