import { addCalendarDays, countDaysBetween } from '@bunkbell/core/common/dates';
import type { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { DEFAULT_CONSENTS, sessionFormSchema, type Session } from '@bunkbell/core/sessions/schemas';
import type { SessionStatus } from '@bunkbell/core/sessions/status';
import { randomUUID } from 'node:crypto';
import { assertNoActiveEmergency } from '../emergency/guards';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { getSession, selectSessions } from './read-sessions';

const STATUS_AUDIT_VERBS = { draft: 'returnedToDraft', open: 'opened', running: 'started', closed: 'closed' };

/** The settings of session `sourceId` that its form does not show, with the due date shifted to `startDate`. */
async function getCopiedSettings(context: Context, sourceId: string, startDate: string) {
  const source = await getSession(context, { id: sourceId });
  return {
    feeMinor: source.feeMinor,
    depositMinor: source.depositMinor,
    siblingDiscountPercent: source.siblingDiscountPercent,
    extras: JSON.stringify(source.extras),
    rollCallTimes: source.rollCallTimes,
    dueDate: source.dueDate && addCalendarDays(source.dueDate, countDaysBetween(source.startDate, startDate)),
  };
}

function lockSession(context: ActorContext, id: string): Promise<Session> {
  return selectSessions(context)
    .where('id', '=', id)
    .where('orgId', '=', context.actor.orgId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export function createSession(
  outerContext: ActorContext,
  {
    id = randomUUID(),
    copyFromId,
    consents = DEFAULT_CONSENTS,
    ...fields
  }: HandlerInput<typeof sessionsRoutes.createSession>,
): Promise<Session> {
  return runInTransaction(outerContext, async (context) => {
    const copiedSettings = copyFromId ? await getCopiedSettings(context, copyFromId, fields.startDate) : {};
    const insertedRow = await context.db
      .insertInto('sessions')
      .values({ ...fields, ...copiedSettings, id, orgId: context.actor.orgId, consents: JSON.stringify(consents) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedRow) await recordAudit(context, { action: 'session.created', subjectId: id });
    return lockSession(context, id);
  });
}

async function assertStatusAllowed(context: Context, session: Session, status: SessionStatus): Promise<void> {
  if (status === 'draft' && session.placesTaken + session.waitlistCount > 0) {
    throw new RuleError(
      'session_has_registrations',
      'Families have registered, so this session can’t go back to draft.',
    );
  }
  if (status !== 'closed') return;
  await assertNoActiveEmergency(context, [session.id], 'End the emergency before closing the session.');
  const { checkedInCount } = await context.db
    .selectFrom('registrations')
    .select((builder) => builder.fn.countAll<number>().as('checkedInCount'))
    .where('sessionId', '=', session.id)
    .where('status', '=', 'checkedIn')
    .executeTakeFirstOrThrow();
  if (checkedInCount > 0) {
    const subject = checkedInCount === 1 ? '1 child is' : `${checkedInCount} children are`;
    throw new RuleError(
      'children_checked_in',
      `${subject} still checked in. Check everyone out before closing the session.`,
    );
  }
}

export function updateSession(
  outerContext: ActorContext,
  { id, ...changes }: HandlerInput<typeof sessionsRoutes.updateSession>,
): Promise<Session> {
  return runInTransaction(outerContext, async (context) => {
    const session = await lockSession(context, id);
    const fields = sessionFormSchema.parse({ ...session, ...changes });
    if (fields.capacity < session.placesTaken) {
      const message = `Capacity can’t be lower than the places already taken (${session.placesTaken}).`;
      throw new RuleError('capacity_below_places_taken', message, { capacity: message });
    }
    if (changes.status) await assertStatusAllowed(context, session, changes.status);

    await context.db
      .updateTable('sessions')
      .set({ ...fields, consents: JSON.stringify(fields.consents) })
      .where('id', '=', id)
      .execute();
    const { status = session.status } = changes;
    const verb = status === session.status ? 'updated' : STATUS_AUDIT_VERBS[status];
    await recordAudit(context, { action: `session.${verb}`, subjectId: id });
    return getSession(context, { id });
  });
}

export function deleteSession(outerContext: ActorContext, { id }: { id: string }) {
  return runInTransaction(outerContext, async (context) => {
    const session = await lockSession(context, id);
    if (session.status !== 'draft') throw new RuleError('session_not_draft', 'Only a draft session can be deleted.');
    await assertNoActiveEmergency(context, [id], 'End the emergency before deleting the session.');
    await context.db.deleteFrom('sessions').where('id', '=', id).execute();
    await recordAudit(context, { action: 'session.deleted', subjectId: id });
    return {};
  });
}
