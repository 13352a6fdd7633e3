import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, FONT_FAMILY, textVariants, useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  color?: ColorName;
  /** Left by default, also for a name in a right-to-left script. */
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for times, paces and counts. Inter then widens hyphens too. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  base: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
