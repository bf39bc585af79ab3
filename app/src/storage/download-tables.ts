import type { BaseFact } from '@bunkbell/core/sync/fact-kind';
import type { FactKindName } from '@bunkbell/core/sync/facts';
import type { Roster } from '@bunkbell/core/sync/roster';
import type { SqlDriver } from './device-database';
import { writeSettings } from './settings-table';

export interface FactEntry {
  kind: FactKindName;
  fact: BaseFact;
}

const MARK_PAGE_SIZE = 4000;

export async function readCursors(driver: SqlDriver): Promise<Map<string, string>> {
  const rows = await driver.getAllAsync<{ id: string; cursor: string }>('select id, cursor from sessions', []);
  return new Map(rows.map(({ id, cursor }) => [id, cursor]));
}

export async function readRosters(driver: SqlDriver): Promise<Roster[]> {
  const rows = await driver.getAllAsync<{ body: string }>('select body from rosters', []);
  return rows.map(({ body }) => JSON.parse(body) as Roster);
}

export async function writeSession(driver: SqlDriver, id: string, cursor: string, roster?: Roster): Promise<void> {
  await driver.runAsync('replace into sessions values (?, ?)', [id, cursor]);
  if (roster) await driver.runAsync('replace into rosters values (?, ?)', [id, JSON.stringify(roster)]);
}

export async function deleteSession(driver: SqlDriver, id: string): Promise<void> {
  await driver.runAsync('delete from sessions where id = ?', [id]);
  await driver.runAsync('delete from rosters where session_id = ?', [id]);
}

// Bodies are concatenated in SQL, because the cost of a query grows with its row count far more than with its size.
function parseBodies(kind: FactKindName, bodies: string): FactEntry[] {
  return (JSON.parse(`[${bodies}]`) as BaseFact[]).map((fact) => ({ kind, fact }));
}

export async function readFacts(driver: SqlDriver, kinds: FactKindName[]): Promise<FactEntry[]> {
  const rows = await driver.getAllAsync<{ kind: FactKindName; bodies: string }>(
    'select kind, group_concat(body) as bodies from facts where kind in (select value from json_each(?)) group by kind',
    [JSON.stringify(kinds)],
  );
  return rows.flatMap(({ kind, bodies }) => parseBodies(kind, bodies));
}

/** One page of marks, newest first. Pass `nextRowId` back for the next page; it is null after the last. */
export async function readMarkPage(driver: SqlDriver, beforeRowId: number | null = null) {
  // `+kind` keeps SQLite on the rowid order, where the primary key would need a sort of every mark.
  const [page] = await driver.getAllAsync<{ bodies: string | null; firstRowId: number; markCount: number }>(
    `select group_concat(body) as bodies, min(row_id) as firstRowId, count(*) as markCount from (
      select rowid as row_id, body from facts
      where +kind = 'rollMarks' and rowid < coalesce(?, 1e18) order by rowid desc limit ?
    )`,
    [beforeRowId, MARK_PAGE_SIZE],
  );
  return {
    entries: parseBodies('rollMarks', page?.bodies ?? ''),
    nextRowId: page?.markCount === MARK_PAGE_SIZE ? page.firstRowId : null,
  };
}

export async function writeFacts(driver: SqlDriver, entries: FactEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await driver.runAsync(
    `replace into facts select value ->> '$.kind', value ->> '$.fact.id', value -> '$.fact' from json_each(?)`,
    [JSON.stringify(entries)],
  );
}

export async function deleteFacts(driver: SqlDriver, entries: FactEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await driver.runAsync('delete from facts where (kind, id) in (select value ->> 0, value ->> 1 from json_each(?))', [
    JSON.stringify(entries.map(({ kind, fact }) => [kind, fact.id])),
  ]);
}

/** Deletes everything that came from the server. The outbox stays. */
export async function deleteDownloads(driver: SqlDriver): Promise<void> {
  await driver.execAsync('delete from sessions; delete from rosters; delete from facts');
  await writeSettings(driver, { owner: null, lastSyncedAt: null, medicDevices: [] });
}
