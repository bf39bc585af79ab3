import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { extractEmail } from './cells';
import { getCell, type Column } from './columns';
import { isGuardianContactType } from './headings';
import { PARENT_FIELDS } from './schemas';

export interface GuardianCells {
  email: string;
  name: string;
  phone: string;
}

/** Equal for the columns of one guardian. It is empty for a plain "Parent …", "Parent 1 …" or unrecognised heading. */
function getGuardianKey({ owner = 'parent', ordinal = 1 }: Column): string {
  return `${owner === 'parent' ? '' : owner}${ordinal === 1 ? '' : ` ${ordinal}`}`;
}

/** One list of columns per guardian: numbered guardians by their number, and others from left to right. */
function groupGuardianColumns(columns: Column[]): Column[][] {
  const parentColumns = columns.filter(({ field }) => PARENT_FIELDS.some((parentField) => parentField === field));
  const describesOnePerson =
    uniq(parentColumns.map(({ field }) => field)).length === parentColumns.length &&
    uniq(parentColumns.map(getGuardianKey).filter(Boolean)).length <= 1 &&
    parentColumns.some(({ isChosen }) => isChosen);
  if (describesOnePerson) return [parentColumns];
  return sortBy(Object.values(groupBy(parentColumns, getGuardianKey)), [(group) => group[0]?.ordinal ?? 1]);
}

function readGuardian(cells: string[], columns: Column[]): GuardianCells {
  const nameParts = [getCell(cells, columns, 'parentFirstName'), getCell(cells, columns, 'parentLastName')];
  const emailCell = getCell(cells, columns, 'parentEmail');
  return {
    // A cell such as "none" or "-" is blank. Anything that resembles an address is kept, to be validated.
    email: /@|\w\.\w\w/.test(emailCell) ? extractEmail(emailCell) : '',
    name: getCell(cells, columns, 'parentName') || nameParts.join(' ').trim(),
    phone: getCell(cells, columns, 'parentPhone'),
  };
}

/** Returns a function that lists a row's guardians who have an email, in order. */
export function createGuardianReader(columns: Column[]): (cells: string[]) => GuardianCells[] {
  const allGroups = groupGuardianColumns(columns);
  const hasContactType = columns.some(({ field }) => field === 'contactType');
  const untypedGroups = allGroups.filter((group) => group.every(({ owner }) => owner !== 'contact'));

  function listGuardianGroups(contactType: string): Column[][] {
    if (!hasContactType || isGuardianContactType(contactType)) return allGroups;
    // Without "Contact …" columns, a contact type describes the whole row.
    return contactType && untypedGroups.length === allGroups.length ? [] : untypedGroups;
  }

  return (cells) =>
    listGuardianGroups(getCell(cells, columns, 'contactType'))
      .map((group) => readGuardian(cells, group))
      .filter(({ email }) => email);
}
