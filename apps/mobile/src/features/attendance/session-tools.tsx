import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TOOLS = [
  { route: 'Groups', label: 'Pace groups', icon: UsersRound },
  { route: 'TrackSheet', label: 'Track sheet', icon: ClipboardList },
  { route: 'TimeTrial', label: 'Time trial', icon: Timer },
  { route: 'EveryoneBack', label: 'Everyone back', icon: ListChecks },
] as const;

export const SessionTools = memo(function SessionTools({
  practiceId,
}: {
  practiceId: string;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="none" align="stretch" style={styles.bar}>
      {TOOLS.map(({ route, label, icon }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route, { practiceId })}
          style={styles.tool}
        >
          <Icon source={icon} color="accent" size={22} />
          <Text variant="badge" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: space.xs, borderRadius: radius.card, backgroundColor: colors.card },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
}));
