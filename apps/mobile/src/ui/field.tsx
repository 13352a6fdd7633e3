import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, radius } from './theme';

interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="xs">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="detail" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function InputFrame({
  isInvalid,
  children,
}: PropsWithChildren<{ isInvalid?: boolean }>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.frame, isInvalid && styles.invalid]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}));
