import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from './fields';

/** Autofill is off by default, because the address is usually someone else's. */
export function EmailField<Values extends FieldValues>(
  props: ComponentProps<typeof TextField<Values>>,
): ReactNode {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
