import { getWinningMarks } from '@bunkbell/core/rollcall/marks';
import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import type { UploadRecords } from '@bunkbell/core/sync/facts';
import type { Refusal } from '@bunkbell/core/sync/routes';
import { groupBy, partition, uniqBy } from 'es-toolkit';
import type { ActorContext } from '../platform/context';
import { publishEvent } from '../platform/realtime/publish';
import { publishFacts } from '../sync/publish-facts';
import type { StoreResult } from '../sync/store-kind';
import { alertAbsences } from './alert-absences';
import { insertMarks, type MarkRefusalCode, type MarkRow } from './insert-marks';

type MarkRecords = UploadRecords['rollMarks'];

const REFUSAL_MESSAGES = {
  unknown_roll_call: 'This mark’s roll call wasn’t found.',
  unknown_child: 'This child is no longer in the session.',
  wrong_state: 'This kind of mark doesn’t belong in this roll call.',
  duplicate_id: 'A different mark has already been saved in this one’s place.',
};

function toMark({ outcome, emergencyId, isWithdrawn, ...mark }: MarkRow): RollMark {
  return mark;
}

function listMissingRecords(records: MarkRecords, rows: MarkRow[]): MarkRecords {
  const rowIds = new Set(rows.map(({ id }) => id));
  return records.filter(({ id }) => !rowIds.has(id));
}

async function insertAndReadMarks(context: ActorContext, records: MarkRecords): Promise<MarkRow[]> {
  const rows = await insertMarks(context, records);
  // A mark that a concurrent upload has just inserted is visible only to a later statement.
  const missingRecords = listMissingRecords(records, rows);
  return missingRecords.length === 0 ? rows : rows.concat(await insertMarks(context, missingRecords));
}

function listRefusals(refusedRecords: MarkRecords, refusedRows: MarkRow[]): Refusal[] {
  const codesById = new Map(refusedRows.map(({ id, outcome }) => [id, outcome as MarkRefusalCode]));
  return refusedRecords.map(({ id }) => {
    const code = codesById.get(id) ?? 'duplicate_id';
    return { id, code, message: REFUSAL_MESSAGES[code] };
  });
}

function selectWinners(rows: MarkRow[]): MarkRow[] {
  const withdrawnIds = new Set(rows.filter(({ isWithdrawn }) => isWithdrawn).map(({ id }) => id));
  const rowsByRollCall = Object.values(groupBy(rows, (row) => row.rollCallId));
  return rowsByRollCall.flatMap((rollCallRows) => [...getWinningMarks(rollCallRows, withdrawnIds).values()]);
}

/** Each mark goes out in one event only, so that no socket receives it twice. */
function publishMarks(context: ActorContext, insertedRows: MarkRow[]): void {
  const [safeRows, otherRows] = partition(insertedRows, (row) => row.state === 'safe' && row.emergencyId !== null);
  for (const [emergencyId, rows] of Object.entries(groupBy(safeRows, (row) => String(row.emergencyId)))) {
    const recipients = { orgId: context.actor.orgId, channel: `emergency:${emergencyId}` };
    publishEvent(context, recipients, { type: 'mark.safe', emergencyId, marks: rows.map(toMark) });
  }
  publishFacts(context, { rollMarks: otherRows });
}

export async function storeMarks(context: ActorContext, records: MarkRecords): Promise<StoreResult> {
  const rows = await insertAndReadMarks(context, records);
  const [refusedRows, acceptedRows] = partition(rows, ({ outcome }) => outcome in REFUSAL_MESSAGES);
  const storedRows = uniqBy(acceptedRows, ({ id }) => id);
  const insertedRows = storedRows.filter(({ outcome, isWithdrawn }) => outcome === 'inserted' && !isWithdrawn);
  publishMarks(context, insertedRows);

  const winners = new Set(selectWinners(storedRows));
  const recordIds = new Set(records.map(({ id }) => id));
  const uploadedRows = storedRows.filter(({ id }) => recordIds.has(id));
  const absences = uploadedRows.filter((row) => row.state === 'absent' && winners.has(row));
  if (absences.length > 0) await alertAbsences(context, absences);

  return {
    factSets: [{ rollMarks: [...winners] }],
    superseded: { rollMarks: uploadedRows.filter((row) => !winners.has(row)) },
    refused: listRefusals(listMissingRecords(records, storedRows), refusedRows),
  };
}
