import { findRespondedUserIds } from '@bunkbell/core/emergency/responses';
import type { Roster } from '@bunkbell/core/sync/roster';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { useApiQuery } from '../../../services/api-hooks';
import { useEmergencies } from '../../../services/emergency';
import { useIsLive, useNow } from '../../../services/sync';
import { useCampStore } from '../../../store/camp-store';

const DEVICE_POLL_INTERVAL_MS = 10_000;
// A connected phone syncs every 30 seconds.
const OFFLINE_THRESHOLD_MS = 60_000;

export type StaffResponse = Roster['staff'][number] & {
  hasResponded: boolean;
  isOffline: boolean;
  lastSyncedAt?: string;
};

export function useStaffResponses(emergencyId: string, roster: Roster): StaffResponse[] {
  const actions = useCampStore((camp) => camp.facts.emergencyActions);
  const respondedUserIds = findRespondedUserIds(emergencyId, useEmergencies(), actions);
  const isLive = useIsLive();
  const nowMs = Date.parse(useNow());
  const devices = useApiQuery(syncRoutes.listDevices, {}, { refetchIntervalMs: isLive && DEVICE_POLL_INTERVAL_MS }).data
    ?.items;

  return roster.staff.map((member) => {
    const lastSyncedAt = devices?.find(({ userId }) => userId === member.id)?.lastSyncedAt;
    const isSilent = !lastSyncedAt || nowMs - Date.parse(lastSyncedAt) > OFFLINE_THRESHOLD_MS;
    return {
      ...member,
      lastSyncedAt,
      hasResponded: respondedUserIds.has(member.id),
      isOffline: isLive && devices !== undefined && isSilent,
    };
  });
}
