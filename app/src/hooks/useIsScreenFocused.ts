import { createContext, useContext } from 'react';

export const ScreenFocusContext = createContext(true);

/** Like `useIsFocused`, but also usable outside a screen, where it is true. */
export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusContext);
}
