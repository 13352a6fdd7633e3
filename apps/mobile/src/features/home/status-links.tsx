import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { StatusBadge } from '../billing/status-badge';

interface StatusLinkProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
}

function StatusLink({ label, onPress, children }: StatusLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label">{label}</Text>
      {children}
    </Touchable>
  );
}

export function StatusLinks({ unreadChats }: { unreadChats: number }): ReactNode {
  const navigation = useNavigation();
  const { membership, permissions } = useAccount();
  if (!membership && !permissions.readChat) return null;

  function openChats(): void {
    navigation.navigate('Tabs', { screen: 'Community', params: { view: 'chats' } });
  }

  return (
    <Row align="stretch">
      {membership && (
        <StatusLink label="Membership" onPress={() => navigation.navigate('Membership')}>
          <StatusBadge status={membership.status} />
        </StatusLink>
      )}
      {permissions.readChat && (
        <StatusLink label="Chats" onPress={openChats}>
          <Badge tone={unreadChats > 0 ? 'accent' : 'muted'} label={`${unreadChats} unread`} />
        </StatusLink>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
