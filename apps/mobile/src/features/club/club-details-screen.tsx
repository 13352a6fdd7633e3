import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { EmailField } from '../../forms/email-field';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';

export function ClubDetailsScreen(): ReactNode {
  const navigation = useNavigation();
  const { club } = useAccount();
  const form = useBackendForm('updateClub', {
    defaultValues: { name: club.name, contactEmail: club.contactEmail ?? '' },
    successMessage: 'Club details saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <FormScreen form={form}>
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
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
