import * as z from 'zod';
import { instantSchema } from '../common/fields';
import { emergencySchema } from './emergency';

export const boardSummarySchema = emergencySchema.extend({
  rollCallId: z.string(),
  counts: z.object({ safe: z.number(), unaccounted: z.number(), total: z.number() }),
});
export type BoardSummary = z.output<typeof boardSummarySchema>;

const timelineEntrySchema = z.object({
  at: instantSchema,
  kind: z.enum(['start', 'join', 'safe', 'withdrawal', 'end']),
  text: z.string(),
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const emergencyReportSchema = boardSummarySchema.extend({
  sessionName: z.string(),
  allSafeAt: instantSchema.nullable(),
  respondedStaffCount: z.number(),
  timeline: z.array(timelineEntrySchema),
  /** Unaccounted children first, then by name. */
  children: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      groupName: z.string().nullable(),
      safeAt: instantSchema.nullable(),
      markedByName: z.string().nullable(),
    }),
  ),
});
export type EmergencyReport = z.output<typeof emergencyReportSchema>;
