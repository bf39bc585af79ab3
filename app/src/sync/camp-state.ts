import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import { createEmptyFactSet, type Fact, type FactKindName } from '@bunkbell/core/sync/facts';
import type { Roster } from '@bunkbell/core/sync/roster';
import type { SyncDevice } from '@bunkbell/core/sync/routes';
import type { OutboxEntry } from '../storage/outbox-table';

export type LocalFact<Kind extends FactKindName> = Fact<Kind> & { synced: boolean };

/** The device's copy of the camp. Each list keeps its identity until its content changes. */
export interface CampState {
  /** By start date. */
  rosters: readonly Roster[];
  /** Downloaded and unsent facts, in no particular order. Refused records are only in `outbox`. */
  facts: { [Kind in Exclude<FactKindName, 'rollMarks'>]: readonly LocalFact<Kind>[] };
  marksByRollCallId: ReadonlyMap<string, readonly (RollMark & { synced: boolean })[]>;
  /** The signed-in user's unsent and refused records, oldest first. */
  outbox: readonly OutboxEntry[];
  medicDevices: SyncDevice[];
  deviceId: string;
  clockOffsetMs: number;
  /** Null until the first download is complete. */
  lastSyncedAt: string | null;
}

export const EMPTY_CAMP_STATE: CampState = {
  rosters: [],
  facts: createEmptyFactSet(),
  marksByRollCallId: new Map(),
  outbox: [],
  medicDevices: [],
  deviceId: '',
  clockOffsetMs: 0,
  lastSyncedAt: null,
};
