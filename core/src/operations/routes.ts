import * as z from 'zod';
import { createOptionalTextSchema, dateSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { AUDIT_SUBJECT_KINDS, auditEntrySchema, serviceStatusSchema } from './schemas';

export const operationsRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 once the database answers',
    access: 'public',
    input: emptySchema,
    output: z.object({ status: z.literal('ok') }),
  },
  listAuditEntries: {
    method: 'GET',
    path: '/audit-entries',
    summary: 'The audit log, newest first. `search` matches the name of the user who acted',
    access: ['admin'],
    input: z.object({
      subjectKind: z.enum(AUDIT_SUBJECT_KINDS).optional(),
      date: dateSchema.optional(),
      search: createOptionalTextSchema(100).optional(),
      ...pageInputFields,
    }),
    output: createPageSchema(auditEntrySchema),
  },
  getServiceStatus: {
    method: 'GET',
    path: '/service-status',
    summary: 'Whether mail, payments and push are configured and working',
    access: ['admin'],
    input: emptySchema,
    output: serviceStatusSchema,
  },
  sendTestMail: {
    method: 'POST',
    path: '/service-status/test-mail',
    summary: 'Send a test mail to the caller now',
    access: ['admin'],
    input: emptySchema,
    output: emptySchema,
    skipsChangeEvent: true,
  },
  exportOrganisation: {
    method: 'GET',
    path: '/organisation/export',
    summary: 'The organisation’s non-medical data, as a zip of CSV files',
    access: ['admin'],
    input: emptySchema,
    output: 'file',
  },
  exportFamily: {
    method: 'GET',
    path: '/me/export',
    summary: 'What is held on the caller’s children, as a zip of CSV files and photos',
    access: ['parent'],
    input: emptySchema,
    output: 'file',
  },
} as const satisfies RouteTable;
