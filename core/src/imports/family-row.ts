import { personNameSchema } from '../accounts/inputs';
import { formatCalendarDate } from '../common/date-format';
import { emailSchema, phoneSchema } from '../common/fields';
import { childDetailsSchema } from '../registration/inputs';
import type { DateReadings } from './birth-dates';
import { isUnreadable, parseGender, shortenCell } from './cells';
import type { GuardianCells } from './guardians';
import type { ImportRow } from './schemas';

const MAX_CAMPER_AGE = 25;

/** What a file says about one child, from one row or several. */
export interface ChildRecord {
  rowNumber: number;
  firstName: string;
  lastName: string;
  searchName: string;
  dobCell: DateReadings & { text: string };
  dob: string | null;
  genderText: string;
  guardians: GuardianCells[];
  hasExtraCells: boolean;
  namesakeRowNumber?: number;
}

/** A row before it is compared with the organisation's records. */
export type FamilyRow = Omit<ImportRow, 'outcome'> & { searchName: string };

/** Equal for two children with the same name and date of birth. */
export function getChildKey({ searchName, dob }: { searchName: string; dob: string | null }): string {
  return `${dob} ${searchName}`;
}

function quoteCell(text: string): string {
  return `“${shortenCell(text)}”`;
}

function findNameProblem({ firstName, lastName }: ChildRecord, parentName: string): string | undefined {
  // A spreadsheet writes "?" for a letter that the file's encoding lacks, and "#N/A" for a failed formula.
  const unreadableName = [firstName, lastName, parentName].find((name) => isUnreadable(name) || /\?|^#/.test(name));
  if (unreadableName) return `${quoteCell(unreadableName)} is unreadable. Correct it in the file`;
  if (!firstName) return 'Needs a first name';
  if (!lastName) return 'Needs a last name';
  const areNamesValid =
    childDetailsSchema.shape.firstName.safeParse(firstName).success &&
    childDetailsSchema.shape.lastName.safeParse(lastName).success &&
    (!parentName || personNameSchema.safeParse(parentName).success);
  return areNamesValid ? undefined : 'A name is too long';
}

function findDobProblem({ dob, dobCell }: ChildRecord, today: string): string | undefined {
  const { text, dayFirst, monthFirst } = dobCell;
  if (!text) return 'Needs a date of birth';
  if (!dayFirst && !monthFirst) return `${quoteCell(text)} isn’t a date with a day, a month and a year`;
  if (!dob) return `Check the order of day and month in ${quoteCell(text)}`;
  const isPlausible = dob <= today && parseInt(today) - parseInt(dob) <= MAX_CAMPER_AGE + 1;
  return isPlausible ? undefined : `${formatCalendarDate(dob)} can’t be a child’s date of birth`;
}

export function checkChildRecord(record: ChildRecord, today: string): FamilyRow {
  const { rowNumber, firstName, lastName, searchName, dob, genderText, guardians } = record;
  const { email = '', name = '', phone = '' } = guardians[0] ?? {};
  const gender = parseGender(genderText);
  const parentEmail = (email && emailSchema.safeParse(email).data) || null;
  const parentPhone = (phone && phoneSchema.safeParse(phone).data) || null;
  const otherEmails = new Set(guardians.map((guardian) => guardian.email.toLowerCase()));
  otherEmails.delete(email.toLowerCase());

  const problems = [
    record.hasExtraCells && 'Has more cells than there are headings, so its columns may have slipped',
    record.namesakeRowNumber !== undefined &&
      `Row ${record.namesakeRowNumber} has this name and date of birth too. Link or invite this parent from People`,
    findNameProblem(record, name),
    findDobProblem(record, today),
    !parentEmail && (email ? `${quoteCell(email)} isn’t an email address` : 'Needs a parent’s email'),
  ];
  const notes = [
    gender === undefined && `The gender ${quoteCell(genderText)} isn’t recognised, and is left blank`,
    phone && !parentPhone && `${quoteCell(phone)} isn’t a phone number, and is left blank`,
    otherEmails.size > 0 && `Other guardians can be linked afterwards: ${[...otherEmails].map(shortenCell).join(', ')}`,
  ];
  const isMessage = (message: string | false | undefined): message is string => Boolean(message);
  return {
    rowNumber,
    firstName,
    lastName,
    searchName,
    dob,
    gender: gender ?? null,
    parentEmail,
    parentName: name || null,
    parentPhone,
    problems: problems.filter(isMessage),
    notes: notes.filter(isMessage),
  };
}
