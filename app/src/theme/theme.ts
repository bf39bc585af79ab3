import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { useDisplayStore } from '../store/display-store';
import { usePreferencesStore } from '../store/preferences-store';
import { COLORS, type Colors } from './colors';
import { SIZES } from './tokens';

function resolveThemeName(): 'light' | 'dark' {
  const preference = usePreferencesStore.getState().theme;
  const preferredScheme = preference === 'system' ? Appearance.getColorScheme() : preference;
  return useDisplayStore.getState().isSilentMode || preferredScheme === 'dark' ? 'dark' : 'light';
}

// One store for all components: in the browser, `useColorScheme` resubscribes on every render and can miss a change.
export const useThemeName = create(resolveThemeName);

function updateThemeName(): void {
  useThemeName.setState(resolveThemeName());
}

Appearance.addChangeListener(updateThemeName);
usePreferencesStore.subscribe(updateThemeName);
useDisplayStore.subscribe(updateThemeName);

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
