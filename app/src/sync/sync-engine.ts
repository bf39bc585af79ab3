import type { Route, RouteInput, RouteOutput } from '@bunkbell/core/common/route';
import type { FactSet } from '@bunkbell/core/sync/facts';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { groupBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { attemptAsync } from 'es-toolkit/util';
import type { FactEntry } from '../storage/download-tables';
import type { OutboxEntry } from '../storage/outbox-table';
import { coalesceCalls } from './coalesce-calls';
import { estimateClockOffset } from './corrected-clock';
import { listFactEntries } from './fact-index';
import type { LocalCamp } from './local-camp';
import { selectUploadBatch } from './upload-batch';

interface SyncPorts {
  callApi<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>>;
  /** The device's own clock, which may be wrong. */
  getDeviceTimeMs(): number;
}

/** Moves facts between `camp` and the server. The caller decides when. */
export function createSyncEngine(camp: LocalCamp, { callApi, getDeviceTimeMs }: SyncPorts) {
  async function callAndSetClock<Response extends { serverTime: string }>(send: () => Promise<Response>) {
    const sentAtMs = getDeviceTimeMs();
    const response = await send();
    const timing = { sentAtMs, receivedAtMs: getDeviceTimeMs(), serverTime: response.serverTime };
    const clockOffsetMs = estimateClockOffset(camp.state.clockOffsetMs, timing);
    if (clockOffsetMs !== camp.state.clockOffsetMs) await camp.saveSettings({ clockOffsetMs });
    return response;
  }

  async function uploadBatch(batch: OutboxEntry[], clockOffsetMs: number): Promise<void> {
    const entriesByKind = groupBy(batch, ({ kind }) => kind);
    const records = mapValues(entriesByKind, (entries) => entries.map(({ fact }) => fact));
    const sentAt = new Date(getDeviceTimeMs() + clockOffsetMs).toISOString();
    const response = await callAndSetClock(() => callApi(syncRoutes.uploadFacts, { ...records, sentAt }));

    const refusalsById = new Map(response.refused.map(({ id, ...refusal }) => [id, refusal]));
    const answeredEntries = batch.map((entry) => ({ ...entry, refusal: refusalsById.get(entry.fact.id) ?? null }));
    await camp.updateOutbox({
      removed: answeredEntries.filter(({ refusal }) => !refusal),
      replaced: answeredEntries.filter(({ refusal }) => refusal),
      serverFacts: [...listFactEntries(response), ...listFactEntries(response.superseded)],
    });
  }

  const uploadOutbox = coalesceCalls(async () => {
    let batch = selectUploadBatch(camp.state.outbox);
    while (batch[0]) {
      await uploadBatch(batch, batch[0].clockOffsetMs);
      batch = selectUploadBatch(camp.state.outbox);
    }
  });

  async function pullSession(sessionId: string, cursor: string | undefined): Promise<void> {
    const changes = await callApi(syncRoutes.getChanges, { sessionId, cursor });
    await camp.saveChanges(sessionId, changes);
    if (!changes.isComplete) return;
    // A complete copy replaces the facts that arrived by socket while it was downloading.
    await camp.saveChanges(sessionId, await callApi(syncRoutes.getChanges, { sessionId, cursor: changes.cursor }));
  }

  async function pullChanges(isOutboxSent: boolean): Promise<void> {
    const deviceId = isOutboxSent ? camp.state.deviceId : undefined;
    const { sessionIds, medicDevices, serverTime } = await callAndSetClock(() =>
      callApi(syncRoutes.startSync, { deviceId }),
    );
    const cursors = await camp.readCursors();
    for (const sessionId of sessionIds) await pullSession(sessionId, cursors.get(sessionId));
    await camp.retainSessions(sessionIds);
    const haveDevicesChanged = !isEqual(medicDevices, camp.state.medicDevices);
    await camp.saveSettings({ lastSyncedAt: serverTime, ...(haveDevicesChanged && { medicDevices }) });
  }

  /** Uploads, then pulls even if the upload failed. Rejects if either failed. */
  const catchUp = coalesceCalls(async () => {
    const [uploadError] = await attemptAsync(uploadOutbox);
    await pullChanges(!uploadError);
    if (uploadError) throw uploadError;
  });

  // A burst of socket events shares one transaction.
  const receivedEntries: FactEntry[] = [];
  const saveReceivedFacts = coalesceCalls(() => camp.saveServerFacts(receivedEntries.splice(0)));

  function receiveFacts(factSet: Partial<FactSet>): Promise<void> {
    for (const entry of listFactEntries(factSet)) receivedEntries.push(entry);
    return saveReceivedFacts();
  }

  return { uploadOutbox, catchUp, receiveFacts };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
