import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HomeScreen } from '../features/home/home-screen';
import { ScheduleScreen } from '../features/practices/schedule-screen';
import { TrainingScreen } from '../features/training/training-screen';
import { createThemedStyles, useIsWideWindow } from '../ui/theme';
import { requirePermission } from './conditions';
import { deferScreen } from './defer-screen';
import { renderScreenBoundary } from './screen-boundary';
import { TabButtons } from './tab-buttons';
import { TabHeader } from './tab-header';

function BottomBar({ state, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  if (useIsWideWindow()) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabButtons orientation="horizontal" selectedName={state.routes[state.index]?.name} />
    </View>
  );
}

export const Tabs = createBottomTabNavigator({
  backBehavior: 'fullHistory',
  tabBar: (props) => <BottomBar {...props} />,
  screenLayout: renderScreenBoundary,
  screenOptions: { header: ({ route }) => <TabHeader title={route.name} /> },
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Schedule: { screen: ScheduleScreen, linking: 'schedule' },
    Training: { screen: TrainingScreen, linking: 'training', if: requirePermission('train') },
    Community: {
      screen: deferScreen('CommunityScreen'),
      linking: 'community',
      if: requirePermission('readWall'),
    },
    Coach: { screen: deferScreen('CoachScreen'), linking: 'coach', if: requirePermission('coach') },
  },
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
