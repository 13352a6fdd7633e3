import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { accountRoutes, nameStepRoutes, signInRoutes } from '../features/accounts/routes';
import { attendanceRoutes } from '../features/attendance/routes';
import { billingRoutes } from '../features/billing/routes';
import { calendarRoutes } from '../features/calendar/routes';
import { chatRoutes } from '../features/chat/routes';
import { clubRoutes } from '../features/club/routes';
import { familyRoutes } from '../features/families/routes';
import { groupRoutes } from '../features/groups/routes';
import { libraryRoutes } from '../features/library/routes';
import { memberRoutes } from '../features/members/routes';
import { moderationRoutes } from '../features/moderation/routes';
import { noticeRoutes } from '../features/notices/routes';
import { practiceRoutes } from '../features/practices/routes';
import { privacyRoutes } from '../features/privacy/routes';
import { reportRoutes } from '../features/reports/routes';
import { resultRoutes } from '../features/results/routes';
import { rosterImportRoutes } from '../features/roster-import/routes';
import { wallRoutes } from '../features/wall/routes';
import { workoutRoutes } from '../features/workouts/routes';
import { useIsSignedIn, useIsSignedOut, useNeedsName } from './conditions';
import { renderScreenBoundary } from './screen-boundary';
import { renderSideRailLayout } from './side-rail';
import { Tabs } from './tabs';

export const RootStack = createNativeStackNavigator({
  // Opens the link that a signed-out user followed, once they have signed in.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  layout: renderSideRailLayout,
  screenLayout: renderScreenBoundary,
  screenOptions: {
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerBackButtonDisplayMode: 'minimal',
  },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: signInRoutes },
    NameStep: { if: useNeedsName, screens: nameStepRoutes },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: { screen: Tabs, options: { headerShown: false, title: 'Run Club' } },
        ...accountRoutes,
        ...attendanceRoutes,
        ...billingRoutes,
        ...calendarRoutes,
        ...chatRoutes,
        ...clubRoutes,
        ...familyRoutes,
        ...groupRoutes,
        ...libraryRoutes,
        ...memberRoutes,
        ...moderationRoutes,
        ...noticeRoutes,
        ...practiceRoutes,
        ...privacyRoutes,
        ...reportRoutes,
        ...resultRoutes,
        ...rosterImportRoutes,
        ...wallRoutes,
        ...workoutRoutes,
      },
    },
  },
});

type RootStackParams = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
