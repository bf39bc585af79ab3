import type { BalanceFilter, MoneyOverview, MoneyTotals } from '@bunkbell/core/billing/balances';
import type { billingRoutes } from '@bunkbell/core/billing/routes';
import { sumBy } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { HandlerInput } from '../platform/area';
import { getToday, type ActorContext } from '../platform/context';
import { fetchPage, matchesSearch } from '../platform/database/queries';
import { joinLineTotals, selectBalanceSummaries } from './balance-queries';

const CHART_WEEK_COUNT = 12;

const FILTER_CONDITIONS: Record<BalanceFilter, RawBuilder<SqlBool>> = {
  owing: sql`balance_minor > 0`,
  overdue: sql`overdue_minor > 0`,
  credit: sql`balance_minor < 0`,
  all: sql`true`,
};

function listSessionTotals(context: ActorContext): Promise<MoneyOverview['sessions']> {
  const { orgId } = context.actor;
  const balances = joinLineTotals(context, getToday(context))
    .selectAll('totals')
    .select('sessionId')
    .where('orgId', '=', orgId);
  const sumColumn = (expression: RawBuilder<unknown>) => sql<number>`coalesce(sum(${expression}), 0)`;
  return context.db
    .selectFrom('sessions')
    .leftJoin(balances.as('balances'), 'balances.sessionId', 'sessions.id')
    .select([
      'sessions.id as sessionId',
      'sessions.name as sessionName',
      'sessions.feeMinor',
      sumColumn(sql`charged_minor`).as('chargedMinor'),
      sumColumn(sql`paid_minor`).as('collectedMinor'),
      sumColumn(sql`greatest(0, balance_minor)`).as('owedMinor'),
      sumColumn(sql`overdue_minor`).as('overdueMinor'),
      sumColumn(sql`greatest(0, -balance_minor)`).as('creditMinor'),
    ])
    .where('sessions.orgId', '=', orgId)
    .groupBy('sessions.id')
    .orderBy(sql`sessions.status = 'closed'`)
    .orderBy('sessions.startDate')
    .execute();
}

async function listWeeklyCollections(context: ActorContext): Promise<MoneyOverview['weeks']> {
  const { orgId, timezone } = context.actor;
  const { rows } = await sql<MoneyOverview['weeks'][number]>`
    select start_date, coalesce(collected_minor, 0) as collected_minor
    from (
      select date_trunc('week', ${getToday(context)}::timestamp)::date - 7 * generate_series(0, ${CHART_WEEK_COUNT - 1}::integer) as start_date
    ) as weeks
    left join (
      select date_trunc('week', created_at at time zone ${timezone})::date as start_date, -sum(amount_minor) as collected_minor
      from line_items where org_id = ${orgId} and kind in ('payment', 'refund') group by 1
    ) as collections using (start_date)
    order by start_date`.execute(context.db);
  return rows;
}

export async function getMoneyOverview(context: ActorContext): Promise<MoneyOverview> {
  const [sessions, weeks] = await Promise.all([listSessionTotals(context), listWeeklyCollections(context)]);
  const sumSessions = (key: keyof MoneyTotals) => sumBy(sessions, (session) => session[key]);
  const totals = {
    chargedMinor: sumSessions('chargedMinor'),
    collectedMinor: sumSessions('collectedMinor'),
    owedMinor: sumSessions('owedMinor'),
    overdueMinor: sumSessions('overdueMinor'),
    creditMinor: sumSessions('creditMinor'),
  };
  return { totals, sessions, weeks };
}

export function listBalances(
  context: ActorContext,
  { filter, sessionId, search, ...page }: HandlerInput<typeof billingRoutes.listBalances>,
) {
  const { orgId } = context.actor;
  let query = selectBalanceSummaries(context, getToday(context))
    .where('orgId', '=', orgId)
    .where(FILTER_CONDITIONS[filter]);
  if (sessionId) query = query.where('sessionId', '=', sessionId);
  if (search) {
    const matchingChildIds = context.db
      .selectFrom('children')
      .innerJoin('users', 'users.id', 'children.parentId')
      .select('children.id')
      .where('children.orgId', '=', orgId)
      .where(matchesSearch(search, ['children.searchName', 'users.searchName']));
    query = query.where('childId', 'in', matchingChildIds);
  }
  return fetchPage(
    query
      .orderBy('overdueMinor', 'desc')
      .orderBy(sql`abs(balance_minor)`, 'desc')
      .orderBy('registrations.id'),
    page,
  );
}
