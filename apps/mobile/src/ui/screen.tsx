import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type QueryState, QueryStatus } from './query-status';
import { columnWidths, createThemedStyles, space, useIsWideWindow } from './theme';

export type ColumnWidth = keyof typeof columnWidths;

/** Centers content in a column with gutters. */
export function getColumnStyle(width: ColumnWidth = 'reading'): ViewStyle {
  return {
    width: '100%',
    maxWidth: columnWidths[width] + 2 * space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  };
}

/** Pull-to-refresh. The spinner shows for a pull only, not for a background refetch. */
export function useRefreshControl(
  query?: QueryState,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setRefreshing] = useState(false);
  if (!query || Platform.OS === 'web') return undefined;

  const refresh = (): void => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;
}

/** Shown between a screen's content and its footer, where it neither covers nor moves a control. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenFrameProps extends PropsWithChildren {
  /** The main action, which stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** For a screen that brings its own scrolling list. */
export function ScreenFrame({ children, footer }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);
  const isAboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  const banner = useContext(ScreenBannerContext);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.page, { marginBottom: isAboveTabBar ? 0 : insets.bottom }]}
    >
      {children}
      {banner}
      {footer ? (
        <View style={styles.footer}>
          <View style={[getColumnStyle(), styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  width?: ColumnWidth;
  /** Content that stays above the query's states, such as a filter. */
  header?: ReactNode;
  /** The screen's main query. Adds its loading, error and offline states, and pull-to-refresh. */
  query?: QueryState;
  skeletonHeights?: number[];
}

export function Screen({
  children,
  header,
  footer,
  width,
  query,
  skeletonHeights,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  // In a wide window, a short form's button follows its fields. Loading content would move it.
  const fitsContent = useIsWideWindow() && Boolean(footer) && !query;
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        // Lets the keyboard scroll a screen that has no control of its own.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(query)}
        style={fitsContent && styles.fitted}
        contentContainerStyle={[getColumnStyle(width), styles.content]}
      >
        {header}
        {query && <QueryStatus query={query} skeletonHeights={skeletonHeights} />}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fitted: { flexGrow: 0 },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
