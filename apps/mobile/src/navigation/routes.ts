import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { accountRoutes, nameStepRoutes, signInRoutes } from '../features/accounts/routes';
import { clubRoutes } from '../features/club/routes';
import { practiceRoutes } from '../features/practices/routes';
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
        ...clubRoutes,
        ...practiceRoutes,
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
