import { zipSync } from 'fflate';
import { createCsvDownload } from '../platform/csv';

export interface ArchiveTask {
  /** `rowsJson` is a non-empty JSON array of rows. */
  tables: { fileName: string; rowsJson: string; omittedColumns: string[] }[];
  files: { fileName: string; bytes: Uint8Array }[];
}

function toCsvCell(value: unknown): string | number | null {
  return value === null || typeof value === 'string' || typeof value === 'number' ? value : JSON.stringify(value);
}

export default function buildArchive({ tables, files }: ArchiveTask): Uint8Array {
  const csvFiles = tables.map(({ fileName, rowsJson, omittedColumns }) => {
    const rows = JSON.parse(rowsJson) as [Record<string, unknown>];
    const columns = Object.keys(rows[0]).filter((column) => !omittedColumns.includes(column));
    return createCsvDownload(
      fileName,
      columns,
      rows.map((row) => columns.map((column) => toCsvCell(row[column]))),
    );
  });
  return zipSync(Object.fromEntries([...csvFiles, ...files].map(({ fileName, bytes }) => [fileName, bytes])), {
    level: 3,
  });
}
