import type { BalanceFacts } from '@bunkbell/core/billing/balance-state';
import type { BalanceSummary } from '@bunkbell/core/billing/balances';
import { sql, type Expression } from 'kysely';
import { getToday, type ActorContext, type Context } from '../platform/context';
import { BALANCE_COLUMNS, buildHasPendingPaymentSql } from './balance-columns';

type LineTotals = Pick<BalanceSummary, 'chargedMinor' | 'paidMinor' | 'balanceMinor' | 'overdueMinor' | 'dueDate'>;

/** Payments clear the earliest charges first, so this is the first date whose later charges do not cover the balance. */
const EARLIEST_UNPAID_DUE_DATE = sql`(
  select min(due_date) from (
    select due_date, sum(sum(amount_minor)) over (order by due_date desc) - sum(amount_minor) as later_minor
    from line_items where registration_id = registrations.id and kind in ('fee', 'extra') group by due_date
  ) as instalments where later_minor < balance_minor
)`;

/** Registrations, each joined to the `totals` of its lines as of `today`. */
export function joinLineTotals(context: Context, today: string | Expression<string>) {
  const totals = sql<LineTotals>`(
    select balance_minor, paid_minor, balance_minor + paid_minor as charged_minor,
      greatest(0, balance_minor - upcoming_minor) as overdue_minor, ${EARLIEST_UNPAID_DUE_DATE} as due_date
    from (
      select coalesce(sum(amount_minor), 0)::bigint as balance_minor,
        coalesce(-sum(amount_minor) filter (where kind in ('payment', 'refund')), 0)::bigint as paid_minor,
        coalesce(sum(amount_minor) filter (where kind in ('fee', 'extra') and (due_date < ${today}) is not true), 0)
          ::bigint as upcoming_minor
      from line_items where registration_id = registrations.id
    ) as sums
  )`;
  return context.db.selectFrom('registrations').innerJoinLateral(totals.as('totals'), (join) => join.onTrue());
}

export function selectBalanceSummaries(context: Context, today: string | Expression<string>) {
  // Subqueries in place of joins, so that a list computes them only for the rows of its page.
  return joinLineTotals(context, today)
    .selectAll('totals')
    .select([
      'registrations.id as registrationId',
      'registrations.status',
      'registrations.sessionId',
      sql<string>`(select name from sessions where id = registrations.session_id)`.as('sessionName'),
      sql<BalanceSummary['child']>`(
        select json_build_object('id', id, 'firstName', first_name, 'lastName', last_name, 'photoId', photo_id)
        from children where id = registrations.child_id
      )`.as('child'),
      sql<string | null>`(
        select name from users
        where id = coalesce((select parent_id from children where id = registrations.child_id), former_parent_id)
      )`.as('parentName'),
      sql<string | null>`(select max(sent_on) from payment_reminders where registration_id = registrations.id)`.as(
        'remindedOn',
      ),
      buildHasPendingPaymentSql('registrations.id').as('hasPendingPayment'),
    ]);
}

export function loadBalanceSummary(context: ActorContext, registrationId: string): Promise<BalanceSummary> {
  return selectBalanceSummaries(context, getToday(context))
    .where('registrations.id', '=', registrationId)
    .executeTakeFirstOrThrow();
}

/** The part of a summary that a payment's checks need, from a much cheaper query. */
export function loadBalanceFacts(context: Context, registrationId: string): Promise<BalanceFacts> {
  return context.db
    .selectFrom('registrations')
    .select(['status', ...BALANCE_COLUMNS])
    .where('id', '=', registrationId)
    .executeTakeFirstOrThrow();
}

export function selectLineItems(context: Context) {
  return context.db
    .selectFrom('lineItems')
    .leftJoin('users', 'users.id', 'lineItems.authorId')
    .leftJoin('payments', 'payments.id', 'lineItems.paymentId')
    .selectAll('lineItems')
    .select(['users.name as authorName', 'payments.receiptNumber'])
    .orderBy('lineItems.sequenceNumber');
}
