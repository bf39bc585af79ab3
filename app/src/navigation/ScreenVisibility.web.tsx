import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';

/** In the browser an unfocused tab stays in the page, where the Tab key would still reach its controls. */
export function ScreenVisibility({ children }: { children: ReactNode }) {
  return <View style={{ flex: 1, display: useIsScreenFocused() ? 'flex' : 'none' }}>{children}</View>;
}
