import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { type ColorName, MIN_TOUCH_SIZE, radius, space, useColors } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'plain';

const VARIANT_COLORS: Record<
  Variant | 'disabled',
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'mutedTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  plain: { foreground: 'accent' },
  disabled: { foreground: 'muted', background: 'mutedTint' },
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** A screen has at most one `primary` button. */
  variant?: Variant;
  icon?: IconSource;
  isBusy?: boolean;
  /** Disables the button, and is shown below it. */
  disabledReason?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isBusy = false,
  disabledReason,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[disabledReason ? 'disabled' : variant];
  return (
    <Column gap="sm">
      <Touchable
        aria-busy={isBusy}
        disabled={isBusy || Boolean(disabledReason)}
        onPress={onPress}
        style={[styles.button, background && { backgroundColor: colors[background] }]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {!isBusy && icon && <Icon source={icon} color={foreground} />}
        <Text variant="row" color={foreground} align="center">
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="detail" color="muted" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </Column>
  );
}

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color = 'text' }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon source={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    outlineOffset: 2,
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
