import { create } from 'zustand';

interface DisplayState {
  /** Set during a lockdown: forces the dark theme and turns haptics off. */
  isSilentMode: boolean;
  /** Set while a full-screen alert shows: sheets and dialogs hide, because they would cover it. */
  areModalsSuspended: boolean;
}

export const useDisplayStore = create<DisplayState>(() => ({ isSilentMode: false, areModalsSuspended: false }));
