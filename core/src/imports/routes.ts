import { idSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { emptySchema, type RouteTable } from '../common/route';
import { importInputSchema, importPreviewSchema, importResultSchema } from './schemas';

const uploadRoute = { method: 'POST', access: ['admin'], upload: { maxBytes: LIMITS.importBytes } } as const;

export const importsRoutes = {
  previewImport: {
    ...uploadRoute,
    path: '/imports/preview',
    summary: 'Read a CSV or xlsx file of families, and change nothing',
    input: importInputSchema,
    output: importPreviewSchema,
    skipsChangeEvent: true,
  },
  importFamilies: {
    ...uploadRoute,
    path: '/imports',
    summary: 'Add a file’s new parents and children in one transaction. Nobody is mailed',
    input: importInputSchema.extend({ id: idSchema.optional() }),
    output: importResultSchema,
  },
  getImportTemplate: {
    method: 'GET',
    path: '/imports/template',
    summary: 'An empty CSV file with headings that the import recognises',
    access: ['admin'],
    input: emptySchema,
    output: 'file',
  },
} as const satisfies RouteTable;
