import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../backend/session';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const TABS = [
  { name: 'Home', icon: House, permission: 'account' },
  { name: 'Schedule', icon: CalendarDays, permission: 'account' },
  { name: 'Training', icon: Activity, permission: 'train' },
  { name: 'Community', icon: MessagesSquare, permission: 'readWall' },
  { name: 'Coach', icon: ClipboardCheck, permission: 'coach' },
] as const;

interface TabButtonsProps {
  orientation: 'horizontal' | 'vertical';
  selectedName: string | undefined;
}

/** The buttons of both the bottom bar and the side rail. */
export const TabButtons = memo(function TabButtons({
  orientation,
  selectedName,
}: TabButtonsProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { permissions } = useAccount();
  const isRail = orientation === 'vertical';

  return (
    <View role="tablist" aria-label="Main" style={isRail ? styles.rail : styles.bar}>
      {TABS.filter((tab) => permissions[tab.permission]).map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
            style={
              isRail ? [styles.railButton, isSelected && styles.railSelected] : styles.barButton
            }
          >
            <Icon source={icon} color={color} size={24} />
            <Text
              variant={isRail ? 'row' : 'badge'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row' },
  barButton: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  rail: { gap: space.xs },
  railButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  railSelected: { backgroundColor: colors.accentTint },
}));
