import { formatCalendarDate, DOCUMENT_LOCALE } from '@bunkbell/core/common/date-format';
import { getDateFormatter, getZonedDate } from '@bunkbell/core/common/dates';
import { formatDuration } from '@bunkbell/core/emergency/duration';
import { upperFirst } from 'es-toolkit';
import type { FileDownload } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { createPdfFigures, createPdfHeading, createPdfTable } from '../platform/pdf/content';
import { renderPdf } from '../platform/pdf/render-pdf';
import { getEmergencyName } from './describe-emergency';
import { getEmergencyReport } from './report';

export async function getEmergencyReportPdf(context: ActorContext, input: { id: string }): Promise<FileDownload> {
  const report = await getEmergencyReport(context, input);
  const { timezone } = context.actor;
  const timeFormatter = getDateFormatter(DOCUMENT_LOCALE, { timeZone: timezone, timeStyle: 'medium' });
  const formatTime = (instant: string) => timeFormatter.format(new Date(instant));
  const date = getZonedDate(report.startedAt, timezone);
  const musterText = report.musterPoint && `Muster at ${report.musterPoint}`;

  return renderPdf(context, {
    fileName: `emergency-report-${date}.pdf`,
    title: `${upperFirst(getEmergencyName(report))} report`,
    subtitle: [report.sessionName, formatCalendarDate(date), musterText].filter(Boolean).join(' · '),
    content: [
      createPdfFigures([
        { label: 'Safe', value: `${report.counts.safe} of ${report.counts.total}` },
        {
          label: 'Time to all safe',
          value: report.allSafeAt ? formatDuration(report.startedAt, report.allSafeAt) : '–',
        },
        { label: 'Staff who responded', value: String(report.respondedStaffCount) },
      ]),
      createPdfHeading('Timeline'),
      createPdfTable(
        [{ title: 'Time' }, { title: 'What happened', flex: 7 }],
        report.timeline.map(({ at, text }) => [formatTime(at), text]),
      ),
      createPdfHeading('Children'),
      createPdfTable(
        [{ title: 'Child', flex: 1.5 }, { title: 'Group' }, { title: 'Marked safe' }, { title: 'By' }],
        report.children.map(({ name, groupName, safeAt, markedByName }) => [
          name,
          groupName ?? '',
          safeAt ? formatTime(safeAt) : { text: 'Unaccounted', style: 'danger' },
          markedByName ?? '',
        ]),
      ),
    ],
  });
}
