import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, radius } from './theme';

function getInitials(name: string): string {
  const initials = name.split(' ').map((word) => Array.from(word)[0] ?? '');
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text variant={isLarge ? 'section' : 'label'} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.mutedTint,
  },
  large: { width: 64, height: 64 },
}));
