import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { Text } from '../../ui/text';

export function EmergencyPhoneScreen(): ReactNode {
  const navigation = useNavigation();
  const ownAthlete = useAccount().athletes.find(({ kind }) => kind === 'self');
  const form = useBackendForm('setEmergencyPhone', {
    defaultValues: { emergencyPhone: ownAthlete?.emergencyPhone ?? '' },
    successMessage: 'Emergency phone saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <FormScreen form={form}>
      <Text>Who should a coach call if something happens to you at a practice?</Text>
      <TextField
        control={control}
        name="emergencyPhone"
        label="Emergency phone"
        hint="Only coaches see it. Leave it empty to remove it."
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
