import { LIMITS } from '@bunkbell/core/common/limits';
import { cleanCell } from '@bunkbell/core/imports/cells';
import { MAX_IMPORT_COLUMNS } from '@bunkbell/core/imports/schemas';
import { HEADING_SEARCH_ROWS, type SheetRow } from '@bunkbell/core/imports/table';
import { TooLargeError } from '../platform/errors';

// Longer than any valid value, so a truncated cell is never imported.
const MAX_CELL_LENGTH = 1000;

export class SheetTooLargeError extends TooLargeError {
  constructor() {
    const rowLimit = LIMITS.importRows.toLocaleString('en-GB');
    super(
      `The file is over the limit of ${rowLimit} rows and ${MAX_IMPORT_COLUMNS} columns. Split it into smaller files.`,
    );
  }
}

/** Cleans `rawCells` and appends them to `rows`, unless all are blank. */
export function appendSheetRow(rows: SheetRow[], rowNumber: number, rawCells: string[]): void {
  if (!rawCells.some(Boolean)) return;
  const isOverLimit =
    rows.length > LIMITS.importRows + HEADING_SEARCH_ROWS || rawCells.slice(MAX_IMPORT_COLUMNS).some(Boolean);
  if (isOverLimit) throw new SheetTooLargeError();
  const cells = rawCells.slice(0, MAX_IMPORT_COLUMNS).map((cell) => cell && cleanCell(cell.slice(0, MAX_CELL_LENGTH)));
  if (cells.some(Boolean)) rows.push({ rowNumber, cells });
}
