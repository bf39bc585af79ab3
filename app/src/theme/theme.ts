import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useDisplayStore } from '../store/display-store';
import { usePreferencesStore } from '../store/preferences-store';
import { COLORS, type Colors } from './colors';
import { SIZES } from './tokens';

export function useThemeName(): 'light' | 'dark' {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((preferences) => preferences.theme);
  const isSilentMode = useDisplayStore((display) => display.isSilentMode);
  const preferredScheme = preference === 'system' ? systemScheme : preference;
  return isSilentMode || preferredScheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS[useThemeName()];
}

/** Builds a style sheet once per theme, and returns the hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (colors: Colors) => Styles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useThemeName()];
  };
}

/** True where tabs become a sidebar and lists become tables. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZES.wideBreakpoint;
}
