import { createContext, useContext } from 'react';
import { Platform, StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';

const lightColors = {
  page: '#F6F5F2',
  card: '#FFFFFF',
  text: '#15181D',
  muted: '#5B626C',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  success: '#17753F',
  warning: '#8A5A00',
  danger: '#B4233C',
  divider: '#E6E4DF',
  outline: '#858B94',
  mutedTint: '#ECEAE5',
  raised: '#FFFFFF',
  accentTint: '#FEF1E8',
  successTint: '#E5F4EA',
  warningTint: '#FBF0D9',
  dangerTint: '#FCE9EC',
  scrim: '#0F111499',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#0F1114',
  card: '#1B1E23',
  text: '#F3F4F6',
  muted: '#A2A9B4',
  accent: '#FF8A4C',
  onAccent: '#15181D',
  success: '#4ACB80',
  warning: '#F2B84B',
  danger: '#FF7A8A',
  divider: '#2B2F36',
  outline: '#6B727D',
  mutedTint: '#282C33',
  raised: '#474D57',
  accentTint: '#37241A',
  successTint: '#173324',
  warningTint: '#352B15',
  dangerTint: '#3A1F25',
  scrim: '#000000B3',
};

export type Scheme = 'light' | 'dark';

const COLORS: Record<Scheme, Colors> = { light: lightColors, dark: darkColors };

/** A foreground color that has a matching `…Tint` background. */
export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, pill: 999 };

export const MIN_TOUCH_SIZE = 48;
export const MIN_ROW_HEIGHT = 64;
export const columnWidths = { reading: 640, wide: 1120 };
const WIDE_WINDOW_WIDTH = 900;

export const FONT_FAMILY = Platform.OS === 'web' ? 'Inter, system-ui, sans-serif' : 'Inter';

export const textVariants = {
  hero: { fontSize: 40, lineHeight: 44, fontWeight: '700', letterSpacing: -1.2 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  row: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(SchemeContext)];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(lightColors)),
    dark: StyleSheet.create(build(darkColors)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}
