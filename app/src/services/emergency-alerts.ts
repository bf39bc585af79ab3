import type { MarkWithdrawal } from '@bunkbell/core/emergency/actions';
import { findBoardEmergency, type Emergency } from '@bunkbell/core/emergency/emergency';
import { findRespondedUserIds } from '@bunkbell/core/emergency/responses';
import { union } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../components/common';
import { useProfile } from '../hooks/useProfile';
import { readUserValue, writeUserValue } from '../storage/user-storage';
import { useCampStore } from '../store/camp-store';
import { useEmergencies, useOngoingEmergencies } from './emergency';
import { createAction, recordActions } from './emergency-commands';

const WATCHED_IDS_KEY = 'watchedEmergencyIds';

export interface EmergencyAlert {
  kind: 'started' | 'pending' | 'lateWithdrawal' | 'ended';
  emergency: Emergency;
  withdrawal?: MarkWithdrawal;
  acknowledge: () => Promise<void>;
}

/** The ids of the emergencies that this device has seen under way, kept until their end has been shown. */
function useWatchedIds() {
  const ongoingIds = useOngoingEmergencies().map(({ id }) => id);
  const [watchedIds, setWatchedIds] = useState<string[]>();
  if (watchedIds && ongoingIds.some((id) => !watchedIds.includes(id))) setWatchedIds(union(watchedIds, ongoingIds));

  useEffect(() => {
    readUserValue<string[]>(WATCHED_IDS_KEY).then((storedIds) => setWatchedIds(storedIds ?? []), showErrorToast);
  }, []);
  useEffect(() => {
    if (watchedIds) writeUserValue(WATCHED_IDS_KEY, watchedIds).catch(showErrorToast);
  }, [watchedIds]);
  return { watchedIds: watchedIds ?? [], clearEndedIds: async () => setWatchedIds(ongoingIds) };
}

function useEndAlert(): EmergencyAlert | undefined {
  const emergencies = useEmergencies();
  const userId = useProfile().user.id;
  const { watchedIds, clearEndedIds } = useWatchedIds();
  const watchedEmergencies = watchedIds.flatMap((id) => findBoardEmergency(emergencies, id) ?? []).reverse();
  // An all-clear for one session could be read as the end of another session's emergency.
  if (emergencies.some(({ status }) => status === 'active')) return undefined;
  const isLatestOfSession = (candidate: Emergency) =>
    candidate === watchedEmergencies.find(({ sessionId }) => sessionId === candidate.sessionId);
  const emergency = watchedEmergencies.find(
    (candidate) =>
      (candidate.endReason === 'allClear' || candidate.endReason === 'stoodDown') &&
      candidate.endedBy !== userId &&
      isLatestOfSession(candidate),
  );
  return emergency && { kind: 'ended', emergency, acknowledge: clearEndedIds };
}

/** The most urgent alert that the user has not acknowledged. */
export function useEmergencyAlert(): EmergencyAlert | undefined {
  const { user } = useProfile();
  const emergencies = useEmergencies();
  const actions = useCampStore((camp) => camp.facts.emergencyActions);
  const withdrawals = useCampStore((camp) => camp.facts.markWithdrawals);
  const endAlert = useEndAlert();

  function findUnacknowledged(kind: EmergencyAlert['kind'], status: Emergency['status']): EmergencyAlert | undefined {
    const unacknowledged = emergencies.filter(
      (item) => item.status === status && !findRespondedUserIds(item.id, emergencies, actions).has(user.id),
    );
    const [emergency] = unacknowledged;
    if (!emergency) return undefined;
    // One tap covers the same alert in every session.
    const sameAlerts = unacknowledged.filter(
      ({ type, isDrill }) => type === emergency.type && isDrill === emergency.isDrill,
    );
    return {
      kind,
      emergency,
      acknowledge: () => recordActions(...sameAlerts.map((item) => createAction('acknowledge', item))),
    };
  }

  function findLateWithdrawal(): EmergencyAlert | undefined {
    const isKnown = ({ id, byUserId }: MarkWithdrawal) =>
      byUserId === user.id || actions.some((action) => action.targetId === id && action.byUserId === user.id);
    const withdrawal = withdrawals.find((item) => item.isLate && !isKnown(item));
    const emergency = findBoardEmergency(emergencies, withdrawal?.rollCallId);
    if (!withdrawal || !emergency) return undefined;
    const acknowledge = async () => {
      // An all-clear that is still unread must not follow this alert.
      await endAlert?.acknowledge();
      await recordActions(createAction('acknowledge', emergency, { targetId: withdrawal.id }));
    };
    return { kind: 'lateWithdrawal', emergency, withdrawal, acknowledge };
  }

  const coordinatorAlert = user.roles.includes('coordinator')
    ? (findUnacknowledged('pending', 'pending') ?? findLateWithdrawal())
    : undefined;
  return findUnacknowledged('started', 'active') ?? coordinatorAlert ?? endAlert;
}
