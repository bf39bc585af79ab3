import * as z from 'zod';
import { STAFF_ROLES } from '../accounts/roles';
import { createOptionalTextSchema, dateSchema, idSchema } from '../common/fields';
import { emptySchema, type RouteTable } from '../common/route';
import { sessionSchema } from '../sessions/schemas';
import {
  clashSchema,
  dayScheduleSchema,
  outingFieldsSchema,
  outingSchema,
  periodInputSchema,
  rollCallTimesSchema,
  rosterShiftSchema,
  shiftFieldsSchema,
  wallClockPeriodSchema,
} from './schemas';

const MAX_COPY_TARGET_DAYS = 62;

const createFields = { id: idSchema.optional(), sessionId: idSchema, ...periodInputSchema.shape };
const updateFields = { id: idSchema, ...periodInputSchema.shape };

export const scheduleRoutes = {
  getDaySchedule: {
    method: 'GET',
    path: '/sessions/:id/schedule',
    summary: 'The outings and shifts that touch one day, each with its clashes, and the groups and staff to plan with',
    access: STAFF_ROLES,
    input: z.object({ id: idSchema, date: dateSchema }),
    references: { id: 'session' },
    output: dayScheduleSchema,
  },
  listClashes: {
    method: 'GET',
    path: '/schedule/clashes',
    summary: 'What a planned outing (`groupId`, `leaderId`, `place`) or shift (`userId`) would clash with',
    access: ['coordinator'],
    input: wallClockPeriodSchema.extend({
      id: idSchema.optional(),
      groupId: idSchema.optional(),
      leaderId: idSchema.optional(),
      place: createOptionalTextSchema(100).optional(),
      userId: idSchema.optional(),
    }),
    references: { groupId: 'group', leaderId: null, userId: null },
    output: z.object({ clashes: z.array(clashSchema) }),
  },
  copyScheduleDay: {
    method: 'POST',
    path: '/sessions/:id/schedule/copy',
    summary: 'Copy the outings and shifts that start on `fromDate` to other days, skipping those already there',
    access: ['coordinator'],
    input: z.object({
      id: idSchema,
      fromDate: dateSchema,
      toDates: z.array(dateSchema).min(1, 'Choose at least one day').max(MAX_COPY_TARGET_DAYS),
      includesOutings: z.boolean().default(true),
      includesShifts: z.boolean().default(true),
    }),
    references: { id: 'session' },
    output: z.object({ outingCount: z.number(), shiftCount: z.number() }),
  },
  setRollCallTimes: {
    method: 'PUT',
    path: '/sessions/:id/roll-call-times',
    summary: 'Set the times at which every group takes a roll call each day',
    access: ['coordinator'],
    input: rollCallTimesSchema.extend({ id: idSchema }),
    references: { id: 'session' },
    output: sessionSchema,
  },
  createOuting: {
    method: 'POST',
    path: '/outings',
    summary: 'Plan an outing, from `startAt` and `endAt` or from the camp’s own `date`, `startTime` and `endTime`',
    access: ['coordinator'],
    input: outingFieldsSchema.extend(createFields),
    references: { sessionId: 'session', groupId: 'group', leaderId: null },
    output: outingSchema,
  },
  updateOuting: {
    method: 'PATCH',
    path: '/outings/:id',
    summary: 'Change an outing',
    access: ['coordinator'],
    input: outingFieldsSchema.partial().extend(updateFields),
    references: { id: 'outing', groupId: 'group', leaderId: null },
    output: outingSchema,
  },
  deleteOuting: {
    method: 'DELETE',
    path: '/outings/:id',
    summary: 'Delete an outing',
    access: ['coordinator'],
    input: z.object({ id: idSchema }),
    references: { id: 'outing' },
    output: emptySchema,
  },
  createShift: {
    method: 'POST',
    path: '/roster-shifts',
    summary: 'Plan a shift, from `startAt` and `endAt` or from the camp’s own `date`, `startTime` and `endTime`',
    access: ['coordinator'],
    input: shiftFieldsSchema.extend(createFields),
    references: { sessionId: 'session', userId: null },
    output: rosterShiftSchema,
  },
  updateShift: {
    method: 'PATCH',
    path: '/roster-shifts/:id',
    summary: 'Change a shift',
    access: ['coordinator'],
    input: shiftFieldsSchema.partial().extend(updateFields),
    references: { id: 'rosterShift', userId: null },
    output: rosterShiftSchema,
  },
  deleteShift: {
    method: 'DELETE',
    path: '/roster-shifts/:id',
    summary: 'Delete a shift',
    access: ['coordinator'],
    input: z.object({ id: idSchema }),
    references: { id: 'rosterShift' },
    output: emptySchema,
  },
} as const satisfies RouteTable;
