/** Connects the design system's inputs to react-hook-form. */
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useDevice } from '../device/device';
import { CheckboxRow } from '../ui/checkbox';
import { Chips } from '../ui/chips';
import { Field, InputFrame } from '../ui/field';
import type { Option } from '../ui/option';
import { TextInput, type TextInputProps } from '../ui/text-input';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Also for numbers: the schema casts the typed text when the form is submitted. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FieldProps<Values> & TextInputProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode,
}: FieldProps<Values> & { mode: 'date' | 'time' }): ReactNode {
  const { DateTimeInput } = useDevice();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputFrame isInvalid={fieldState.invalid}>
        <DateTimeInput
          mode={mode}
          label={label}
          value={field.value ?? ''}
          onChange={field.onChange}
        />
      </InputFrame>
    </Field>
  );
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...chipsProps
}: FieldProps<Values> & { options: Option<string | number>[]; fill?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chips {...chipsProps} label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field hint={hint} error={fieldState.error?.message}>
      <CheckboxRow label={label} isChecked={field.value === true} onChange={field.onChange} />
    </Field>
  );
}
