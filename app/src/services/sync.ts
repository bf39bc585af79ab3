import type { Roster } from '@bunkbell/core/sync/roster';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { UserFacingError } from '../api/api-error';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useProfile } from '../hooks/useProfile';
import { getCorrectedTimeMs, useCampStore, useTabLockStore, type SyncActions } from '../store/camp-store';
import { useConnectionStore } from '../store/connection-store';
import { usePreferencesStore } from '../store/preferences-store';
import { useSignInStore } from '../store/sign-in-store';
import { createTimestamp } from '../sync/corrected-clock';
import { restartSync } from '../sync/sync-lifecycle';
import type { QueryState } from './api-hooks';

export function getCorrectedNow(): string {
  return createTimestamp(getCorrectedTimeMs());
}

/** The corrected time, refreshed every `intervalMs` while the screen is in view. */
export function useNow(intervalMs = 15_000): string {
  const [now, setNow] = useState(getCorrectedNow);
  const clockOffsetMs = useCampStore((camp) => camp.clockOffsetMs);
  const isFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (!isFocused) return;
    const updateNow = () => setNow(getCorrectedNow());
    updateNow();
    const timer = setInterval(updateNow, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, clockOffsetMs, isFocused, isAppActive]);
  return now;
}

/** The fields that every new fact needs. `followsAt` is the time of the record that it replaces. */
export function createFactFields(followsAt?: string) {
  return {
    id: randomUUID(),
    at: createTimestamp(getCorrectedTimeMs(), followsAt),
    byUserId: useSignInStore.getState().signIn?.profile.user.id ?? '',
    deviceId: useCampStore.getState().deviceId,
  };
}

/** Saves facts on the device and starts their upload. Resolves once they are committed and in the camp store. */
export async function recordFacts(factSet: Parameters<SyncActions['recordFacts']>[0]): Promise<void> {
  const { actions } = useCampStore.getState();
  if (!actions) throw new UserFacingError(t('sync:saveFailed'));
  await actions.recordFacts(factSet).catch((error: unknown) => {
    console.error(error);
    throw new UserFacingError(t('sync:saveFailed'));
  });
}

/** Uploads and pulls. Resolves to whether both succeeded, and never rejects. */
export async function syncNow(): Promise<boolean> {
  const { status, actions } = useCampStore.getState();
  if (status === 'failed') restartSync();
  return (await actions?.syncNow()) ?? false;
}

/** Whether other phones' records are arriving as they happen, with none missed. */
export function useIsLive(): boolean {
  const isSocketLive = useConnectionStore((connection) => connection.isSocketLive);
  const isCaughtUp = useCampStore((camp) => camp.isCaughtUp);
  return isSocketLive && isCaughtUp;
}

/** The roster of every session that the device holds. `data` is undefined until the first download. */
export function useRosters(): QueryState<readonly Roster[]> {
  const rosters = useCampStore((camp) => (camp.lastSyncedAt ? camp.rosters : undefined));
  const error = useCampStore((camp) => (camp.lastSyncedAt ? null : camp.error));
  const takeOver = useTabLockStore((tabLock) => tabLock.takeOver);
  if (!takeOver) return { data: rosters, error, refetch: syncNow };
  return { data: undefined, error: new UserFacingError(t('sync:otherTab.blocked')), refetch: async () => takeOver() };
}

export function selectFieldSession(fieldSessionId: string): void {
  usePreferencesStore.setState({ fieldSessionId });
}

function selectDefaultRoster(rosters: readonly Roster[], userId: string): Roster | undefined {
  const occupiedRosters = rosters.filter(({ children }) => children.some(({ status }) => status === 'checkedIn'));
  const ownRoster = occupiedRosters.find(
    ({ groups, shifts }) =>
      groups.some(({ leaderId }) => leaderId === userId) || shifts.some((shift) => shift.userId === userId),
  );
  return ownRoster ?? occupiedRosters[0] ?? rosters.at(-1);
}

/** The roster of the session that field screens show. `data` is null when no session is under way. */
export function useRoster(): QueryState<Roster | null> {
  const { data: rosters, error, refetch } = useRosters();
  const { user } = useProfile();
  const selectedId = usePreferencesStore((preferences) => preferences.fieldSessionId);
  if (!rosters) return { data: undefined, error, refetch };
  const roster = rosters.find(({ session }) => session.id === selectedId) ?? selectDefaultRoster(rosters, user.id);
  return { data: roster ?? null, error, refetch };
}
