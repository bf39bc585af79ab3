import type { Column } from './columns';
import type { ImportField, ImportQuestion } from './schemas';

const REQUIRED_FIELD_NAMES = {
  firstName: 'the child’s first name',
  lastName: 'the child’s last name',
  dob: 'the child’s date of birth',
  parentEmail: 'the parent’s email',
};

type RequiredField = keyof typeof REQUIRED_FIELD_NAMES;

function createOption(label: string, { index }: Column, field: ImportField, example?: string) {
  return { label, example, choices: { columns: [{ index, field }] } };
}

function createEmailOwnerQuestion(column: Column): ImportQuestion {
  return {
    kind: 'column',
    message: `Whose address is in “${column.heading}”? That person gets the invite, and sees the child’s medical details.`,
    options: [
      createOption('A parent’s or guardian’s', column, 'parentEmail'),
      createOption('The child’s own, or someone else’s', column, 'ignore'),
    ],
  };
}

function createFieldQuestion(field: RequiredField, freeColumns: Column[]): ImportQuestion {
  const candidates = freeColumns.filter(
    ({ attribute, example }) => (attribute === 'email' || example.includes('@')) === (field === 'parentEmail'),
  );
  if (field === 'parentEmail' && candidates.length === 1 && candidates[0])
    return createEmailOwnerQuestion(candidates[0]);
  const options = candidates.flatMap((column) => [
    createOption(column.heading, column, field, column.example),
    ...(field === 'firstName' && /^\D+ \D+$/.test(column.example)
      ? [createOption(`${column.heading}, with the last name too`, column, 'fullName', column.example)]
      : []),
  ]);
  const fieldName = REQUIRED_FIELD_NAMES[field];
  const message =
    options.length > 0
      ? `Which column holds ${fieldName}?`
      : `No column holds ${fieldName}. Add one to the file, and choose the file again.`;
  return { kind: 'column', message, options };
}

/** One question for each required field that no column holds. */
export function listColumnQuestions(columns: Column[]): ImportQuestion[] {
  const mappedFields = columns.flatMap(({ field }) => (field === 'fullName' ? ['firstName', 'lastName'] : [field]));
  const freeColumns = columns.filter(({ field, isChosen, example }) => field === 'ignore' && !isChosen && example);
  return (Object.keys(REQUIRED_FIELD_NAMES) as RequiredField[])
    .filter((field) => !mappedFields.includes(field))
    .map((field) => createFieldQuestion(field, freeColumns));
}
