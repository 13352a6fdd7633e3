import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE, radius, space, type Tone, useColors } from './theme';
import { Touchable } from './touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ message, tone = 'muted', icon, action }: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon source={icon} color={tone} size={18} />}
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone === 'muted' ? 'text' : tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
