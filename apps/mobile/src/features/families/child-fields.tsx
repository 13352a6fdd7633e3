import type { Input } from '@runclub/contract';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { DateTimeField, TextField } from '../../forms/fields';

/** The fields that adding and editing a child share. Needs a FormProvider. */
export function ChildFields(): ReactNode {
  const { control } = useFormContext<Omit<Input<'addAthlete'>, 'consentVersion'>>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateTimeField control={control} name="birthDate" mode="date" label="Birth date" />
      <TextField
        control={control}
        name="emergencyPhone"
        label="Emergency phone"
        hint="Coaches see it on the roster, and call it if something happens."
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
