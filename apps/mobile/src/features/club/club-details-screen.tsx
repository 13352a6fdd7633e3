import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { EmailField } from '../../forms/email-field';
import { TextField } from '../../forms/fields';
import { useBackendForm } from '../../forms/use-backend-form';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';

export function ClubDetailsScreen(): ReactNode {
  const navigation = useNavigation();
  const { club } = useAccount();
  const { control, submit, isSubmitting } = useBackendForm('updateClub', {
    defaultValues: { name: club.name, contactEmail: club.contactEmail ?? '' },
    successMessage: 'Club details saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      footer={<Button label="Save" variant="primary" onPress={submit} isBusy={isSubmitting} />}
    >
      <TextField
        control={control}
        name="name"
        label="Club name"
        hint="Shown in the app and in the emails that it sends."
        autoCapitalize="words"
      />
      <EmailField
        control={control}
        name="contactEmail"
        label="Contact email"
        hint="Shown to anyone who needs help, also before they sign in."

        onSubmitEditing={submit}
      />
    </Screen>
  );
}
