import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackendQuery } from '../../backend/use-backend-query';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, space } from '../../ui/theme';

const MAX_SHOWN_COUNT = 9;

export function NoticesButton(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useBackendQuery('getUnreadNotices', {}).data?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} new` : 'Notifications'}
        onPress={() => navigation.navigate('Notices')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  count: {
    position: 'absolute',
    top: space.xs,
    left: space.xl,
    minWidth: space.lg,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
