import { importsRoutes } from '@bunkbell/core/imports/routes';
import { defineArea } from '../platform/area';
import { importFamilies } from './import-families';
import { previewImport } from './preview-import';
import { getImportTemplate } from './template';

export const importsArea = defineArea({
  routes: importsRoutes,
  handlers: { previewImport, importFamilies, getImportTemplate },
});
