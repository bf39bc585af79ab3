import { LIMITS } from '@bunkbell/core/common/limits';
import type { EmergencyAction } from '@bunkbell/core/emergency/actions';
import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import { FACT_KINDS } from '@bunkbell/core/sync/facts';
import { difference, sortBy } from 'es-toolkit/array';
import type { OutboxEntry } from '../storage/outbox-table';

// A UTF-16 code unit takes at most 3 bytes in UTF-8. The rest of the limit is left for the envelope.
const MAX_BATCH_JSON_LENGTH = Math.floor(LIMITS.jsonBodyBytes / 3.1);
const PRIORITIES = { urgent: 0, safeMark: 1, routine: 2 };

function isSafeMark({ kind, fact }: OutboxEntry): boolean {
  return kind === 'rollMarks' && (fact as RollMark).state === 'safe';
}

function getPriority(entry: OutboxEntry): number {
  if (FACT_KINDS[entry.kind].upload.isUrgent) return PRIORITIES.urgent;
  return isSafeMark(entry) ? PRIORITIES.safeMark : PRIORITIES.routine;
}

/** The server checks an End against the marks that it holds, unless the emergency's start arrives with it. */
function isCheckedEnd({ kind, fact }: OutboxEntry, batch: OutboxEntry[]): boolean {
  if (kind !== 'emergencyActions') return false;
  const action = fact as EmergencyAction;
  return action.kind === 'end' && !batch.some((entry) => entry.fact.id === action.emergencyId);
}

/** The longest prefix of `entries` that is within the server's limits and stamped by one clock. */
function takeWithinLimits(entries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let jsonLength = 0;
  for (const entry of entries.slice(0, LIMITS.syncUploadRecords)) {
    jsonLength += JSON.stringify(entry.fact).length;
    const [firstEntry] = batch;
    if (firstEntry && (jsonLength > MAX_BATCH_JSON_LENGTH || entry.clockOffsetMs !== firstEntry.clockOffsetMs)) break;
    batch.push(entry);
  }
  return batch;
}

/** The next records to upload, by priority. An End never overtakes a safe mark that was made before it. */
export function selectUploadBatch(outbox: readonly OutboxEntry[]): OutboxEntry[] {
  const unsentEntries = outbox.filter(({ refusal }) => !refusal);
  const batch = takeWithinLimits(sortBy(unsentEntries, [getPriority, 'sequence']));
  const omittedMark = difference(unsentEntries, batch).find(isSafeMark);
  const earlyEnd =
    omittedMark && batch.find((entry) => entry.sequence > omittedMark.sequence && isCheckedEnd(entry, batch));
  return earlyEnd ? selectUploadBatch(unsentEntries.filter(({ sequence }) => sequence < earlyEnd.sequence)) : batch;
}
