import * as z from 'zod';
import { createOptionalTextSchema, idSchema, instantInputSchema, instantSchema } from '../common/fields';

export const EMERGENCY_TYPES = ['evacuation', 'lockdown'] as const;
export type EmergencyType = (typeof EMERGENCY_TYPES)[number];

export const emergencyFormSchema = z.object({
  type: z.enum(EMERGENCY_TYPES),
  musterPoint: createOptionalTextSchema(100).nullish(),
  isDrill: z.boolean().default(false),
});
export type EmergencyForm = z.output<typeof emergencyFormSchema>;

/** A start as a phone uploads it. Its `id` is also the id of its roll call. */
export const emergencyStartSchema = emergencyFormSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  /** The latest emergency that the phone knew of. The start never joins that one, and ends it if it is still active. */
  previousId: idSchema.nullish(),
  startedAt: instantInputSchema,
});
export type EmergencyStart = z.output<typeof emergencyStartSchema>;

/** Every start is stored as one of these, and `status` says what became of it. */
export const emergencySchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  type: z.enum(EMERGENCY_TYPES),
  musterPoint: z.string().nullable(),
  isDrill: z.boolean(),
  /** Started by a staff member who is not a coordinator. */
  isAlarm: z.boolean(),
  previousId: z.string().nullable(),
  /**
   * `undecided` only until `applyEmergencyFacts` has run. `pending` awaits a coordinator, `joined` counts its marks for
   * `joinedToId`, and `filed` counts them for nothing.
   */
  status: z.enum(['undecided', 'active', 'ended', 'pending', 'joined', 'filed']),
  joinedToId: z.string().nullable(),
  startedBy: z.string(),
  startedAt: instantSchema,
  endedBy: z.string().nullable(),
  endedAt: instantSchema.nullable(),
  endReason: z.enum(['allClear', 'switchedType', 'countedAgain', 'realEmergency', 'stoodDown']).nullable(),
  overrideReason: z.string().nullable(),
  revision: z.number(),
});
export type Emergency = z.output<typeof emergencySchema>;

/** Whether the start became an emergency in its own right. */
export function isDeclared({ status }: Pick<Emergency, 'status'>): boolean {
  return status === 'active' || status === 'ended';
}

/** Whether children are still being counted for it. */
export function isOngoing({ status, endedAt }: Pick<Emergency, 'status' | 'endedAt'>): boolean {
  return endedAt === null && status !== 'joined';
}

/** The emergency whose board shows the roll call `id`. */
export function findBoardEmergency<Item extends Emergency>(
  all: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  const emergency = all.find((candidate) => candidate.id === id);
  return emergency?.joinedToId ? findBoardEmergency(all, emergency.joinedToId) : emergency;
}

export function createUndecidedEmergency(start: EmergencyStart, author: { id: string; roles: string[] }): Emergency {
  return {
    id: start.id,
    sessionId: start.sessionId,
    type: start.type,
    musterPoint: start.musterPoint || null,
    isDrill: start.isDrill,
    isAlarm: !author.roles.includes('coordinator'),
    previousId: start.previousId ?? null,
    status: 'undecided',
    joinedToId: null,
    startedBy: author.id,
    startedAt: start.startedAt,
    endedBy: null,
    endedAt: null,
    endReason: null,
    overrideReason: null,
    revision: 0,
  };
}
