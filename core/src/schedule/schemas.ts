import * as z from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  timeSchema,
} from '../common/fields';

export const MAX_ROLL_CALL_TIMES = 12;

export const outingSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  groupId: z.string(),
  title: z.string(),
  place: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  leaderId: z.string().nullable(),
});
export type Outing = z.output<typeof outingSchema>;

export const rosterShiftSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  userId: z.string(),
  role: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
});
export type RosterShift = z.output<typeof rosterShiftSchema>;

/** A period on the organisation's wall clock. An `endTime` that is not after `startTime` is on the next day. */
export const wallClockPeriodSchema = z.object({ date: dateSchema, startTime: timeSchema, endTime: timeSchema });
export type WallClockPeriod = z.output<typeof wallClockPeriodSchema>;

/** Either two instants or a wall-clock period. */
export const periodInputSchema = wallClockPeriodSchema
  .extend({ startAt: instantInputSchema, endAt: instantInputSchema })
  .partial();
export type PeriodInput = z.output<typeof periodInputSchema>;

export const outingFieldsSchema = z.object({
  title: createTextSchema(100, 'Give the outing a name'),
  place: createTextSchema(100, 'Say where the group will be'),
  groupId: idSchema,
  leaderId: idSchema.nullish(),
});

export const shiftFieldsSchema = z.object({
  userId: idSchema,
  role: createTextSchema(60, 'Say what the shift is for'),
});

export const rollCallTimesSchema = z.object({ times: z.array(timeSchema).max(MAX_ROLL_CALL_TIMES) });

/** Another outing or shift that needs the same group or person at the same time. */
export const clashSchema = z.object({
  id: z.string(),
  /** The name of the group or person who is needed twice. */
  subjectName: z.string(),
  title: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
});
export type Clash = z.output<typeof clashSchema>;

export const dayScheduleSchema = z.object({
  outings: z.array(
    outingSchema.extend({
      groupName: z.string(),
      groupColour: z.string(),
      leaderName: z.string().nullable(),
      clashes: z.array(clashSchema),
    }),
  ),
  shifts: z.array(rosterShiftSchema.extend({ userName: z.string(), clashes: z.array(clashSchema) })),
  groups: z.array(z.object({ id: z.string(), name: z.string(), leaderId: z.string().nullable() })),
  staff: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type DaySchedule = z.output<typeof dayScheduleSchema>;
