import { formatCalendarDate, formatDateRange } from '@bunkbell/core/common/date-format';
import { getZonedDate, getZonedTime } from '@bunkbell/core/common/dates';
import { getDoseState, type Dose, type DoseState } from '@bunkbell/core/medical/doses';
import { getOccurredAt, type ClinicVisit, type DoseRecord } from '@bunkbell/core/medical/facts';
import { getOrderTitle, type MedicationOrder } from '@bunkbell/core/medical/orders';
import { describeAnswer, type MedicalProfile } from '@bunkbell/core/medical/profile';
import { sortBy } from 'es-toolkit';
import type { Content } from 'pdfmake/interfaces';
import { getNow, type ActorContext } from '../platform/context';
import { createPdfDetails, createPdfHeading, createPdfTable, type PdfColumn } from '../platform/pdf/content';

export const UNANSWERED_TEXT = 'Not answered';

const STATE_CELLS: Record<DoseState, { text: string; style?: string }> = {
  upcoming: { text: '' },
  due: { text: 'Due' },
  given: { text: 'Given', style: 'good' },
  refused: { text: 'Refused', style: 'danger' },
  missed: { text: 'Missed', style: 'danger' },
};

interface Chart {
  /** Goes in the headings of long tables, which repeat, so that every page names the child. */
  name: string;
  profile: MedicalProfile;
  orders: MedicationOrder[];
  doses: Dose[];
  visits: ClinicVisit[];
}

function joinLines(...lines: (string | number | false | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatInstant(instant: string, timeZone: string): string {
  return `${formatCalendarDate(getZonedDate(instant, timeZone), 'medium')}, ${getZonedTime(instant, timeZone)}`;
}

function createOrderRow(order: MedicationOrder, timeZone: string): Content[] {
  const { prn, minIntervalHours, maxDailyDoses, endedAt, stopReason } = order;
  return [
    { text: getOrderTitle(order), bold: true },
    joinLines(
      prn ? 'As needed' : order.times.join(', '),
      minIntervalHours && `At least ${minIntervalHours} h apart`,
      maxDailyDoses && `At most ${maxDailyDoses} in 24 h`,
      formatDateRange(order.startDate, order.endDate),
    ),
    joinLines(order.route, order.instructions),
    joinLines(
      `${order.byUserName}, ${formatInstant(order.createdAt, timeZone)}`,
      endedAt && `${stopReason ? 'Stopped' : 'Replaced'} ${formatInstant(endedAt, timeZone)}`,
      stopReason && `${order.stoppedByUserName}: ${stopReason}`,
    ),
  ];
}

function describeLateEntry(record: DoseRecord | ClinicVisit, timeZone: string): string | false {
  const verb = record.correctsId ? 'Correction entered' : 'Entered';
  return (record.correctsId !== null || record.delayMinutes > 0) && `${verb} ${formatInstant(record.at, timeZone)}`;
}

/** One row per record. A dose that is still to come gets a blank row, so that a printout works as a paper chart. */
function createDoseRows(dose: Dose, now: string, timeZone: string): Content[][] {
  const doseCells = [dose.dueAt ? formatInstant(dose.dueAt, timeZone) : 'As needed', getOrderTitle(dose.order)];
  const state = getDoseState(dose, now);
  if (dose.records.length === 0) {
    return [[...doseCells, { ...STATE_CELLS[state] }, '', state === 'missed' ? 'Nothing recorded' : '']];
  }
  return dose.records.map((record) => [
    ...doseCells,
    record.outcome === 'missed' && !dose.dueAt ? 'Not given' : { ...STATE_CELLS[record.outcome] },
    joinLines(formatInstant(getOccurredAt(record), timeZone), record.byUserName),
    joinLines(record.note, describeLateEntry(record, timeZone)),
  ]);
}

function createVisitRow(visit: ClinicVisit, timeZone: string): Content[] {
  return [
    joinLines(formatInstant(getOccurredAt(visit), timeZone), visit.byUserName, describeLateEntry(visit, timeZone)),
    visit.complaint,
    visit.treatment,
    visit.parentsInformed ? 'Yes' : 'No',
  ];
}

function createSection(title: string, columns: PdfColumn[], rows: Content[][]): Content[] {
  return [createPdfHeading(title), rows.length > 0 ? createPdfTable(columns, rows) : { text: 'None', style: 'soft' }];
}

export function createChartContent(context: ActorContext, { name, profile, orders, doses, visits }: Chart): Content[] {
  const { timezone } = context.actor;
  const now = getNow(context);
  const allergiesText = `Allergies: ${describeAnswer(profile, 'allergies') || UNANSWERED_TEXT}`;
  const sortedDoses = sortBy(doses, [(dose) => dose.dueAt ?? dose.records.map(getOccurredAt)[0]]);
  return [
    { text: allergiesText, style: profile.allergies?.length === 0 ? 'heading' : ['heading', 'danger'] },
    createPdfDetails([
      { label: 'Conditions', value: profile.conditions || UNANSWERED_TEXT },
      { label: 'Dietary needs', value: profile.dietary || UNANSWERED_TEXT },
      { label: 'GP', value: profile.gpDetails || UNANSWERED_TEXT },
    ]),
    ...createSection(
      'Orders',
      [{ title: 'Medicine' }, { title: 'When' }, { title: 'How' }, { title: 'Ordered by' }],
      orders.map((order) => createOrderRow(order, timezone)),
    ),
    ...createSection(
      'Doses',
      [
        { title: 'Due' },
        { title: `Medicine for ${name}`, flex: 1.4 },
        { title: 'Outcome', flex: 0.55 },
        { title: 'When and by' },
        { title: 'Note' },
      ],
      sortedDoses.flatMap((dose) => createDoseRows(dose, now, timezone)),
    ),
    ...createSection(
      'Clinic visits',
      [
        { title: 'When and by' },
        { title: 'Complaint' },
        { title: `Treatment of ${name}`, flex: 1.8 },
        { title: 'Parents told', flex: 0.6 },
      ],
      sortBy(visits, ['at']).map((visit) => createVisitRow(visit, timezone)),
    ),
  ];
}
