import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { EmailField } from '../../forms/email-field';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Text } from '../../ui/text';
import { ChildLoader, type ChildProps } from './child-loader';

function ProposeGuardianForm({ child }: ChildProps): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('proposeGuardian', {
    defaultValues: { athleteId: child.id, name: '', email: '' },
    successMessage: 'Sent to the club’s admins',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <FormScreen form={form} submitLabel="Propose guardian">
      <Text>
        A second guardian can see and book for {child.name}. They never see your billing or your
        other children.
      </Text>
      <TextField control={control} name="name" label="Their name" autoCapitalize="words" />
      <EmailField
        control={control}
        name="email"
        label="Their email"
        hint="Once an admin confirms, we email them an invitation to give their own consent."
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

export function ProposeGuardianScreen({
  route,
}: StaticScreenProps<{ athleteId: string }>): ReactNode {
  const query = useBackendQuery('getFamily', {});
  return (
    <ChildLoader query={query} athleteId={route.params.athleteId} content={ProposeGuardianForm} />
  );
}
