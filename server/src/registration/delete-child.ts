import { getDeletionRefusal, getErasureRefusal } from '@bunkbell/core/registration/deletion';
import type { Child } from '@bunkbell/core/registration/schemas';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { changeStatus } from './change-status';
import { getChild } from './read-children';
import { redactChildName } from './redact-name';

/** Holds back new payments, status changes and registrations, then reads the child as they left it. */
async function lockChild(context: Context, id: string): Promise<Child> {
  await context.db
    .selectFrom('registrations')
    .select('id')
    .where('childId', '=', id)
    .orderBy('id')
    .forUpdate()
    .execute();
  await context.db.selectFrom('children').select('id').where('id', '=', id).forUpdate().execute();
  return getChild(context, { id });
}

/** Everything about the child cascades from their row. Registrations stay, for the money records. */
async function deleteChildRecords(context: ActorContext, child: Child): Promise<void> {
  const undecidedIds = child.registrations
    .filter(({ status }) => status === 'submitted' || status === 'waitlisted')
    .map(({ id }) => id);
  await changeStatus(context, undecidedIds, 'cancel');
  await notifyGuardians(context, [{ childId: child.id }]);
  await context.db.updateTable('registrations').set({ consents: '[]' }).where('childId', '=', child.id).execute();
  await redactChildName(context, child);
  await context.db.deleteFrom('children').where('id', '=', child.id).execute();
}

export function deleteChild(outerContext: ActorContext, { id }: { id: string }) {
  return runInTransaction(outerContext, async (context) => {
    const child = await lockChild(context, id);
    if (child.parentId !== context.actor.userId) {
      throw new ForbiddenError('Only the guardian who added this child can delete them.');
    }
    const refusal = getDeletionRefusal(child.firstName, child.registrations);
    if (refusal) throw new RuleError('child_not_deletable', refusal);
    await deleteChildRecords(context, child);
    await recordAudit(context, { action: 'child.deleted', subjectId: id });
    return {};
  });
}

export function eraseChild(outerContext: ActorContext, { id }: { id: string }) {
  return runInTransaction(outerContext, async (context) => {
    const child = await lockChild(context, id);
    const refusal = getErasureRefusal(child.firstName, child.registrations);
    if (refusal) throw new RuleError('child_not_erasable', refusal);
    await deleteChildRecords(context, child);
    await recordAudit(context, { action: 'child.erased', subjectId: id });
    return {};
  });
}
