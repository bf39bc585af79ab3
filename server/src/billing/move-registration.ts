import { getMoveRefusal } from '@bunkbell/core/billing/payment-rules';
import type { billingRoutes } from '@bunkbell/core/billing/routes';
import type { ConsentRecord, Registration } from '@bunkbell/core/registration/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { changeStatus } from '../registration/change-status';
import { createRegistrations } from '../registration/create-registrations';
import { getRegistration, selectRegistrations } from '../registration/read-registrations';
import { getSession } from '../sessions/read-sessions';
import { loadBalanceSummary } from './balance-queries';
import { priceRegistration } from './charges';
import { assertNoPendingPayment } from './guards';
import { lockRegistration } from './locks';

interface TransferEnd {
  registrationId: string;
  sessionName: string;
}

async function getTargetRefusal(context: ActorContext, childId: string, session: Session): Promise<string | undefined> {
  const liveRegistration = await selectRegistrations(context)
    .where('childId', '=', childId)
    .where('sessionId', '=', session.id)
    .where('status', '<>', 'cancelled')
    .executeTakeFirst();
  return liveRegistration ? `This child is already registered for ${session.name}.` : getMoveRefusal(session);
}

/** Posts a pair of transfer lines for what is left of each payment, and hands the payments over for later refunds. */
async function transferPayments(context: ActorContext, source: TransferEnd, target: TransferEnd): Promise<void> {
  const { rows: payments } = await sql<{ id: string; netMinor: number }>`
    update payments set registration_id = ${target.registrationId}
    where registration_id = ${source.registrationId} and status = 'captured'
    returning id, amount_minor - (
      select coalesce(sum(amount_minor), 0) from payments as refunds
      where refunded_payment_id = payments.id and status = 'refunded'
    ) as net_minor`.execute(context.db);
  const { orgId, userId: authorId } = context.actor;
  for (const { id: paymentId, netMinor } of payments) {
    const line = { orgId, authorId, paymentId, purpose: 'transfer', createdAt: getNow(context) } as const;
    await context.db
      .insertInto('lineItems')
      .values([
        {
          ...line,
          registrationId: source.registrationId,
          kind: 'refund',
          label: `Moved to ${target.sessionName}`,
          amountMinor: netMinor,
        },
        {
          ...line,
          registrationId: target.registrationId,
          kind: 'payment',
          label: `Moved from ${source.sessionName}`,
          amountMinor: -netMinor,
        },
      ])
      .execute();
  }
}

/** The provider may yet complete a payment or refund that an admin resolved as failed. */
async function transferResolvedFailures(context: ActorContext, sourceId: string, targetId: string): Promise<void> {
  await context.db
    .updateTable('payments')
    .set({ registrationId: targetId })
    .where('registrationId', '=', sourceId)
    .where('status', '=', 'failed')
    .where('resolvedById', 'is not', null)
    .execute();
}

export function moveRegistration(
  outerContext: ActorContext,
  { id = randomUUID(), registrationId, sessionId, extraIds }: HandlerInput<typeof billingRoutes.moveRegistration>,
): Promise<Registration> {
  return runInTransaction(outerContext, async (context) => {
    const { orgId, consents } = await lockRegistration(context, registrationId);
    const existingRegistration = await selectRegistrations(context)
      .where('id', '=', id)
      .where('orgId', '=', orgId)
      .executeTakeFirst();
    if (existingRegistration) return existingRegistration;

    const source = await loadBalanceSummary(context, registrationId);
    if (!source.child || source.status === 'cancelled') {
      throw new RuleError('registration_ended', 'This registration has ended, so it can’t be moved.');
    }
    assertNoPendingPayment(source);
    const session = await getSession(context, { id: sessionId });
    const refusal = await getTargetRefusal(context, source.child.id, session);
    if (refusal) throw new RuleError('move_refused', refusal, { sessionId: refusal });

    await changeStatus(context, [registrationId], 'cancel', {
      note: `The place has moved to ${session.name}, with anything already paid.`,
    });
    await createRegistrations(context, session, [
      {
        id,
        child: source.child,
        authorId: context.actor.userId,
        status: source.status === 'accepted' ? 'accepted' : 'submitted',
        consents: consents as ConsentRecord[],
        pricing: priceRegistration(session, extraIds),
      },
    ]);
    await transferPayments(context, source, { registrationId: id, sessionName: session.name });
    await transferResolvedFailures(context, registrationId, id);
    await recordAudit(context, { action: 'registration.moved', subjectId: registrationId, details: { sessionId } });
    return getRegistration(context, { id });
  });
}
