import { UPLOAD_KIND_NAMES, type Fact, type UploadKindName } from '@bunkbell/core/sync/facts';
import type { Refusal } from '@bunkbell/core/sync/routes';
import type { SqlDriver } from './device-database';
import type { FactEntry } from './download-tables';

/** A record that the server has not accepted yet. */
export type OutboxEntry = { [Kind in UploadKindName]: { kind: Kind; fact: Fact<Kind> } }[UploadKindName] & {
  sequence: number;
  /** The clock offset with which the record's times were stamped. */
  clockOffsetMs: number;
  refusal: Pick<Refusal, 'code' | 'message'> | null;
};

const ENTRY_JSON = `json_object(
  'sequence', sequence, 'kind', kind, 'fact', json(body), 'clockOffsetMs', clock_offset_ms, 'refusal', json(refusal)
) as entry`;

function parseEntries(rows: { entry: string }[]): OutboxEntry[] {
  return rows
    .map(({ entry }) => JSON.parse(entry) as OutboxEntry)
    .sort((first, second) => first.sequence - second.sequence);
}

/** Rows of a kind that this release does not know stay in the table for the release that does. */
export async function readOutbox(driver: SqlDriver, userId: string): Promise<OutboxEntry[]> {
  const rows = await driver.getAllAsync<{ entry: string }>(`select ${ENTRY_JSON} from outbox where user_id = ?`, [
    userId,
  ]);
  return parseEntries(rows).filter(({ kind }) => UPLOAD_KIND_NAMES.includes(kind));
}

export async function insertOutboxEntries(
  driver: SqlDriver,
  userId: string,
  clockOffsetMs: number,
  entries: FactEntry[],
): Promise<OutboxEntry[]> {
  const rows = await driver.getAllAsync<{ entry: string }>(
    `insert into outbox (user_id, clock_offset_ms, kind, body)
     select ?, ?, value ->> '$.kind', value -> '$.fact' from json_each(?) order by key
     returning ${ENTRY_JSON}`,
    [userId, clockOffsetMs, JSON.stringify(entries)],
  );
  return parseEntries(rows);
}

export async function deleteOutboxEntries(driver: SqlDriver, entries: OutboxEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await driver.runAsync('delete from outbox where sequence in (select value from json_each(?))', [
    JSON.stringify(entries.map(({ sequence }) => sequence)),
  ]);
}

export async function writeRefusals(driver: SqlDriver, entries: OutboxEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await driver.runAsync('update outbox set refusal = value ->> 1 from json_each(?) where sequence = value ->> 0', [
    JSON.stringify(entries.map(({ sequence, refusal }) => [sequence, refusal])),
  ]);
}
