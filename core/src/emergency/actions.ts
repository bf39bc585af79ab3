import * as z from 'zod';
import { createOptionalTextSchema, idSchema, instantInputSchema, instantSchema } from '../common/fields';

const ACTION_KINDS = ['acknowledge', 'end', 'join', 'file'] as const;

export const overrideReasonSchema = createOptionalTextSchema(500);

export const emergencyActionInputSchema = z.object({
  id: idSchema,
  emergencyId: idSchema,
  kind: z.enum(ACTION_KINDS),
  /** For `join`, the emergency that the roll call is added to. For `acknowledge`, a late withdrawal. */
  targetId: idSchema.nullish(),
  /** For `end`. */
  overrideReason: overrideReasonSchema.nullish(),
  at: instantInputSchema,
});
export type EmergencyActionInput = z.output<typeof emergencyActionInputSchema>;

export const emergencyActionSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  emergencyId: z.string(),
  kind: z.enum(ACTION_KINDS),
  targetId: z.string().nullable(),
  overrideReason: z.string().nullable(),
  at: instantSchema,
  byUserId: z.string(),
});
export type EmergencyAction = z.output<typeof emergencyActionSchema>;

export const markWithdrawalInputSchema = z.object({
  id: idSchema,
  rollCallId: idSchema,
  childId: idSchema,
  markIds: z.array(idSchema).min(1).max(1000),
  at: instantInputSchema,
});
export type MarkWithdrawalInput = z.output<typeof markWithdrawalInputSchema>;

/** Takes back safe marks that were made by mistake. */
export const markWithdrawalSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  rollCallId: z.string(),
  childId: z.string(),
  markIds: z.array(z.string()),
  /** It reached the server after the emergency had ended. */
  isLate: z.boolean(),
  at: instantSchema,
  byUserId: z.string(),
});
export type MarkWithdrawal = z.output<typeof markWithdrawalSchema>;
