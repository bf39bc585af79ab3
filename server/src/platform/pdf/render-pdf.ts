import { formatCalendarDate } from '@bunkbell/core/common/date-format';
import { getZonedTime } from '@bunkbell/core/common/dates';
import type { Content, PageOrientation } from 'pdfmake/interfaces';
import type { FileDownload } from '../area';
import { getNow, getToday, type ActorContext } from '../context';
import { createThreadTask } from '../thread-pool';

interface PdfDocument {
  fileName: string;
  title: string;
  subtitle?: string;
  orientation?: PageOrientation;
  /** pdfmake nodes as plain data, without functions. The named styles are `heading`, `soft`, `good` and `danger`. */
  content: Content[];
}

export type PdfTask = PdfDocument & { organisationName: string; footerText: string };

const runPdfTask = createThreadTask<PdfTask, Uint8Array>(import.meta.url, 'render-pdf');

/** Renders an A4 document under the name of the caller's organisation, in a worker thread. */
export async function renderPdf(context: ActorContext, document: PdfDocument): Promise<FileDownload> {
  const { name, contactEmail, contactPhone } = await context.db
    .selectFrom('organisations')
    .select(['name', 'contactEmail', 'contactPhone'])
    .where('id', '=', context.actor.orgId)
    .executeTakeFirstOrThrow();
  const printedAt = `${formatCalendarDate(getToday(context))}, ${getZonedTime(getNow(context), context.actor.timezone)}`;
  const footerText = [name, contactEmail, contactPhone, `Printed ${printedAt}`].filter(Boolean).join(' · ');
  const bytes = await runPdfTask({ ...document, organisationName: name, footerText });
  return { fileName: document.fileName, contentType: 'application/pdf', bytes: Buffer.from(bytes) };
}
