import type { Content, TableCell } from 'pdfmake/interfaces';

export const PDF_COLORS = {
  text: '#0E1B2E',
  softText: '#55657D',
  brand: '#12305C',
  brandTint: '#E7EDF8',
  line: '#D5DDE9',
  amber: '#FFB938',
  good: '#146C3E',
  danger: '#B3261E',
};

/** How many characters of the title size fit across a row of figures. */
const FIGURE_ROW_CHARACTER_COUNT = 36;

export interface PdfColumn {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
  alignsRight?: boolean;
}

export function createPdfHeading(text: string): Content {
  return { text, style: 'heading' };
}

/** A table whose heading row repeats on every page. Each row has one cell per column. */
export function createPdfTable(columns: PdfColumn[], rows: Content[][]): Content {
  const alignCells = (cells: Content[]): TableCell[] =>
    cells.map((cell, index) => (columns[index]?.alignsRight ? { stack: [cell], alignment: 'right' } : cell));
  const totalFlex = columns.reduce((sum, { flex = 1 }) => sum + flex, 0);
  const headingRow = columns.map(({ title }) => ({ text: title, style: 'tableHeading' }));
  return {
    layout: 'house',
    margin: [0, 0, 0, 8],
    table: {
      headerRows: 1,
      dontBreakRows: true,
      // Percentages, because a `*` column grows with its longest word and pushes the others off the page.
      widths: columns.map(({ flex = 1 }) => `${(100 * flex) / totalFlex}%`),
      body: [headingRow, ...rows].map(alignCells),
    },
  };
}

/** Labels with their values, one pair a row. A long value continues on the next page. */
export function createPdfDetails(rows: { label: string; value: string }[]): Content {
  if (rows.length === 0) return [];
  const body = rows.map(({ label, value }) => [{ text: label, style: 'soft' }, value]);
  return { layout: 'house', margin: [0, 0, 0, 8], table: { widths: ['28%', '72%'], body } };
}

/** A row of tinted tiles, each with one large figure. */
export function createPdfFigures(figures: { label: string; value: string }[]): Content {
  const fitsTitleSize = figures.every(({ value }) => value.length * figures.length <= FIGURE_ROW_CHARACTER_COUNT);
  const tiles = figures.map(({ label, value }): Content => {
    const stack: Content[] = [
      { text: label, style: 'tableHeading' },
      { text: value, style: 'title', fontSize: fitsTitleSize ? undefined : 12 },
    ];
    return {
      layout: 'noBorders',
      table: { widths: ['*'], body: [[{ stack, fillColor: PDF_COLORS.brandTint, margin: [12, 8] }]] },
    };
  });
  return { columns: tiles, columnGap: 8, margin: [0, 0, 0, 12] };
}
