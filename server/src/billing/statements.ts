import type { BalanceSummary } from '@bunkbell/core/billing/balances';
import { isCharge, type LineItem } from '@bunkbell/core/billing/line-items';
import { formatMoney, sumAmounts } from '@bunkbell/core/billing/money';
import { formatCalendarDate } from '@bunkbell/core/common/date-format';
import { getZonedDate } from '@bunkbell/core/common/dates';
import { getFullName } from '@bunkbell/core/registration/child';
import { compact, groupBy, sumBy } from 'es-toolkit';
import type { Content } from 'pdfmake/interfaces';
import type { FileDownload } from '../platform/area';
import { getToday, type Actor, type ActorContext } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { createPdfFigures, createPdfHeading, createPdfTable } from '../platform/pdf/content';
import { renderPdf } from '../platform/pdf/render-pdf';
import { loadBalanceSummary, selectLineItems } from './balance-queries';
import { getPaymentInstructions } from './payment-instructions';
import { getFamilyBalance } from './read-balances';

const COLUMNS = [
  { title: 'Date' },
  { title: 'Item', flex: 3 },
  { title: 'Amount', alignsRight: true },
  { title: 'Balance', alignsRight: true },
];

function createRegistrationSection(
  { currency, timezone }: Actor,
  summary: BalanceSummary,
  lines: LineItem[],
): Content[] {
  const rows = lines.map((line, index): Content[] => [
    formatCalendarDate(getZonedDate(line.createdAt, timezone), 'medium'),
    compact([line.label, line.reason, line.receiptNumber && `Receipt ${line.receiptNumber}`]).join(' · '),
    { text: formatMoney(line.amountMinor, currency), style: line.amountMinor < 0 ? 'good' : [] },
    { text: formatMoney(sumAmounts(lines.slice(0, index + 1)), currency), style: 'soft' },
  ]);
  const totalLabel = summary.dueDate ? `Balance, due by ${formatCalendarDate(summary.dueDate)}` : 'Balance';
  const totalRow = ['', totalLabel, '', formatMoney(sumAmounts(lines), currency)].map((text) => ({ text, bold: true }));
  return [
    createPdfHeading(compact([summary.child && getFullName(summary.child), summary.sessionName]).join(' · ')),
    createPdfTable(COLUMNS, [...rows, totalRow]),
  ];
}

function createTotals(currency: string, lineGroups: LineItem[][]): Content {
  const lines = lineGroups.flat();
  const balances = lineGroups.map(sumAmounts);
  const creditMinor = sumBy(balances, (balanceMinor) => Math.max(0, -balanceMinor));
  const amountsByLabel = {
    Charged: sumAmounts(lines.filter(isCharge)),
    Paid: -sumAmounts(lines.filter((line) => !isCharge(line))),
    'Left to pay': sumBy(balances, (balanceMinor) => Math.max(0, balanceMinor)),
    ...(creditMinor > 0 && { 'In credit': creditMinor }),
  };
  return createPdfFigures(
    Object.entries(amountsByLabel).map(([label, amountMinor]) => ({
      label,
      value: formatMoney(amountMinor, currency),
    })),
  );
}

async function renderStatement(context: ActorContext, addressee: string | null, summaries: BalanceSummary[]) {
  const lines = await selectLineItems(context)
    .where('lineItems.registrationId', '=', matchAny(summaries.map((summary) => summary.registrationId)))
    .execute();
  const linesByRegistrationId = groupBy(lines, (line) => line.registrationId);
  const { paymentInstructions } = await getPaymentInstructions(context);
  const showsInstructions = paymentInstructions !== '' && summaries.some((summary) => summary.balanceMinor > 0);
  return renderPdf(context, {
    fileName: `statement-${getToday(context)}.pdf`,
    title: 'Statement',
    subtitle: compact([addressee, formatCalendarDate(getToday(context))]).join(' · '),
    content: [
      createTotals(context.actor.currency, Object.values(linesByRegistrationId)),
      ...summaries.flatMap((summary) =>
        createRegistrationSection(context.actor, summary, linesByRegistrationId[summary.registrationId] ?? []),
      ),
      showsInstructions ? [createPdfHeading('How to pay'), paymentInstructions] : [],
    ],
  });
}

export async function getStatement(context: ActorContext, { id }: { id: string }): Promise<FileDownload> {
  const summary = await loadBalanceSummary(context, id);
  return renderStatement(context, summary.parentName, [summary]);
}

export async function getFamilyStatement(context: ActorContext): Promise<FileDownload> {
  const { items } = await getFamilyBalance(context);
  return renderStatement(
    context,
    context.actor.name,
    items.filter((item) => item.status !== 'waitlisted'),
  );
}
