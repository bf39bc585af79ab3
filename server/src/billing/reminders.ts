import type { BalanceSummary } from '@bunkbell/core/billing/balances';
import { formatMoney } from '@bunkbell/core/billing/money';
import { formatCalendarDate } from '@bunkbell/core/common/date-format';
import { chunk, compact } from 'es-toolkit';
import { sql, type NotNull, type SqlBool } from 'kysely';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext, type Context } from '../platform/context';
import type { MailContent } from '../platform/mail/render-mail';
import { notifyGuardians } from '../platform/recipients';
import { buildHasPendingPaymentSql } from './balance-columns';
import { selectBalanceSummaries } from './balance-queries';

const DAYS_BEFORE_DUE = 7;
/** Bounds the sweep, and lets a reminder that was held back by a pending payment or an outage follow later. */
const MAX_DAYS_AFTER_DUE = 30;
const DAYS_AFTER_CHARGE = 3;
const BATCH_SIZE = 1000;

type OwingBalance = BalanceSummary & {
  child: NonNullable<BalanceSummary['child']>;
  today: string;
  currency: string;
  paymentInstructions: string;
};

function buildTodaySql(context: Context) {
  return sql<string>`(select (${getNow(context)}::timestamptz at time zone timezone)::date from organisations where id = registrations.org_id)`;
}

function selectOwingBalances(context: Context) {
  const today = buildTodaySql(context);
  return selectBalanceSummaries(context, today)
    .innerJoin('organisations', 'organisations.id', 'registrations.orgId')
    .select(['currency', 'paymentInstructions', today.as('today')])
    .where('balanceMinor', '>', 0)
    .where('childId', 'is not', null)
    .where(sql<SqlBool>`not ${buildHasPendingPaymentSql('registrations.id')}`)
    .orderBy('registrations.id')
    .$narrowType<{ child: NotNull }>();
}

function composeReminder(balance: OwingBalance): MailContent {
  const { child, sessionName, overdueMinor, dueDate, currency } = balance;
  const amount = formatMoney(overdueMinor || balance.balanceMinor, currency);
  const state = overdueMinor > 0 ? 'overdue' : 'left to pay';
  return {
    subject: `Reminder: ${amount} is ${state} for ${sessionName}`,
    paragraphs: compact([
      `${amount} is ${state} for ${child.firstName}’s place at ${sessionName}.`,
      balance.paymentInstructions,
    ]),
    rows: compact([
      { label: 'Balance', value: formatMoney(balance.balanceMinor, currency) },
      dueDate && { label: overdueMinor > 0 ? 'Was due' : 'Due by', value: formatCalendarDate(dueDate) },
    ]),
    action: { label: 'See the balance', screenPath: `/balance/${balance.registrationId}` },
    footnote: 'If you have just paid, thank you, and please ignore this.',
  };
}

/** Mails each balance whose reminder row is new. The table's unique keys are what prevents a second mail. */
function queueReminders(
  outerContext: Context,
  balances: OwingBalance[],
  trigger: 'manual' | 'scheduled',
): Promise<number> {
  return runInTransaction(outerContext, async (context) => {
    if (balances.length === 0) return 0;
    const reminders = balances.map(({ registrationId, today: sentOn, dueDate, overdueMinor }) => {
      if (trigger === 'manual') return { registrationId, sentOn, kind: trigger };
      return {
        registrationId,
        sentOn,
        dueDate,
        kind: overdueMinor > 0 ? ('afterDue' as const) : ('beforeDue' as const),
      };
    });
    const insertedRows = await context.db
      .insertInto('paymentReminders')
      .values(reminders)
      .onConflict((conflict) => conflict.doNothing())
      .returning('registrationId')
      .execute();
    const insertedIds = new Set(insertedRows.map((row) => row.registrationId));
    const mails = balances
      .filter((balance) => insertedIds.has(balance.registrationId))
      .map((balance) => ({ childId: balance.child.id, content: composeReminder(balance) }));
    await notifyGuardians(context, mails);
    return mails.length;
  });
}

export function sendReminders(outerContext: ActorContext, { registrationIds }: { registrationIds: string[] }) {
  return runInTransaction(outerContext, async (context) => {
    const balances = await selectOwingBalances(context).where('registrations.id', 'in', registrationIds).execute();
    const sentCount = await queueReminders(context, balances, 'manual');
    if (sentCount > 0) await recordAudit(context, { action: 'paymentReminders.sent', details: { sentCount } });
    return { sentCount };
  });
}

export async function sendScheduledReminders(context: Context): Promise<void> {
  const now = sql`${getNow(context)}::timestamptz`;
  const balances = await selectOwingBalances(context)
    .where('registrations.status', '<>', 'submitted')
    .where(
      sql<SqlBool>`exists (
      select from line_items where registration_id = registrations.id
        and due_date between ${now}::date - ${MAX_DAYS_AFTER_DUE}::integer and ${now}::date + ${DAYS_BEFORE_DUE + 1}::integer
        and created_at < ${now} - make_interval(days => ${DAYS_AFTER_CHARGE})
    )`,
    )
    .where(sql<SqlBool>`totals.due_date - ${buildTodaySql(context)} <= ${DAYS_BEFORE_DUE}`)
    .where(
      sql<SqlBool>`not exists (
      select from payment_reminders where registration_id = registrations.id
        and due_date = totals.due_date and (kind = 'afterDue') = (overdue_minor > 0)
    )`,
    )
    .execute();
  for (const batch of chunk(balances, BATCH_SIZE)) await queueReminders(context, batch, 'scheduled');
}
