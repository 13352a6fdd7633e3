import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday } from '../../backend/use-club-clock';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useBackendForm } from '../../forms/use-backend-form';
import { PracticeFields } from './practice-fields';

export function NewPracticeScreen(): ReactNode {
  const navigation = useNavigation();
  const form = useBackendForm('createPractice', {
    defaultValues: {
      title: '',
      description: '',
      program: 'adult',
      date: useToday(),
      time: '18:00',
      durationMin: 60,
      locationText: '',
      capacity: 30,
      weeks: 1,
    },
    successMessage: 'Practice created',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} submitLabel="Create practice">
      <PracticeFields />
      <TextField
        control={form.control}
        name="weeks"
        label="Number of weeks"
        hint="More than 1 makes a weekly series, on the same day and at the same time."
        inputMode="numeric"
      />
    </FormScreen>
  );
}
