import { LIMITS } from '@bunkbell/core/common/limits';
import { readFamilies, type FamilyReading } from '@bunkbell/core/imports/read-families';
import type { ImportChoices, ImportQuestion } from '@bunkbell/core/imports/schemas';
import type { Table } from '@bunkbell/core/imports/table';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { fileTypeFromBuffer } from 'file-type';
import { BadInputError } from '../platform/errors';
import { createEncodingQuestion } from './encoding-question';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { SheetTooLargeError } from './sheet-rows';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// A byte that is not UTF-8, or the leading NUL of UTF-16 without a byte-order mark.
const UNDECODED_TEXT = /\uFFFD|^.?\0/s;
// Only these are refused, because text can match the two-byte signatures of other formats.
const REFUSED_FILE_TYPES: Record<string, string> = {
  cfb: 'an old or password-protected Excel file',
  pdf: 'a PDF',
  jpg: 'a picture',
  png: 'a picture',
  xml: 'an XML file',
};

type TableResult = { table?: Table; question?: ImportQuestion };

export interface ImportFile {
  bytes: Uint8Array;
  choices: ImportChoices;
  today: string;
}

async function readWorkbookTable({ bytes, choices }: ImportFile): Promise<TableResult> {
  const filledSheets = (await readXlsx(bytes)).filter(({ table }) => table.rows.length > 0);
  const recognisedSheets = filledSheets.filter(({ table }) => table.knownHeadingCount > 1);
  const candidates = recognisedSheets.length > 0 ? recognisedSheets : filledSheets;
  const chosenSheet = filledSheets.find(({ name }) => name === choices.sheet);
  if (chosenSheet || candidates.length <= 1) return { table: (chosenSheet ?? candidates[0])?.table };
  const options = candidates.map(({ name }) => ({ label: name, choices: { sheet: name } }));
  return { question: { kind: 'sheet', message: 'Which sheet holds the families?', options } };
}

async function readTextTable({ bytes, choices }: ImportFile): Promise<TableResult> {
  const refusedType = REFUSED_FILE_TYPES[(await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext ?? ''];
  if (refusedType) throw new BadInputError(`This is ${refusedType}. Save the list as CSV or as Excel (.xlsx).`, 'file');
  const text = legacyHookDecode(bytes, choices.encoding ?? 'utf-8');
  return !choices.encoding && UNDECODED_TEXT.test(text)
    ? { question: createEncodingQuestion(bytes) }
    : { table: readCsv(text) };
}

export async function readImportFile(file: ImportFile): Promise<FamilyReading> {
  const isWorkbook = ZIP_SIGNATURE.equals(file.bytes.subarray(0, ZIP_SIGNATURE.length));
  const { table, question } = await (isWorkbook ? readWorkbookTable(file) : readTextTable(file));
  if (question) return { columns: [], rows: [], questions: [question] };
  if (!table?.rows.length) throw new BadInputError('This file has no rows below its headings.', 'file');
  if (table.rows.length > LIMITS.importRows) throw new SheetTooLargeError();
  return readFamilies(table, file.choices, file.today);
}
