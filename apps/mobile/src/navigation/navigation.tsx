import { createStaticNavigation, type Theme } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useMemo } from 'react';
import { useBackend } from '../backend/backend';
import { FONT_FAMILY, SchemeContext, useColors } from '../ui/theme';
import { useIsSignedOut } from './conditions';
import { loadDeferredScreens } from './defer-screen';
import { RootStack } from './routes';

const RootNavigation = createStaticNavigation(RootStack);

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILY, fontWeight: '400' },
  medium: { fontFamily: FONT_FAMILY, fontWeight: '600' },
  bold: { fontFamily: FONT_FAMILY, fontWeight: '600' },
  heavy: { fontFamily: FONT_FAMILY, fontWeight: '700' },
};

function useNavigationTheme(): Theme {
  const dark = useContext(SchemeContext) === 'dark';
  const { accent, page, text, divider } = useColors();
  return useMemo(
    () => ({
      dark,
      fonts: FONTS,
      colors: {
        primary: accent,
        notification: accent,
        background: page,
        card: page,
        text,
        border: divider,
      },
    }),
    [accent, dark, divider, page, text],
  );
}

export function Navigation(): ReactNode {
  const { serverUrl } = useBackend();
  const isSignedOut = useIsSignedOut();

  useEffect(() => {
    // A failed preload is harmless: the screen that needs the chunk downloads it again.
    if (!isSignedOut) loadDeferredScreens().catch(() => undefined);
  }, [isSignedOut]);

  const linking = useMemo(
    // With the tabs beneath it, a screen that was opened by its address has somewhere to go back to.
    () => ({
      enabled: true,
      prefixes: ['runclub://', serverUrl],
      config: { initialRouteName: 'Tabs' },
    }),
    [serverUrl],
  );
  return <RootNavigation theme={useNavigationTheme()} linking={linking} />;
}
