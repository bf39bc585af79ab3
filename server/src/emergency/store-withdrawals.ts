import type { MarkWithdrawal, MarkWithdrawalInput } from '@bunkbell/core/emergency/actions';
import { findBoardEmergency } from '@bunkbell/core/emergency/emergency';
import { recordAudit } from '../platform/audit';
import type { ActorContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { announceLateWithdrawal } from './announce';
import { lockSessionEmergencies } from './locks';
import { findSessionIds, selectEmergencies, selectMarkWithdrawals } from './read-emergencies';

/** A mark that is not stored yet passes: it follows in the same outbox, and only its author knows its id. */
async function assertMayWithdraw({ db, actor }: ActorContext, sessionId: string, record: MarkWithdrawalInput) {
  await db
    .selectFrom('registrations')
    .select('id')
    .where('childId', '=', record.childId)
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ForbiddenError('This child is no longer in the session.'));
  const marks = await db.selectFrom('rollMarks').selectAll().where('id', 'in', record.markIds).execute();
  if (marks.some(({ childId, state }) => childId !== record.childId || state !== 'safe')) throw new ForbiddenError();
  if (!actor.roles.includes('coordinator') && marks.some(({ byUserId }) => byUserId !== actor.userId)) {
    throw new ForbiddenError('Only the person who made a safe mark, or a coordinator, can take it back.');
  }
}

async function storeWithdrawal(context: ActorContext, sessionId: string, record: MarkWithdrawalInput): Promise<void> {
  await assertMayWithdraw(context, sessionId, record);
  const emergencies = await selectEmergencies(context).where('sessionId', '=', sessionId).execute();
  const emergency = findBoardEmergency(emergencies, record.rollCallId);
  if (!emergency) return;
  const { userId } = context.actor;
  const wasKnownAtEnd = emergency.endedBy === userId && record.at <= (emergency.endedAt ?? '');
  const isLate = emergency.status === 'ended' && !wasKnownAtEnd;
  const insertedRow = await context.db
    .insertInto('markWithdrawals')
    .values({ ...record, sessionId, isLate, byUserId: userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) return;
  await recordAudit(context, {
    action: 'emergency.markWithdrawn',
    subjectId: emergency.id,
    details: { childId: record.childId, markIds: record.markIds, isLate },
  });
  if (isLate) await announceLateWithdrawal(context, emergency);
}

export async function storeWithdrawals(
  context: ActorContext,
  records: MarkWithdrawalInput[],
): Promise<MarkWithdrawal[]> {
  const sessionIdsByRollCallId = await findSessionIds(
    context,
    records.map(({ rollCallId }) => rollCallId),
  );
  // With the lock, a withdrawal either blocks a concurrent end or is seen to be late.
  await lockSessionEmergencies(context, [...sessionIdsByRollCallId.values()]);
  for (const record of records) {
    const sessionId = sessionIdsByRollCallId.get(record.rollCallId);
    if (sessionId) await storeWithdrawal(context, sessionId, record);
  }
  const recordIds = records.map(({ id }) => id);
  return selectMarkWithdrawals(context)
    .where('id', 'in', recordIds)
    .where('byUserId', '=', context.actor.userId)
    .execute();
}
