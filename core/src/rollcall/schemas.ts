import * as z from 'zod';
import { createOptionalTextSchema, idSchema, instantInputSchema, instantSchema } from '../common/fields';
import { EMERGENCY_STATES, ROUTINE_STATES } from './marks';

const kindSchema = z.enum(['routine', 'emergency']);
const stateSchema = z.enum([...ROUTINE_STATES, ...EMERGENCY_STATES]);

export const rollCallSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  /** Null for an emergency, and for the children who have no group. */
  groupId: z.string().nullable(),
  kind: kindSchema,
  emergencyId: z.string().nullable(),
  /** Null unless the roll call was scheduled. */
  dueAt: instantSchema.nullable(),
  startedAt: instantSchema,
  startedBy: z.string(),
  closedAt: instantSchema.nullable(),
  closedBy: z.string().nullable(),
  /** Who had no mark when it was finished. */
  unmarkedChildIds: z.array(z.string()).nullable(),
  revision: z.number(),
});
export type RollCall = z.output<typeof rollCallSchema>;

export const rollCallInputSchema = z.object({
  id: idSchema,
  /** Needed only without a group. */
  sessionId: idSchema.nullish(),
  groupId: idSchema.nullable().default(null),
  kind: kindSchema.default('routine'),
  dueAt: instantInputSchema.nullable().default(null),
  startedAt: instantInputSchema,
  closedAt: instantInputSchema.nullable().default(null),
  unmarkedChildIds: z.array(idSchema).max(20_000).nullable().default(null),
});

export const rollMarkSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  rollCallId: z.string(),
  childId: z.string(),
  state: stateSchema,
  at: instantSchema,
  byUserId: z.string(),
  deviceId: z.string(),
});
export type RollMark = z.output<typeof rollMarkSchema>;

export const rollMarkInputSchema = z.object({
  id: idSchema,
  rollCallId: idSchema,
  childId: idSchema,
  state: stateSchema,
  at: instantInputSchema,
  deviceId: createOptionalTextSchema(100).default(''),
});
