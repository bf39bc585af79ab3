import { runInTransaction, type ActorContext } from '../platform/context';
import { auditRecordChanges } from './audit-changes';

/** Runs `writeRows`, and audits each child whose row it changed. */
function runAuditedWrite(
  outerContext: ActorContext,
  writeRows: (db: ActorContext['db']) => Promise<{ childId: string | null }[]>,
) {
  return runInTransaction(outerContext, async (context) => {
    const childIds = new Set((await writeRows(context.db)).flatMap(({ childId }) => childId ?? []));
    await auditRecordChanges(context, [...childIds]);
    return {};
  });
}

export function markChangeSeen(context: ActorContext, { id }: { id: string }) {
  return runAuditedWrite(context, (db) =>
    db
      .updateTable('medicalChanges')
      .set({ isUnseen: false })
      .where('id', '=', id)
      .where('isUnseen', '=', true)
      .returning('childId')
      .execute(),
  );
}

export function reviewDoseRecords(context: ActorContext, { recordIds }: { recordIds: string[] }) {
  return runAuditedWrite(context, (db) =>
    db
      .insertInto('doseReviews')
      .columns(['recordId', 'childId'])
      .expression(db.selectFrom('doseRecords').select(['id', 'childId']).where('id', 'in', recordIds).orderBy('id'))
      .onConflict((conflict) => conflict.doNothing())
      .returning('childId')
      .execute(),
  );
}

export function setMustSeeMedic(context: ActorContext, { id, mustSeeMedic }: { id: string; mustSeeMedic: boolean }) {
  return runAuditedWrite(context, (db) =>
    db
      .updateTable('registrations')
      .set({ mustSeeMedic })
      .where('id', '=', id)
      .where('mustSeeMedic', '<>', mustSeeMedic)
      .returning('childId')
      .execute(),
  );
}
