import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { textVariants } from '../../ui/theme';

export function TimeInput({
  variant,
  ...props
}: TextInputProps & { variant: 'title' | 'row' }): ReactNode {
  const { fontSize, fontWeight } = textVariants[variant];
  return (
    <TextInput
      // No number pad has a colon. This one has a point or a comma, which serve as well.
      inputMode="decimal"
      placeholder="h:mm:ss"
      autoComplete="off"
      autoCorrect={false}
      style={{ fontSize, fontWeight, fontVariant: ['tabular-nums'] }}
      {...props}
    />
  );
}
