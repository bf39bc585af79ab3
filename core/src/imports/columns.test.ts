import { expect, test } from 'vitest';
import { mapColumns } from './columns';

const mapHeadings = (...headings: string[]) =>
  mapColumns({ headings, knownHeadingCount: 0, rows: [] }).map(({ field }) => field);

test.each([
  ['FIRST_NAME', 'firstName'],
  ['Child’s forename *', 'firstName'],
  ['lastName', 'lastName'],
  ['D.O.B.', 'dob'],
  ['Date of birth (dd/mm/yyyy)', 'dob'],
  ['Parent/Guardian E-mail Address', 'parentEmail'],
  ['PARENTEMAIL', 'parentEmail'],
  ['Mum’s mobile', 'parentPhone'],
  ['Parent', 'parentName'],
])('%j is %s', (heading, field) => {
  expect(mapHeadings(heading)).toEqual([field]);
});

test.each([
  'Email',
  'Student email',
  'Contact email',
  'Emergency contact email',
  'Grandparent email',
  'Parent’s doctor email',
  'Parent date of birth',
  'School name',
])('%j is left for the user to decide', (heading) => {
  expect(mapHeadings(heading)).toEqual(['ignore']);
});

test('neither of two equal headings is taken for the child’s', () => {
  expect(mapHeadings('First name', 'First name')).toEqual(['ignore', 'ignore']);
});

test('a heading that names the child wins over plain name headings', () => {
  expect(mapHeadings('First name', 'Last name', 'Camper name')).toEqual(['ignore', 'ignore', 'fullName']);
});
