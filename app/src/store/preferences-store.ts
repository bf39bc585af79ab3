import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';
/** Which set of tabs a user with both a parent role and a team role is using. */
export type Side = 'family' | 'team';

interface Preferences {
  theme: ThemePreference;
  side: Side;
  /** The session that office screens last showed. */
  officeSessionId: string | null;
  /** The session that field screens last showed. */
  fieldSessionId: string | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', side: 'team', officeSessionId: null, fieldSessionId: null }), {
    name: 'bunkbell.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
