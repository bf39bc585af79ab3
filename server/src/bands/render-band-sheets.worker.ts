import type { Organisation } from '@bunkbell/core/accounts/schemas';
import { chunk } from 'es-toolkit';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { PDF_COLORS } from '../platform/pdf/content';
import { drawText } from '../platform/pdf/draw-text';
import type { QrShape } from './render-qr-codes.worker';

// In points. A band is 197 by 27 mm.
const SHEET_MARGIN = 18;
const BAND_WIDTH = 559;
const BAND_HEIGHT = 78;
const TAB_WIDTH = 84;
const TAB_PADDING = 6;
const GROUP_WIDTH = 150;
const QR_SIZE = 58;
const CAMP_WIDTH = 200;
const GAP = 16;
const GROUP_X = TAB_WIDTH + GAP;
const QR_X = GROUP_X + GROUP_WIDTH + GAP;
const CAMP_X = QR_X + QR_SIZE + GAP;

const BANDS_PER_PAGE = 10;
const MAX_TEXT_LENGTH = 45;
const TITLE_STYLE = { fontSize: 12, weight: 'bold', color: PDF_COLORS.brand } as const;
const NAME_STYLE = { fontSize: 7.5, weight: 'bold', prefersStandardFont: true } as const;
const INSTRUCTIONS =
  'Print at actual size and cut along the dashed lines. Tape the plain end over the name, so that it is hidden.';

export interface BandLabels {
  childName: string;
  groupName: string | null;
  groupColour: string | null;
}

type SheetBand = BandLabels & { qrShape: QrShape };

export interface BandSheetsTask {
  bands: SheetBand[];
  camp: Pick<Organisation, 'name' | 'contactPhone'>;
}

function shortenText(text: string | null): string {
  return [...(text ?? '').replace(/\s+/g, ' ')].slice(0, MAX_TEXT_LENGTH).join('');
}

/** The name is on the tab that the other end covers, so that a stranger cannot read it on the child's wrist. */
function drawTab(pdf: PDFKit.PDFDocument, childName: string): void {
  const width = TAB_WIDTH - TAB_PADDING;
  pdf.rect(0, 0, TAB_WIDTH, BAND_HEIGHT).fill(PDF_COLORS.brandTint);
  drawText(pdf, shortenText(childName), { x: TAB_PADDING, y: 17, width, ...NAME_STYLE });
}

function drawGroup(pdf: PDFKit.PDFDocument, { groupName, groupColour }: BandLabels): void {
  pdf.roundedRect(GROUP_X, 16, GROUP_WIDTH, 8, 4).fill(groupColour ?? PDF_COLORS.amber);
  drawText(pdf, shortenText(groupName), { ...TITLE_STYLE, x: GROUP_X, y: 41, width: GROUP_WIDTH, alignsRight: true });
}

function drawQrCode(pdf: PDFKit.PDFDocument, { moduleCount, pathOperators }: QrShape): void {
  pdf.save().translate(QR_X, (BAND_HEIGHT - QR_SIZE) / 2);
  pdf.scale(QR_SIZE / moduleCount);
  pdf.addContent(pathOperators).fill('black').restore();
}

function drawCamp(pdf: PDFKit.PDFDocument, { name, contactPhone }: BandSheetsTask['camp']): void {
  const column = { x: CAMP_X, width: CAMP_WIDTH };
  drawText(pdf, shortenText(name), { ...TITLE_STYLE, ...column, y: 26 });
  if (contactPhone)
    drawText(pdf, `If I’m lost, call ${shortenText(contactPhone)}`, { ...column, y: pdf.y, fontSize: 9.5 });
}

/** Draws with the origin at the band's top left corner. */
function drawBand(pdf: PDFKit.PDFDocument, band: SheetBand, camp: BandSheetsTask['camp']): void {
  drawTab(pdf, band.childName);
  drawGroup(pdf, band);
  drawQrCode(pdf, band.qrShape);
  drawCamp(pdf, camp);
  pdf.lineWidth(0.5).dash(3, { space: 3 }).rect(0, 0, BAND_WIDTH, BAND_HEIGHT).stroke(PDF_COLORS.softText);
}

/** A4 pages of strips to cut out. Their positions are fixed, so pdfkit draws them without pdfmake's slow layout. */
export default function renderBandSheets({ bands, camp }: BandSheetsTask): Promise<Uint8Array> {
  const info = { Title: 'QR bands', Author: camp.name, Creator: 'Bunkbell' };
  const pdf = new PDFDocument({ size: 'A4', margin: 0, autoFirstPage: false, lang: 'en-GB', info });
  for (const pageBands of chunk(bands, BANDS_PER_PAGE)) {
    pdf.addPage();
    drawText(pdf, INSTRUCTIONS, { x: SHEET_MARGIN, y: 26, width: BAND_WIDTH, fontSize: 8, color: PDF_COLORS.softText });
    for (const [index, band] of pageBands.entries()) {
      pdf.save().translate(SHEET_MARGIN, 2 * SHEET_MARGIN + index * BAND_HEIGHT);
      drawBand(pdf, band, camp);
      pdf.restore();
    }
  }
  pdf.end();
  return buffer(pdf);
}
