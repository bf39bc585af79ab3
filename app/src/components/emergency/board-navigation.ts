import { useSyncExternalStore } from 'react';
import type { EmergencyParamList } from '../../navigation/areas/emergency';
import { navigationRef, openScreen, replaceScreen } from '../../navigation/navigate';

/** Back from the board never returns to the Start screen. */
export function openBoard(emergencyId: string): void {
  if (navigationRef.getCurrentRoute()?.name === 'EmergencyStart') replaceScreen('EmergencyBoard', { emergencyId });
  else openScreen('EmergencyBoard', { emergencyId });
}

export function getOpenBoardId(): string | undefined {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'EmergencyBoard'
    ? (route.params as EmergencyParamList['EmergencyBoard']).emergencyId
    : undefined;
}

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

export function useOpenBoardId(): string | undefined {
  return useSyncExternalStore(subscribeToNavigation, getOpenBoardId);
}
