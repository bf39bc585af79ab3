import type { Page } from '@bunkbell/core/common/paging';
import type { SessionPageInput } from '@bunkbell/core/sync/list-routes';
import type { SelectQueryBuilder } from 'kysely';
import { selectSessionBands } from '../bands/sync';
import { auditEntriesDownload } from '../medical/audit-downloads';
import { selectSessionOrders } from '../medical/read-doses';
import { selectClinicVisits, selectDoseRecords } from '../medical/read-facts';
import type { ActorContext } from '../platform/context';
import { fetchPage } from '../platform/database/queries';
import { selectSessionOutings, selectSessionShifts } from '../schedule/read-schedule';
import { getReadableSession } from '../sessions/visibility';

type SelectRecords<Tables, From extends keyof Tables, Row> = (
  context: ActorContext,
  sessionId: string,
) => SelectQueryBuilder<Tables, From, Row>;

/** With `medicalKind`, each page that holds any record is audited as a download of that kind. */
function createListHandler<Tables, From extends keyof Tables, Row>(
  selectRecords: SelectRecords<Tables, From, Row>,
  medicalKind?: string,
) {
  return async function listRecords(
    context: ActorContext,
    { sessionId, ...pageInput }: SessionPageInput,
  ): Promise<Page<Row>> {
    await getReadableSession(context, sessionId);
    const page = await fetchPage(selectRecords(context, sessionId), pageInput);
    if (medicalKind) await auditEntriesDownload(context, sessionId, { kind: medicalKind, count: page.items.length });
    return page;
  };
}

export const recordListHandlers = {
  listRollCalls: createListHandler(({ db }, sessionId) =>
    db.selectFrom('rollCalls').selectAll().where('sessionId', '=', sessionId).orderBy('startedAt').orderBy('id'),
  ),
  listRollMarks: createListHandler(({ db }, sessionId) =>
    db.selectFrom('rollMarks').selectAll().where('sessionId', '=', sessionId).orderBy('at').orderBy('id'),
  ),
  listDoseRecords: createListHandler(
    (context, sessionId) => selectDoseRecords(context).where('sessionId', '=', sessionId).orderBy('at').orderBy('id'),
    'doseRecords',
  ),
  listClinicVisits: createListHandler(
    (context, sessionId) => selectClinicVisits(context).where('sessionId', '=', sessionId).orderBy('at').orderBy('id'),
    'clinicVisits',
  ),
  listMedicationOrders: createListHandler(selectSessionOrders, 'medicationOrders'),
  listBands: createListHandler(selectSessionBands),
  listOutings: createListHandler(selectSessionOutings),
  listRosterShifts: createListHandler(selectSessionShifts),
};
