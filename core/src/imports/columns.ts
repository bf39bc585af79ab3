import { shortenCell } from './cells';
import { isSingleColumnField } from './choices';
import { isGuardianOwner, parseHeading, type HeadingMeaning } from './headings';
import type { ImportChoices, ImportColumn, ImportField } from './schemas';
import type { Table } from './table';

type FieldsByAttribute = Partial<Record<NonNullable<HeadingMeaning['attribute']>, ImportField>>;

const CHILD_FIELD_BY_ATTRIBUTE: FieldsByAttribute = {
  firstName: 'firstName',
  lastName: 'lastName',
  name: 'fullName',
  dob: 'dob',
  gender: 'gender',
};
const PARENT_FIELD_BY_ATTRIBUTE: FieldsByAttribute = {
  firstName: 'parentFirstName',
  lastName: 'parentLastName',
  name: 'parentName',
  email: 'parentEmail',
  phone: 'parentPhone',
};
const CHILD_NAME_FIELDS: ImportField[] = ['firstName', 'lastName', 'fullName'];

export interface Column extends ImportColumn, HeadingMeaning {
  /** Whether the user set `field`. */
  isChosen: boolean;
}

function findContactTypeColumn(columns: Column[]): Column | undefined {
  const findContactColumn = (attribute: Column['attribute']) =>
    columns.find((column) => !column.isChosen && column.owner === 'contact' && column.attribute === attribute);
  return (
    columns.find(({ field }) => field === 'contactType') ??
    findContactColumn('type') ??
    (findContactColumn('email') && findContactColumn('relationship'))
  );
}

function getRecognisedField(column: Column, contactTypeColumn: Column | undefined): ImportField {
  const { attribute, owner, ordinal } = column;
  if (column === contactTypeColumn) return 'contactType';
  if (!attribute) return 'ignore';
  // A contact may be a neighbour, so their columns count only beside one that says who they are.
  const isTypedContact =
    owner === 'contact' && contactTypeColumn !== undefined && contactTypeColumn.ordinal === ordinal;
  if (isGuardianOwner(owner) || isTypedContact) return PARENT_FIELD_BY_ATTRIBUTE[attribute] ?? 'ignore';
  if (owner === 'contact' || ordinal !== undefined) return 'ignore';
  return CHILD_FIELD_BY_ATTRIBUTE[attribute] ?? 'ignore';
}

/** Whether `otherColumn` maps to the same field as `column`, with equal or higher precedence. */
function conflictsWithColumn(column: Column, otherColumn: Column): boolean {
  const isSameField = otherColumn.field === column.field;
  const areBothNames = CHILD_NAME_FIELDS.includes(column.field) && CHILD_NAME_FIELDS.includes(otherColumn.field);
  const overlaps = isSameField || (areBothNames && [column.field, otherColumn.field].includes('fullName'));
  if (otherColumn === column || !overlaps) return false;
  if (otherColumn.isChosen) return true;
  // Beside "Child's name", a plain "First name" is that of whoever filled in the form.
  if (otherColumn.owner !== column.owner) return otherColumn.owner === 'child';
  return isSameField || column.field === 'fullName';
}

/** Gives each column the field that the user chose, or else the one that its heading names unambiguously. */
export function mapColumns({ headings, rows }: Table, choices: ImportChoices['columns'] = []): Column[] {
  const describedColumns = headings.map((heading, index): Column => {
    const choice = choices.find((candidate) => candidate.index === index);
    return {
      ...parseHeading(heading),
      index,
      heading: heading || `Column ${index + 1}`,
      example: shortenCell(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
      field: choice?.field ?? 'ignore',
      isChosen: choice !== undefined,
    };
  });
  const contactTypeColumn = findContactTypeColumn(describedColumns);
  const columns = describedColumns.map((column) =>
    column.isChosen ? column : { ...column, field: getRecognisedField(column, contactTypeColumn) },
  );
  return columns.map((column) => {
    const isAmbiguous =
      !column.isChosen &&
      isSingleColumnField(column.field) &&
      columns.some((otherColumn) => conflictsWithColumn(column, otherColumn));
    return isAmbiguous ? { ...column, field: 'ignore' } : column;
  });
}

/** The first non-blank cell among the `columns` that hold `field`. */
export function getCell(cells: string[], columns: Column[], field: ImportField): string {
  const column = columns.find((candidate) => candidate.field === field && cells[candidate.index]);
  return (column && cells[column.index]) ?? '';
}
