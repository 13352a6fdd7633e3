import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../backend/session';
import { NoticeProvider } from '../features/notices/notice-provider';
import { Text } from '../ui/text';
import { createThemedStyles, space, useIsWideWindow } from '../ui/theme';
import { TabButtons } from './tab-buttons';

interface LayoutProps {
  state: NavigationState;
  children: ReactNode;
}

function SideRailLayout({ state, children }: LayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const { account } = useSession();
  const tabsRoute = state.routes.find((route) => route.name === 'Tabs');
  // A screen that was opened by its address belongs to no tab.
  const defaultTabName = state.index === 0 ? 'Home' : undefined;

  return (
    <View style={styles.layout}>
      {isWide && account && tabsRoute && (
        <View role="navigation" style={[styles.rail, { paddingTop: insets.top + space.xl }]}>
          <Text variant="section" style={styles.clubName}>
            {account.club.name}
          </Text>
          <TabButtons
            orientation="vertical"
            selectedName={getFocusedRouteNameFromRoute(tabsRoute) ?? defaultTabName}
          />
        </View>
      )}
      <View role="main" style={styles.main}>
        <NoticeProvider isSignedIn={Boolean(account && tabsRoute)}>{children}</NoticeProvider>
      </View>
    </View>
  );
}

/** Wraps the whole stack, so that on a wide window the rail stays beside every screen. */
export function renderSideRailLayout({ state, children }: LayoutProps): ReactElement {
  return <SideRailLayout state={state}>{children}</SideRailLayout>;
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row' },
  rail: {
    width: 232,
    gap: space.xl,
    paddingHorizontal: space.md,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  clubName: { paddingHorizontal: space.md },
  main: { flex: 1 },
}));
