import type { FactSet, UploadKindName } from '@bunkbell/core/sync/facts';
import { create } from 'zustand';
import type { OutboxEntry } from '../storage/outbox-table';
import { EMPTY_CAMP_STATE, type CampState } from '../sync/camp-state';

export interface SyncActions {
  recordFacts(factSet: Partial<Pick<FactSet, UploadKindName>>): Promise<void>;
  /** Resolves to whether the upload and the pull both succeeded. It never rejects. */
  syncNow(): Promise<boolean>;
  retryRecords(entries: OutboxEntry[]): Promise<boolean>;
  discardRecords(entries: OutboxEntry[]): Promise<void>;
}

interface CampStore extends CampState {
  /** Whether the device's copy has been read. It may be empty: see `lastSyncedAt`. */
  status: 'loading' | 'ready' | 'failed';
  /** Why the database did not open, or why the last catch-up failed. */
  error: Error | null;
  /** True when a catch-up has succeeded since events could last have been missed. */
  isCaughtUp: boolean;
  /** Null until `status` is `ready`. */
  actions: SyncActions | null;
}

const INITIAL_STATE: CampStore = {
  ...EMPTY_CAMP_STATE,
  status: 'loading',
  error: null,
  isCaughtUp: false,
  actions: null,
};

export const useCampStore = create(() => INITIAL_STATE);

export function resetCampStore(): void {
  useCampStore.setState(INITIAL_STATE);
}

/** The device's time, corrected by its last known offset from the server's clock. */
export function getCorrectedTimeMs(): number {
  return Date.now() + useCampStore.getState().clockOffsetMs;
}

/** `takeOver` is set while another browser tab has the database. */
export const useTabLockStore = create<{ takeOver: (() => void) | null }>(() => ({ takeOver: null }));
