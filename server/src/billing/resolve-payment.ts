import type { Payment } from '@bunkbell/core/billing/payments';
import type { billingRoutes } from '@bunkbell/core/billing/routes';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { lockPayment } from './locks';
import { refreshPendingPayment } from './provider-sync';
import { loadPayment } from './read-payments';
import { COMPLETED_STATUSES, settlePayment } from './settle-payment';

export async function resolvePayment(
  outerContext: ActorContext,
  { id, outcome, resolutionNote }: HandlerInput<typeof billingRoutes.resolvePayment>,
): Promise<Payment> {
  // The provider's own answer, where it has one by now, takes precedence over the admin's.
  await refreshPendingPayment(outerContext, 'id', id);
  return runInTransaction(outerContext, async (context) => {
    const payment = await lockPayment(context, id);
    if (payment.status !== 'pending') {
      const hasFailed = payment.status === 'failed';
      if (hasFailed === (outcome === 'failed')) return payment;
      throw new RuleError(
        'payment_settled',
        `This ${payment.kind} has already ${hasFailed ? 'failed' : 'gone through'}.`,
      );
    }
    await context.db
      .updateTable('payments')
      .set({ resolvedById: context.actor.userId, resolutionNote })
      .where('id', '=', id)
      .execute();
    await recordAudit(context, { action: 'payment.resolved', subjectId: id, details: { outcome } });
    const status = outcome === 'failed' ? outcome : COMPLETED_STATUSES[payment.kind];
    await settlePayment(context, id, { status, reason: 'The camp checked with the provider, and no money moved.' });
    return loadPayment(context, id);
  });
}
