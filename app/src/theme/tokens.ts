import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { field: 12, button: 14, card: 16, glass: 20, sheet: 24, tabBar: 28, round: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  field: 50,
  button: 52,
  tabBar: 74,
  sidebar: 236,
  dialog: 480,
  /** The widest that forms and detail screens grow. */
  readable: 760,
  /** The widest that tables and dashboards grow. */
  full: 1280,
  wideBreakpoint: 900,
} as const;

export const SHADOWS = {
  card: '0 2px 8px rgba(14, 27, 46, 0.06)',
  floating: '0 8px 24px rgba(14, 27, 46, 0.18)',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  figure: { fontFamily: 'Inter_800ExtraBold', fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 17, lineHeight: 23 },
  button: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  // iOS Safari zooms in on a field whose text is under 16 points.
  input: { fontFamily: 'Inter_400Regular', fontSize: 16 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 19 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Inter_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
