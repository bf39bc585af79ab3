import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext } from '../platform/context';

interface PaymentInstructions {
  paymentInstructions: string;
}

export function getPaymentInstructions(context: ActorContext): Promise<PaymentInstructions> {
  return context.db
    .selectFrom('organisations')
    .select('paymentInstructions')
    .where('id', '=', context.actor.orgId)
    .executeTakeFirstOrThrow();
}

export function setPaymentInstructions(
  outerContext: ActorContext,
  input: PaymentInstructions,
): Promise<PaymentInstructions> {
  return runInTransaction(outerContext, async (context) => {
    await context.db.updateTable('organisations').set(input).where('id', '=', context.actor.orgId).execute();
    await recordAudit(context, { action: 'paymentInstructions.changed' });
    return input;
  });
}
