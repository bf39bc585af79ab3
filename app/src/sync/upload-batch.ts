import { LIMITS } from '@bunkbell/core/common/limits';
import { FACT_KINDS } from '@bunkbell/core/sync/facts';
import { partition } from 'es-toolkit/array';
import type { OutboxEntry } from '../storage/outbox-table';

// A UTF-16 code unit takes at most 3 bytes in UTF-8. The rest of the limit is left for the envelope.
const MAX_BATCH_JSON_LENGTH = Math.floor(LIMITS.jsonBodyBytes / 3.1);

/** The next records to upload: urgent ones first, within the server's limits, and all stamped by one clock. */
export function selectUploadBatch(outbox: readonly OutboxEntry[]): OutboxEntry[] {
  const unsentEntries = outbox.filter(({ refusal }) => !refusal);
  const [urgentEntries, otherEntries] = partition(
    unsentEntries,
    ({ kind }) => FACT_KINDS[kind].upload.isUrgent === true,
  );
  const batch: OutboxEntry[] = [];
  let jsonLength = 0;
  for (const entry of [...urgentEntries, ...otherEntries].slice(0, LIMITS.syncUploadRecords)) {
    jsonLength += JSON.stringify(entry.fact).length;
    const [firstEntry] = batch;
    if (firstEntry && (jsonLength > MAX_BATCH_JSON_LENGTH || entry.clockOffsetMs !== firstEntry.clockOffsetMs)) break;
    batch.push(entry);
  }
  return batch;
}
