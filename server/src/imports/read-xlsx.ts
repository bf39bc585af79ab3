import { formatByteCount, LIMITS } from '@bunkbell/core/common/limits';
import { MAX_IMPORT_COLUMNS } from '@bunkbell/core/imports/schemas';
import { extractTable, type SheetRow, type Table } from '@bunkbell/core/imports/table';
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { BadInputError, TooLargeError } from '../platform/errors';
import { appendSheetRow, SheetTooLargeError } from './sheet-rows';

const ROW_NUMBER = /row\s[^<>]*?\br="(\d+)"/g;
const FILLED_CELL_COLUMN = /\sr="([A-Z]+)\d+"[^<>/]*>/g;

function unzipWithinLimit(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedByteCount += originalSize;
      if (unpackedByteCount <= LIMITS.importUnpackedBytes) return /\.(xml|rels)$/.test(name);
      throw new TooLargeError(`The file is over the limit of ${formatByteCount(LIMITS.importUnpackedBytes)} unpacked.`);
    },
  });
}

/** read-excel-file fills the whole rectangle up to the last cell, so one far-off cell could exhaust the memory. */
function assertGridWithinLimit(sheetXml: string): void {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, digits] of sheetXml.matchAll(ROW_NUMBER)) rowCount = Math.max(rowCount, Number(digits));
  for (const [, letters = ''] of sheetXml.matchAll(FILLED_CELL_COLUMN)) {
    columnCount = Math.max(
      columnCount,
      [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  if (rowCount * columnCount > LIMITS.importRows * MAX_IMPORT_COLUMNS) throw new SheetTooLargeError();
}

function formatCell(cell: unknown): string {
  return cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');
}

async function readSheets(bytes: Uint8Array) {
  try {
    const entries = unzipWithinLimit(bytes);
    for (const entry of Object.values(entries)) assertGridWithinLimit(strFromU8(entry));
    // Repacked without compression, so that the reader gets exactly the entries that were measured.
    return await readXlsxFile(Buffer.from(zipSync(entries, { level: 0 })));
  } catch (error) {
    if (error instanceof TooLargeError) throw error;
    throw new BadInputError('This file can’t be read as a workbook. Save it as CSV or as Excel (.xlsx).', 'file');
  }
}

export async function readXlsx(bytes: Uint8Array): Promise<{ name: string; table: Table }[]> {
  return (await readSheets(bytes)).map(({ sheet, data }) => {
    const rows: SheetRow[] = [];
    data.forEach((cells, index) => appendSheetRow(rows, index + 1, cells.map(formatCell)));
    return { name: sheet, table: extractTable(rows) };
  });
}
