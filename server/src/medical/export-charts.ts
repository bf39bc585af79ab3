import { formatCalendarDate, formatDateRange } from '@bunkbell/core/common/date-format';
import { buildDoses } from '@bunkbell/core/medical/doses';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Content } from 'pdfmake/interfaces';
import { recordAudit } from '../platform/audit';
import { getNow, getToday, type ActorContext } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { renderPdf } from '../platform/pdf/render-pdf';
import { getSession } from '../sessions/read-sessions';
import { createChartContent } from './chart-content';
import { loadScheduledOrders, selectOrders } from './read-doses';
import { selectClinicVisits, selectDoseRecords } from './read-facts';
import { selectProfiles } from './read-profile';
import { selectSessionProfiles } from './read-roster';

/** Keeps rendering well within the app's request timeout. */
const CHARTS_PER_BATCH = 20;

/** Maps order ids to their due instants. A child who has not arrived has missed nothing, so only later ones count. */
async function loadDueInstants(context: ActorContext, childIds: string[], sessionIds: string[]) {
  const { timezone } = context.actor;
  const [now, today] = [getNow(context), getToday(context)];
  const stays = await context.db
    .selectFrom('registrations')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .select([
      'sessionId',
      'startDate',
      'endDate',
      'registrations.status',
      sql<string[]>`array_agg(child_id)`.as('childIds'),
    ])
    .where('childId', '=', matchAny(childIds))
    .where('sessionId', '=', matchAny(sessionIds))
    .where(sql<boolean>`holds_place(registrations.status)`)
    .groupBy(['sessionId', 'startDate', 'endDate', 'registrations.status'])
    .execute();
  const instantsByOrderId = new Map<string, string[]>();
  for (const { status, ...stay } of stays) {
    const endDate = status === 'checkedIn' && today > stay.endDate ? today : stay.endDate;
    const hasArrived = status === 'checkedIn' || status === 'checkedOut';
    for (const { id, dueInstants } of await loadScheduledOrders(context, { ...stay, endDate, timezone })) {
      const instants = dueInstants.filter((dueAt) => hasArrived || dueAt > now);
      instantsByOrderId.set(id, [...(instantsByOrderId.get(id) ?? []), ...instants]);
    }
  }
  return instantsByOrderId;
}

/** The charts of `childIds` for `sessionIds`, by name, with the orders that end on or after `sinceDate`. */
async function loadCharts(context: ActorContext, childIds: string[], sessionIds: string[], sinceDate = '1900-01-01') {
  const [anyChild, anySession] = [matchAny(childIds), matchAny(sessionIds)];
  const [profiles, orders, records, visits, dueInstants] = await Promise.all([
    selectProfiles(context)
      .select(['firstName', 'lastName', 'dob'])
      .where('children.id', '=', anyChild)
      .orderBy('searchName')
      .execute(),
    selectOrders(context)
      .where('childId', '=', anyChild)
      .where('endDate', '>=', sinceDate)
      .orderBy('createdAt')
      .execute(),
    selectDoseRecords(context).where('childId', '=', anyChild).where('sessionId', '=', anySession).execute(),
    selectClinicVisits(context).where('childId', '=', anyChild).where('sessionId', '=', anySession).execute(),
    loadDueInstants(context, childIds, sessionIds),
  ]);
  const doses = buildDoses(
    orders.map((order) => ({ ...order, dueInstants: dueInstants.get(order.id) ?? [] })),
    records,
  );
  const ordersByChildId = groupBy(orders, ({ childId }) => childId);
  const dosesByChildId = groupBy(doses, ({ order }) => order.childId);
  const visitsByChildId = groupBy(visits, ({ childId }) => childId);
  return profiles.map((profile) => ({
    profile,
    name: getFullName(profile),
    birthText: `Born ${formatCalendarDate(profile.dob)}`,
    orders: ordersByChildId[profile.childId] ?? [],
    doses: dosesByChildId[profile.childId] ?? [],
    visits: visitsByChildId[profile.childId] ?? [],
  }));
}

export async function exportChildChart(context: ActorContext, { id }: { id: string }) {
  const registrations = await context.db
    .selectFrom('registrations')
    .select('sessionId')
    .where('childId', '=', id)
    .execute();
  const [chart] = await loadCharts(
    context,
    [id],
    registrations.map(({ sessionId }) => sessionId),
  );
  if (!chart) throw new ForbiddenError();
  await recordAudit(context, { action: 'medicalRecord.exported', subjectId: id });
  return renderPdf(context, {
    fileName: `${chart.name} medical chart.pdf`,
    title: chart.name,
    subtitle: `${chart.birthText} · Medication chart and clinic visits · Confidential`,
    content: createChartContent(context, chart),
  });
}

async function loadChartBatches(context: ActorContext, { id, startDate, endDate }: Session) {
  const children = await selectSessionProfiles(context, id)
    .select(['firstName', 'lastName'])
    .where(
      sql<boolean>`(
        exists (select from clinic_visits where child_id = children.id and session_id = ${id})
        or exists (
          select from medication_orders
          where child_id = children.id and end_date >= ${startDate} and start_date <= ${endDate}
        )
      )`,
    )
    .orderBy('searchName')
    .orderBy('children.id')
    .execute();
  return chunk(children, CHARTS_PER_BATCH);
}

export async function listChartBatches(context: ActorContext, { id }: { id: string }) {
  const batches = await loadChartBatches(context, await getSession(context, { id }));
  const items = batches.map((children, batchIndex) => ({ batchIndex, childNames: children.map(getFullName) }));
  return { items, nextCursor: null };
}

export async function exportSessionCharts(
  context: ActorContext,
  { id, batchIndex }: { id: string; batchIndex: number },
) {
  const session = await getSession(context, { id });
  const children = (await loadChartBatches(context, session))[batchIndex] ?? [];
  const charts = await loadCharts(
    context,
    children.map(({ childId }) => childId),
    [id],
    session.startDate,
  );
  const content = charts.flatMap((chart, index): Content[] => [
    { text: chart.name, style: 'title', pageBreak: index > 0 ? 'before' : undefined },
    { text: chart.birthText, style: 'soft' },
    ...createChartContent(context, chart),
  ]);
  await recordAudit(context, { action: 'session.medicalChartsExported', subjectId: id });
  return renderPdf(context, {
    fileName: `${session.name} medical charts.pdf`,
    title: 'Medication charts and clinic visits',
    subtitle: `${session.name} · ${formatDateRange(session.startDate, session.endDate)} · Confidential`,
    content: content.length > 0 ? content : ['There are no charts to print.'],
  });
}
