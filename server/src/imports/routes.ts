import { importsRoutes } from '@bunkbell/core/imports/routes';
import { defineArea } from '../platform/area';
import { createCsvDownload } from '../platform/csv';
import { importFamilies } from './import-families';
import { previewImport } from './preview-import';

const TEMPLATE_HEADINGS = [
  'First name',
  'Last name',
  'Date of birth',
  'Gender',
  'Parent name',
  'Parent email',
  'Parent phone',
];

function getImportTemplate() {
  return Promise.resolve(createCsvDownload('families.csv', TEMPLATE_HEADINGS, []));
}

export const importsArea = defineArea({
  routes: importsRoutes,
  handlers: { previewImport, importFamilies, getImportTemplate },
});
