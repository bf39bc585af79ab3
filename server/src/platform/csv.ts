import { stringify } from 'csv-stringify/sync';
import type { FileDownload } from './area';

type CsvCell = string | number | null;

/** Text that a spreadsheet would run as a formula is escaped, so pass negative amounts as numbers. */
export function createCsvDownload(fileName: string, header: string[], rows: CsvCell[][]): FileDownload {
  const csv = stringify([header, ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
  return { fileName, contentType: 'text/csv; charset=utf-8', bytes: Buffer.from(csv) };
}
