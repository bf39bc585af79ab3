import { sumBy } from 'es-toolkit';
import { PDF_COLORS } from './content';
import { FONT_FAMILIES, splitIntoFontRuns } from './fonts';

const LATIN_1_TEXT = /^[\x20-\x7E\xC0-\xFF]+$/;
const STANDARD_FONTS = { normal: 'Helvetica', bold: 'Helvetica-Bold' };

interface TextBox {
  x: number;
  /** The first line's baseline. */
  y: number;
  width: number;
  fontSize: number;
  weight?: 'normal' | 'bold';
  color?: string;
  /** Applies only to text that fits on one line. */
  alignsRight?: boolean;
  /** Sets Latin-1 text in Helvetica, which needs no shaping. An embedded font takes about 1 ms for each new word. */
  prefersStandardFont?: boolean;
}

function listFontRuns(text: string, { weight = 'normal', prefersStandardFont }: TextBox) {
  if (prefersStandardFont && LATIN_1_TEXT.test(text)) return [{ text, font: STANDARD_FONTS[weight] }];
  return splitIntoFontRuns(text).map((run) => ({ text: run.text, font: FONT_FAMILIES[run.font][weight] }));
}

/** Draws wrapping text at a fixed position, with each run in a font that has its glyphs. */
export function drawText(pdf: PDFKit.PDFDocument, text: string, box: TextBox): void {
  const { x, y, width, fontSize, color = PDF_COLORS.text, alignsRight } = box;
  const runs = listFontRuns(text, box);
  pdf.fontSize(fontSize).fillColor(color);
  // pdfkit's own alignment treats each run separately, so that they overlap.
  const textWidth = alignsRight ? sumBy(runs, (run) => pdf.font(run.font).widthOfString(run.text)) : width;
  pdf.x = x + Math.max(0, width - textWidth);
  pdf.y = y;
  for (const run of runs) {
    pdf.font(run.font).text(run.text, { width, baseline: 'alphabetic', continued: run !== runs.at(-1) });
  }
}
