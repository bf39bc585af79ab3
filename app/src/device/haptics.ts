import * as Haptics from 'expo-haptics';
import { useDisplayStore } from '../store/display-store';

const HAPTIC_EFFECTS = {
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (!useDisplayStore.getState().isSilentMode) void HAPTIC_EFFECTS[effect]();
}
