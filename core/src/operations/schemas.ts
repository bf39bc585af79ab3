import * as z from 'zod';
import { instantSchema } from '../common/fields';

export const AUDIT_SUBJECT_KINDS = [
  'organisation',
  'user',
  'import',
  'session',
  'registration',
  'child',
  'payment',
  'refund',
  'paymentInstructions',
  'paymentReminders',
  'message',
  'emergency',
  'band',
  'group',
  'room',
  'medicalRecord',
] as const;
export type AuditSubjectKind = (typeof AUDIT_SUBJECT_KINDS)[number];

const auditDetailsSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]),
);
export type AuditDetails = z.output<typeof auditDetailsSchema>;

export const auditEntrySchema = z.object({
  id: z.number(),
  at: instantSchema,
  subjectKind: z.enum(AUDIT_SUBJECT_KINDS),
  /** What happened, in camel case, such as `rolesChanged`. */
  event: z.string(),
  subjectId: z.string().nullable(),
  /** The subject's current name. Null once a child is deleted. */
  subjectName: z.string().nullable(),
  /** Null for work that the server did by itself. */
  userName: z.string().nullable(),
  details: auditDetailsSchema,
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

const gatewayStatusSchema = z.object({
  state: z.enum(['notConfigured', 'untried', 'working', 'failing']),
  lastCalledAt: instantSchema.nullable(),
});
export type GatewayStatus = z.output<typeof gatewayStatusSchema>;

export const serviceStatusSchema = z.object({
  mail: gatewayStatusSchema.extend({ queuedCount: z.number(), lastError: z.string().nullable() }),
  payments: gatewayStatusSchema,
  push: gatewayStatusSchema,
});
export type ServiceStatus = z.output<typeof serviceStatusSchema>;
