import { getAlertKey } from '@bunkbell/core/medical/dose-checks';
import { getDoseState, getReminderKind } from '@bunkbell/core/medical/doses';
import { listOpenRequests, listUnseenChanges } from '@bunkbell/core/medical/patients';
import { buildRound } from '@bunkbell/core/medical/round';
import { useEffect, useRef } from 'react';
import { useDevicePorts } from '../../device/ports';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { usePatients } from '../../services/medical';
import { useMedicalBadgeStore } from '../../services/medical-badge';
import { useNow } from '../../services/sync';
import { useConnectionStore } from '../../store/connection-store';
import { useDisplayStore } from '../../store/display-store';
import { showErrorToast, showToast } from '../common';

/** Announces the entries that join `keys`. It is undefined until the device's copy has loaded. */
function useAnnouncement(kind: 'late' | 'missed' | 'alert' | 'change', keys: string[] | undefined): void {
  const t = useStrings('medical');
  const { notifications } = useDevicePorts().alerts;
  const knownKeysRef = useRef<Set<string>>(undefined);

  useEffect(() => {
    const knownKeys = knownKeysRef.current;
    knownKeysRef.current = keys && new Set(keys);
    const count = knownKeys && keys?.filter((key) => !knownKeys.has(key)).length;
    if (!count) return;

    const title = t(`reminders.${kind}`, { count });
    const tab = kind === 'change' ? 'changes' : 'round';
    showToast(title, 'warning', { label: t('reminders.open'), onPress: () => openScreen('Medical', { tab }) });
    // A reachable server sends its own push.
    if (useConnectionStore.getState().isServerReachable || useDisplayStore.getState().isSilentMode) return;
    const data = { screenPath: `/medical?tab=${tab}` };
    notifications.showNotification({ title, body: t('reminders.body'), data }).catch(showErrorToast);
  }, [kind, keys, notifications, t]);
}

/** Keeps the tab's badge current and reminds the medic on any screen, with or without a signal. */
export default function MedicalRuntime() {
  const { data: loadedPatients } = usePatients();
  const now = useNow();
  const patients = loadedPatients ?? [];
  const round = buildRound(
    patients.flatMap(({ status, doses }) => (status === 'checkedIn' ? doses : [])),
    now,
  );
  const lateDoses = round.due.filter((dose) => getReminderKind(dose, now) === 'late');
  const alerts = patients.flatMap((patient) => patient.alerts);
  const changes = patients.flatMap(listUnseenChanges);

  useAnnouncement('change', loadedPatients && changes.map(({ id }) => id));
  useAnnouncement('late', loadedPatients && lateDoses.map(({ key }) => key));
  useAnnouncement('missed', loadedPatients && round.missed.map(({ key }) => key));
  useAnnouncement('alert', loadedPatients && alerts.map(getAlertKey));

  const dueCount = round.due.filter((dose) => getDoseState(dose, now) === 'due').length;
  const requestCount = patients.flatMap(listOpenRequests).length;
  const badgeCount = dueCount + round.missed.length + alerts.length + changes.length + requestCount;
  useEffect(() => useMedicalBadgeStore.setState({ badgeCount }), [badgeCount]);
  return null;
}
