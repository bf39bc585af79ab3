import type { Organisation } from '@bunkbell/core/accounts/schemas';
import { chunk, truncate } from 'es-toolkit/compat';
import type { Content } from 'pdfmake/interfaces';
import { PDF_COLORS } from '../platform/pdf/content';

// In points. A band is 197 by 27 mm.
export const SHEET_MARGIN = 18;
const BAND_WIDTH = 559;
const BAND_HEIGHT = 78;
const TAB_WIDTH = 76;
const QR_SIZE = 58;
const BAND_PADDING = (BAND_HEIGHT - QR_SIZE) / 2;
const BANDS_PER_PAGE = 10;
const MAX_LINE_LENGTH = 45;

export interface PrintedBand {
  qrText: string;
  childName: string;
  groupName: string | null;
  groupColour: string | null;
}

type Camp = Pick<Organisation, 'name' | 'contactPhone'>;

function drawOutline(y: number, color: string): Content {
  const dashedLine = { lineWidth: 0.5, lineColor: PDF_COLORS.softText, dash: { length: 3 } };
  return {
    absolutePosition: { x: SHEET_MARGIN, y },
    canvas: [
      { type: 'rect', x: 0, y: 0, w: TAB_WIDTH, h: BAND_HEIGHT, color: PDF_COLORS.brandTint },
      { type: 'rect', x: TAB_WIDTH + 16, y: 24, w: 150, h: 30, r: 15, color },
      { type: 'rect', x: 0, y: 0, w: BAND_WIDTH, h: BAND_HEIGHT, ...dashedLine },
    ],
  };
}

/** The name is on the tab that the other end covers, so that a stranger cannot read it on the child's wrist. */
function drawBand(band: PrintedBand, y: number, camp: Camp): Content[] {
  const shortenText = (text: string | null) => truncate(text ?? '', { length: MAX_LINE_LENGTH });
  const nameLines = [
    { text: shortenText(band.childName), bold: true },
    { text: shortenText(band.groupName), style: 'soft' },
  ];
  const campLines = [
    { text: shortenText(camp.name), bold: true, fontSize: 12, color: PDF_COLORS.brand },
    { text: camp.contactPhone ? `If I’m lost, call ${camp.contactPhone}` : '' },
  ];
  return [
    drawOutline(y, band.groupColour ?? PDF_COLORS.amber),
    {
      absolutePosition: { x: SHEET_MARGIN + 6, y: y + BAND_PADDING },
      columns: [
        { width: TAB_WIDTH - 10, fontSize: 7, stack: nameLines },
        { width: 190, text: '' },
        { width: QR_SIZE + 18, qr: band.qrText, eccLevel: 'M', mode: 'alphanumeric', fit: QR_SIZE },
        { width: 200, margin: [0, 14, 0, 0], stack: campLines },
      ],
    },
  ];
}

/** A4 pages of strips to cut out. */
export function drawBandSheets(bands: PrintedBand[], camp: Camp): Content[] {
  return chunk(bands, BANDS_PER_PAGE).flatMap((pageBands, pageIndex): Content[] => [
    {
      text: 'Print at actual size and cut along the dashed lines. Tape the plain end over the name, so that it is hidden.',
      style: 'soft',
      fontSize: 8,
      pageBreak: pageIndex > 0 ? 'before' : undefined,
    },
    ...pageBands.flatMap((band, index) => drawBand(band, 2 * SHEET_MARGIN + index * BAND_HEIGHT, camp)),
  ]);
}
