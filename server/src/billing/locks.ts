import type { Context } from '../platform/context';
import { RuleError } from '../platform/errors';

/** Every write to a registration's money takes this lock first, so its balance cannot change under the writer. */
export function lockRegistration(context: Context, id: string) {
  return context.db
    .selectFrom('registrations')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Locks the payment's registration, and reads the payment under that lock. */
export async function lockPayment(context: Context, id: string) {
  const paymentQuery = context.db.selectFrom('payments').selectAll().where('id', '=', id);
  const { registrationId } = await paymentQuery.executeTakeFirstOrThrow();
  await lockRegistration(context, registrationId);
  const payment = await paymentQuery.executeTakeFirstOrThrow();
  if (payment.registrationId !== registrationId) {
    throw new RuleError('concurrent_change', 'This payment has just moved to another session. Please try again.');
  }
  return payment;
}
