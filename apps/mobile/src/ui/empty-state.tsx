import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, radius, space } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon source={icon} size={28} />
      </View>
      <Text color="muted" align="center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  iconCircle: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.mutedTint },
}));
