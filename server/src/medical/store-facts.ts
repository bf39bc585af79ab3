import { listDoseAlerts } from '@bunkbell/core/medical/dose-checks';
import { buildDoses } from '@bunkbell/core/medical/doses';
import type { ClinicVisit, ClinicVisitInput, DoseRecord, DoseRecordInput } from '@bunkbell/core/medical/facts';
import { sortBy, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { getToday, type ActorContext } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import type { Upload } from '../sync/fact-store';
import { auditRecordChanges } from './audit-changes';
import { lockChildren } from './locks';
import { notifyMedics } from './notify-medics';
import { selectOrders } from './read-doses';
import { selectClinicVisits, selectDoseRecords } from './read-facts';

/** Maps each child of the caller's organisation to the session that they are at, or else nearest to. */
async function loadCurrentSessionIds(context: ActorContext, childIds: string[]) {
  const today = getToday(context);
  const rows = await context.db
    .selectFrom('registrations')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .distinctOn('childId')
    .select(['childId', 'sessionId'])
    .where('childId', '=', matchAny(childIds))
    .where('registrations.orgId', '=', context.actor.orgId)
    .orderBy('childId')
    .orderBy(sql`registrations.status = 'checkedIn'`, 'desc')
    .orderBy(sql`holds_place(registrations.status) and sessions.status <> 'closed'`, 'desc')
    .orderBy(sql`greatest(start_date - ${today}::date, ${today}::date - end_date, 0)`)
    .orderBy('startDate', 'desc')
    .execute();
  return new Map(rows.map(({ childId, sessionId }) => [childId, sessionId]));
}

/** Inserts and audits the records that are new, and resolves to their ids. */
async function insertFacts(
  context: ActorContext,
  table: 'doseRecords' | 'clinicVisits',
  records: (ClinicVisitInput | (DoseRecordInput & { childId?: string }))[],
  upload: Upload,
): Promise<Set<string>> {
  const { orgId, userId } = context.actor;
  const sessionIds = await loadCurrentSessionIds(
    context,
    records.flatMap(({ childId }) => childId ?? []),
  );
  const rows = records.flatMap(({ childId, ...record }) => {
    const sessionId = childId && sessionIds.get(childId);
    if (sessionId) return [{ ...record, childId, sessionId, orgId, byUserId: userId }];
    upload.refuseRecord(record.id, 'forbidden', 'This child is no longer registered at your camp.');
    return [];
  });
  if (rows.length === 0) return new Set();

  const insertedRows = await context.db
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'childId'])
    .execute();
  await auditRecordChanges(
    context,
    insertedRows.map(({ childId }) => childId),
  );
  return new Set(insertedRows.map(({ id }) => id));
}

export async function storeClinicVisits(
  context: ActorContext,
  visits: ClinicVisitInput[],
  upload: Upload,
): Promise<ClinicVisit[]> {
  await insertFacts(context, 'clinicVisits', visits, upload);
  return selectClinicVisits(context)
    .where('id', '=', matchAny(visits.map(({ id }) => id)))
    .where('orgId', '=', context.actor.orgId)
    .execute();
}

async function loadRecordedDoses(context: ActorContext, childIds: string[]) {
  const orders = await selectOrders(context).where('childId', '=', matchAny(childIds)).execute();
  const records = await selectDoseRecords(context).where('childId', '=', matchAny(childIds)).execute();
  return buildDoses(
    orders.map((order) => ({ ...order, dueInstants: [] })),
    records,
  );
}

type KeyedDoseRecord = DoseRecord & { doseKey?: string };

/** Resolves to every record of each dose that `records` touch. */
export async function storeDoseRecords(
  context: ActorContext,
  records: DoseRecordInput[],
  upload: Upload,
): Promise<KeyedDoseRecord[]> {
  const orders = await context.db
    .selectFrom('medicationOrders')
    .select(['id', 'childId'])
    .where('id', '=', matchAny(records.map(({ orderId }) => orderId)))
    .where('orgId', '=', context.actor.orgId)
    .execute();
  const childIdsByOrderId = new Map(orders.map(({ id, childId }) => [id, childId]));
  const childIds = [...childIdsByOrderId.values()];
  // Without the lock, two simultaneous uploads of one dose would each miss the other's record.
  await lockChildren(context, childIds);
  const childRecords = records.map((record) => ({ ...record, childId: childIdsByOrderId.get(record.orderId) }));
  const insertedIds = await insertFacts(context, 'doseRecords', childRecords, upload);

  const doses = await loadRecordedDoses(context, childIds);
  if (listDoseAlerts(doses).some((alert) => alert.records.some(({ id }) => insertedIds.has(id)))) {
    await notifyMedics(context, context.actor.orgId, {
      title: 'Medication alert',
      body: 'A dose needs checking now. Open Medical to see which.',
      screenPath: '/medical',
    });
  }
  const uploadedIds = new Set(records.map(({ id }) => id));
  return doses
    .filter((dose) => dose.records.some(({ id }) => uploadedIds.has(id)))
    .flatMap((dose) => dose.records.map((record) => ({ ...record, doseKey: dose.key })));
}

export function selectWinningDoseRecords(records: KeyedDoseRecord[]): DoseRecord[] {
  return uniqBy(sortBy(records, ['at', 'id']).reverse(), ({ doseKey }) => doseKey);
}
