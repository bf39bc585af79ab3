import { foldSearchText } from '../common/search';
import { getFullName } from '../registration/child';
import { readDate, detectDateOrder, type DateOrder, type DateReadings } from './birth-dates';
import { splitFullName } from './cells';
import { listColumnQuestions } from './column-questions';
import { getCell, mapColumns, type Column } from './columns';
import { checkChildRecord, getChildKey, type ChildRecord, type FamilyRow } from './family-row';
import { createGuardianReader } from './guardians';
import type { ImportChoices, ImportPreview } from './schemas';
import type { Table } from './table';

export type FamilyReading = Omit<ImportPreview, 'rows'> & { rows: FamilyRow[] };

const NOT_A_NAME = /^(\P{L}*$|((grand |sub)?totals?|summe|gesamt)\b)/u;

function readRecords({ headings, rows }: Table, columns: Column[]): Omit<ChildRecord, 'dob'>[] {
  const readGuardians = createGuardianReader(columns);
  return rows.map(({ rowNumber, cells }) => {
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

/** False for a row of totals, or one with nothing in the imported columns. */
function describesChild({ searchName, dobCell, guardians }: Omit<ChildRecord, 'dob'>): boolean {
  return guardians.length > 0 || Boolean(dobCell.dayFirst ?? dobCell.monthFirst) || !NOT_A_NAME.test(searchName);
}

/**
 * Joins the rows of one child into the first of them. Unless the file has a row per contact, a row with another
 * parent may be a namesake, so it stays apart and is marked.
 */
function mergeRecords(records: ChildRecord[], hasRowPerContact: boolean): ChildRecord[] {
  const firstRecordsByKey = new Map<string, ChildRecord>();
  return records.flatMap((record) => {
    if (!record.dob || record.hasExtraCells) return [record];
    const firstRecord = firstRecordsByKey.get(getChildKey(record));
    if (!firstRecord) {
      firstRecordsByKey.set(getChildKey(record), record);
      return [record];
    }
    const [firstEmail, email] = [firstRecord, record].map(({ guardians }) => guardians[0]?.email.toLowerCase());
    const namesAnotherParent = firstEmail && email && firstEmail !== email;
    if (namesAnotherParent && !hasRowPerContact) return [{ ...record, namesakeRowNumber: firstRecord.rowNumber }];
    firstRecord.guardians.push(...record.guardians);
    firstRecord.genderText ||= record.genderText;
    return [];
  });
}

/** Reads a table as one row per child, with the questions that the user must answer before it can be imported. */
export function readFamilies(table: Table, choices: ImportChoices, today: string): FamilyReading {
  const columns = mapColumns(table, choices.columns);
  const usedColumns = columns.filter(({ field }) => field !== 'ignore');
  const hasRowPerContact = usedColumns.some(({ field }) => field === 'contactType');
  const records = readRecords(table, usedColumns).filter(describesChild);
  const { order, question } = choices.dateOrder
    ? { order: choices.dateOrder }
    : detectDateOrder(records.map(({ dobCell }) => dobCell));
  const datedRecords = records.map((record) => ({ ...record, dob: resolveDate(record.dobCell, order) }));
  return {
    columns,
    questions: [...listColumnQuestions(columns), ...(question ? [question] : [])],
    rows: mergeRecords(datedRecords, hasRowPerContact).map((record) => checkChildRecord(record, today)),
  };
}
