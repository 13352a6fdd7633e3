import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmailField } from '../../forms/email-field';
import { TextField } from '../../forms/fields';
import { useBackendForm } from '../../forms/use-backend-form';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ChildLoader, type ChildProps } from './child-loader';

function ProposeGuardianForm({ child }: ChildProps): ReactNode {
  const navigation = useNavigation();
  const { control, submit, isSubmitting } = useBackendForm('proposeGuardian', {
    defaultValues: { athleteId: child.id, name: '', email: '' },
    successMessage: 'Sent to the club’s admins',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      footer={
        <Button label="Propose guardian" variant="primary" onPress={submit} isBusy={isSubmitting} />
      }
    >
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

        onSubmitEditing={submit}
      />
    </Screen>
  );
}

export function ProposeGuardianScreen({
  route,
}: StaticScreenProps<{ athleteId: string }>): ReactNode {
  return <ChildLoader athleteId={route.params.athleteId} content={ProposeGuardianForm} />;
}
