import { foldSearchText } from '../common/search';
import { getFullName } from '../registration/child';
import { readDate, settleDateOrder, type DateOrder, type DateReadings } from './birth-dates';
import { splitFullName } from './cells';
import { listColumnQuestions } from './column-questions';
import { getCell, mapColumns, type Column } from './columns';
import { checkChildRecord, getChildKey, type ChildRecord, type FamilyRow } from './family-row';
import { createGuardianReader } from './guardians';
import type { ImportChoices, ImportPreview } from './schemas';
import type { Table } from './table';

export type FamilyReading = Omit<ImportPreview, 'rows'> & { rows: FamilyRow[] };

function readRecords({ headings, rows }: Table, columns: Column[]): Omit<ChildRecord, 'dob'>[] {
  const readGuardians = createGuardianReader(columns);
  return rows
    .filter(({ cells }) => columns.some(({ index }) => cells[index]))
    .map(({ rowNumber, cells }) => {
      const splitName = splitFullName(getCell(cells, columns, 'fullName'));
      const firstName = getCell(cells, columns, 'firstName') || splitName.firstName;
      const lastName = getCell(cells, columns, 'lastName') || splitName.lastName;
      const dobText = getCell(cells, columns, 'dob');
      return {
        rowNumber,
        firstName,
        lastName,
        searchName: foldSearchText(getFullName({ firstName, lastName })),
        dobCell: { text: dobText, ...readDate(dobText) },
        genderText: getCell(cells, columns, 'gender'),
        guardians: readGuardians(cells),
        hasExtraCells: cells.slice(headings.length).some(Boolean),
      };
    });
}

/** Without an `order`, only a date that can mean one day is read. */
function resolveDate(readings: DateReadings, order: DateOrder | undefined): string | null {
  if (order) return readings[order];
  const { dayFirst, monthFirst } = readings;
  return dayFirst && monthFirst && dayFirst !== monthFirst ? null : (dayFirst ?? monthFirst);
}

/** Joins the rows of one child, as in a file with a row per contact, into the first of them. */
function mergeRecords(records: ChildRecord[]): ChildRecord[] {
  const recordsByKey = new Map<string | number, ChildRecord>();
  for (const record of records) {
    const key = record.dob && !record.hasExtraCells ? getChildKey(record) : record.rowNumber;
    const firstRecord = recordsByKey.get(key);
    if (firstRecord) {
      firstRecord.guardians.push(...record.guardians);
      firstRecord.genderText ||= record.genderText;
    } else {
      recordsByKey.set(key, record);
    }
  }
  return [...recordsByKey.values()];
}

/** Reads a table as one row per child, with the questions that the user must answer before it can be imported. */
export function readFamilies(table: Table, choices: ImportChoices, today: string): FamilyReading {
  const columns = mapColumns(table, choices.columns);
  const records = readRecords(
    table,
    columns.filter(({ field }) => field !== 'ignore'),
  );
  const { order, question } = choices.dateOrder
    ? { order: choices.dateOrder }
    : settleDateOrder(records.map(({ dobCell }) => dobCell));
  const datedRecords = records.map((record) => ({ ...record, dob: resolveDate(record.dobCell, order) }));
  return {
    columns,
    questions: [...listColumnQuestions(columns), ...(question ? [question] : [])],
    rows: mergeRecords(datedRecords).map((record) => checkChildRecord(record, today)),
  };
}
