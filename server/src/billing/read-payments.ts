import type { Payment } from '@bunkbell/core/billing/payments';
import type { PageInput } from '@bunkbell/core/common/paging';
import { sql } from 'kysely';
import type { ActorContext, Context } from '../platform/context';
import { fetchPage } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';

function selectPaymentDetails(context: Context) {
  const providerCanRefund = typeof context.gateways.payments?.refund === 'function';
  return (
    context.db
      .selectFrom('payments')
      // A receipt names the session that it was issued for, also after the payment has moved to another.
      .leftJoin('lineItems', (join) =>
        join.onRef('lineItems.paymentId', '=', 'payments.id').on('lineItems.purpose', 'is', null),
      )
      .innerJoin('registrations', (join) =>
        join.on('registrations.id', '=', sql`coalesce(line_items.registration_id, payments.registration_id)`),
      )
      .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
      .innerJoin('organisations', 'organisations.id', 'payments.orgId')
      .leftJoin('children', 'children.id', 'registrations.childId')
      .leftJoin('users', 'users.id', 'payments.authorId')
      .selectAll('payments')
      .select([
        'registrations.childId',
        'registrations.formerParentId',
        'organisations.currency',
        'organisations.timezone',
        'sessions.name as sessionName',
        'users.name as authorName',
        sql<string | null>`children.first_name || ' ' || children.last_name`.as('childName'),
        sql<boolean>`${providerCanRefund} and payments.provider_ref is not null`.as('canRefundThroughProvider'),
        sql<number>`(
        select coalesce(sum(amount_minor), 0) from payments as refunds
        where refunded_payment_id = payments.id and status <> 'failed'
      )`.as('refundedMinor'),
      ])
  );
}

export function loadPayment(context: Context, id: string) {
  return selectPaymentDetails(context).where('payments.id', '=', id).executeTakeFirstOrThrow();
}

export type PaymentRecord = Awaited<ReturnType<typeof loadPayment>>;

/** Whether the caller has already created the payment `id`. Throws if the id is someone else's. */
export async function isRepeatedPayment(context: ActorContext, id: string, kind: Payment['kind']): Promise<boolean> {
  const payment = await context.db
    .selectFrom('payments')
    .select(['authorId', 'kind'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (payment && (payment.authorId !== context.actor.userId || payment.kind !== kind)) throw new ForbiddenError();
  return payment !== undefined;
}

export function listPendingPayments(context: ActorContext, page: PageInput) {
  const query = selectPaymentDetails(context)
    .where('payments.orgId', '=', context.actor.orgId)
    .where('payments.status', '=', 'pending');
  return fetchPage(query.orderBy('payments.createdAt').orderBy('payments.id'), page);
}
