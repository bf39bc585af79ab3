import { maxBy } from 'es-toolkit/array';
import { parseHeading } from './headings';

/** How many rows may precede the headings, such as titles and notes. */
export const HEADING_SEARCH_ROWS = 30;
const MAX_HEADING_LENGTH = 100;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  /** The number of headings that `parseHeading` understands. */
  knownHeadingCount: number;
  rows: SheetRow[];
}

function countKnownHeadings({ cells }: SheetRow): number {
  return cells.filter((cell) => cell.length <= MAX_HEADING_LENGTH && parseHeading(cell).attribute).length;
}

/** The row with the most known headings, or else the fullest. A row with an email address is data, not headings. */
function findHeadingRow(rows: SheetRow[]): SheetRow | undefined {
  const leadingRows = rows.slice(0, HEADING_SEARCH_ROWS);
  const bestKnownRow = maxBy(leadingRows, countKnownHeadings);
  if (bestKnownRow && countKnownHeadings(bestKnownRow) > 1) return bestKnownRow;
  const fullestRow = maxBy(leadingRows, ({ cells }) => cells.filter(Boolean).length);
  return fullestRow?.cells.some((cell) => cell.includes('@')) ? undefined : fullestRow;
}

/** Splits a sheet's non-blank rows into headings and data. Titles above the headings, and repeats of them, are dropped. */
export function extractTable(sheetRows: SheetRow[]): Table {
  const headingRow = findHeadingRow(sheetRows);
  if (!headingRow) {
    const widestRow = maxBy(sheetRows, ({ cells }) => cells.length);
    return { headings: widestRow?.cells.map(() => '') ?? [], knownHeadingCount: 0, rows: sheetRows };
  }
  return {
    headings: headingRow.cells.map((cell) => cell.slice(0, MAX_HEADING_LENGTH)),
    knownHeadingCount: countKnownHeadings(headingRow),
    rows: sheetRows.filter(
      ({ rowNumber, cells }) =>
        rowNumber > headingRow.rowNumber && headingRow.cells.some((heading, index) => heading !== cells[index]),
    ),
  };
}
