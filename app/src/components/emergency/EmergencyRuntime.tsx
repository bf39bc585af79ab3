import { listRollCallIds } from '@bunkbell/core/emergency/board';
import { findBoardEmergency, isOngoing } from '@bunkbell/core/emergency/emergency';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useEmergencies, useOngoingEmergencies } from '../../services/emergency';
import { useEmergencyAlert } from '../../services/emergency-alerts';
import { useMarkSubscription } from '../../services/emergency-channel';
import { useRoster } from '../../services/sync';
import { useDisplayStore } from '../../store/display-store';
import { AlertTakeover } from './AlertTakeover';
import { getOpenBoardId, openBoard } from './board-navigation';
import { EmergencyBars } from './EmergencyBars';

function MarkSubscription({ rollCallId }: { rollCallId: string }) {
  useMarkSubscription(rollCallId);
  return null;
}

function ScreenWakeLock() {
  useKeepAwake('emergency', { suppressDeactivateWarnings: true });
  return null;
}

/** Opens the board when an emergency begins, and when the app is opened during one. */
function useLandingOnBoard(): void {
  const emergencies = useEmergencies();
  const ongoingEmergencies = useOngoingEmergencies();
  const ownSessionId = useRoster().data?.session.id;
  const landingId = (ongoingEmergencies.find(({ sessionId }) => sessionId === ownSessionId) ?? ongoingEmergencies[0])
    ?.id;

  const landOnBoard = useEffectEvent((emergencyId: string) => {
    const openEmergency = findBoardEmergency(emergencies, getOpenBoardId());
    if (!openEmergency || !ongoingEmergencies.includes(openEmergency)) openBoard(emergencyId);
  });

  useEffect(() => {
    if (!landingId) return;
    landOnBoard(landingId);
    // iOS also leaves the active state for system sheets, such as the NFC one.
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) landOnBoard(landingId);
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
    return () => subscription.remove();
  }, [landingId]);
}

export default function EmergencyRuntime() {
  const emergencies = useEmergencies();
  const ongoingEmergencies = useOngoingEmergencies();
  const alert = useEmergencyAlert();
  const isAppActive = useIsAppActive();
  const isSilentMode = ongoingEmergencies.some(({ type }) => type === 'lockdown');
  const uploadedEmergencies = emergencies.filter(({ synced }) => synced);
  const liveRollCallIds = uploadedEmergencies
    .filter(isOngoing)
    .flatMap(({ id }) => listRollCallIds(id, uploadedEmergencies));

  useLandingOnBoard();
  useLayoutEffect(() => {
    useDisplayStore.setState({ isSilentMode });
    return () => useDisplayStore.setState({ isSilentMode: false });
  }, [isSilentMode]);

  return (
    <>
      {liveRollCallIds.map((id) => (
        <MarkSubscription key={id} rollCallId={id} />
      ))}
      {/* A browser releases the lock while the tab is hidden, so it is taken again on return. */}
      {ongoingEmergencies.length > 0 && isAppActive && <ScreenWakeLock />}
      <EmergencyBars />
      <AlertTakeover alert={alert} isSilentMode={isSilentMode} />
    </>
  );
}
