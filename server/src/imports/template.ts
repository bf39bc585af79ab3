import { createCsvDownload } from '../platform/csv';

const TEMPLATE_HEADINGS = [
  'First name',
  'Last name',
  'Date of birth',
  'Gender',
  'Parent name',
  'Parent email',
  'Parent phone',
];

export function getImportTemplate() {
  return Promise.resolve(createCsvDownload('families.csv', TEMPLATE_HEADINGS, []));
}
