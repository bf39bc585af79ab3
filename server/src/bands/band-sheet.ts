import type { Organisation } from '@bunkbell/core/accounts/schemas';
import { chunk } from 'es-toolkit';
import { correction, generate } from 'lean-qr';
import { toPngDataURL } from 'lean-qr/extras/node_export';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Content } from 'pdfmake/interfaces';
import { PDF_COLORS } from '../platform/pdf/content';

// In points. A band is 197 by 27 mm.
export const SHEET_MARGIN = 18;
const BAND_WIDTH = 559;
const BAND_HEIGHT = 78;
const TAB_WIDTH = 84;
const GROUP_WIDTH = 150;
const GAP = 16;
const QR_SIZE = 58;
const BANDS_PER_PAGE = 10;
const MAX_TEXT_LENGTH = 45;

export interface PrintedBand {
  qrText: string;
  childName: string;
  groupName: string | null;
  groupColour: string | null;
}

type Camp = Pick<Organisation, 'name' | 'contactPhone'>;

function shortenText(text: string | null): string {
  return [...(text ?? '')].slice(0, MAX_TEXT_LENGTH).join('');
}

// An image, because pdfmake's own QR node draws a rectangle per module, which takes several times as long.
function renderQrCode(text: string): string {
  const code = generate(text, { minCorrectionLevel: correction.M });
  return toPngDataURL(code, { on: [0, 0, 0], off: [255, 255, 255], pad: 0, scale: 4 });
}

function drawOutline(y: number, color: string): Content {
  const dashedLine = { lineWidth: 0.5, lineColor: PDF_COLORS.softText, dash: { length: 3 } };
  return {
    absolutePosition: { x: SHEET_MARGIN, y },
    canvas: [
      { type: 'rect', x: 0, y: 0, w: TAB_WIDTH, h: BAND_HEIGHT, color: PDF_COLORS.brandTint },
      { type: 'rect', x: TAB_WIDTH + GAP, y: 40, w: GROUP_WIDTH, h: 8, r: 4, color },
      { type: 'rect', x: 0, y: 0, w: BAND_WIDTH, h: BAND_HEIGHT, ...dashedLine },
    ],
  };
}

/** The name is on the tab that the other end covers, so that a stranger cannot read it on the child's wrist. */
function drawBand(band: PrintedBand, y: number, camp: Camp): Content[] {
  const titleStyle = { bold: true, fontSize: 12, color: PDF_COLORS.brand, marginTop: 12 };
  const campLines = [
    { text: shortenText(camp.name), ...titleStyle },
    { text: camp.contactPhone ? `If I’m lost, call ${camp.contactPhone}` : '' },
  ];
  return [
    drawOutline(y, band.groupColour ?? PDF_COLORS.amber),
    {
      absolutePosition: { x: SHEET_MARGIN + 6, y: y + (BAND_HEIGHT - QR_SIZE) / 2 },
      columnGap: GAP,
      columns: [
        { width: TAB_WIDTH - 6, text: shortenText(band.childName), bold: true, fontSize: 7.5 },
        { width: GROUP_WIDTH, text: shortenText(band.groupName), alignment: 'right', ...titleStyle },
        { width: QR_SIZE, image: renderQrCode(band.qrText) },
        { width: 200, stack: campLines },
      ],
    },
  ];
}

/** A4 pages of strips to cut out. */
export async function drawBandSheets(bands: PrintedBand[], camp: Camp): Promise<Content[]> {
  const content: Content[] = [];
  for (const pageBands of chunk(bands, BANDS_PER_PAGE)) {
    content.push(
      {
        text: 'Print at actual size and cut along the dashed lines. Tape the plain end over the name, so that it is hidden.',
        style: 'soft',
        fontSize: 8,
        pageBreak: content.length > 0 ? 'before' : undefined,
      },
      ...pageBands.flatMap((band, index) => drawBand(band, 2 * SHEET_MARGIN + index * BAND_HEIGHT, camp)),
    );
    await yieldToEventLoop();
  }
  return content;
}
