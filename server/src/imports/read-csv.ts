import { extractTable, HEADING_SEARCH_ROWS, type SheetRow, type Table } from '@bunkbell/core/imports/table';
import { orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { BadInputError } from '../platform/errors';
import { appendSheetRow } from './sheet-rows';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 100_000;

function parseRows(text: string, delimiter: string, maxRowCount = Infinity) {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let malformedRowNumber: number | undefined;
  // Papa Parse takes a quotation mark that follows a space as text.
  Papa.parse<string[]>(text.replace(new RegExp(`(^|[\n${delimiter}]) +"`, 'g'), '$1"'), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) malformedRowNumber ??= rowNumber;
      appendSheetRow(rows, rowNumber, data);
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return { rows, malformedRowNumber };
}

/** The delimiter that yields the best headings. Papa Parse's own detection is misled by a title row. */
function findDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { knownHeadingCount, headings } = extractTable(parseRows(text, delimiter, HEADING_SEARCH_ROWS).rows);
    return { delimiter, knownHeadingCount, columnCount: headings.length };
  });
  return orderBy(candidates, ['knownHeadingCount', 'columnCount'], ['desc'])[0]?.delimiter ?? ',';
}

export function readCsv(rawText: string): Table {
  const text = rawText.replace(/\r\n?/g, '\n');
  const { rows, malformedRowNumber } = parseRows(text, findDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH)));
  if (malformedRowNumber) {
    throw new BadInputError(
      `Row ${malformedRowNumber} has a stray quotation mark ("). Correct it in the file.`,
      'file',
    );
  }
  return extractTable(rows);
}
