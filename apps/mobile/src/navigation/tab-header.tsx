import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../backend/session';
import { NoticesButton } from '../features/notices/notices-button';
import { Avatar } from '../ui/avatar';
import { Column, Row } from '../ui/layout';
import { getColumnStyle } from '../ui/screen';
import { Text } from '../ui/text';
import { radius, space } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export const TabHeader = memo(function TabHeader({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { displayName } = useAccount();

  return (
    <Row
      gap="none"
      style={[getColumnStyle(), { paddingTop: insets.top + space.md, paddingBottom: space.xs }]}
    >
      <Column fill>
        <Text variant="title" role="heading">
          {title}
        </Text>
      </Column>
      <NoticesButton />
      <Touchable
        aria-label="Profile"
        onPress={() => navigation.navigate('Profile')}
        style={{ padding: space.xs, marginRight: -space.xs, borderRadius: radius.pill }}
      >
        <Avatar name={displayName} />
      </Touchable>
    </Row>
  );
});
