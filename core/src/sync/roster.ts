import * as z from 'zod';
import { ALL_ROLES } from '../accounts/roles';
import { bandsRosterFields } from '../bands/sync';
import { instantSchema } from '../common/fields';
import { medicalRosterFields } from '../medical/sync';
import { outingSchema, rosterShiftSchema } from '../schedule/schemas';
import { SESSION_STATUSES } from '../sessions/status';

/** The registration statuses of the children on a roster. */
export const ROSTER_STATUSES = ['accepted', 'checkedIn', 'checkedOut'] as const;

export const rosterChildSchema = z.object({
  id: z.string(),
  registrationId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  /** On the session's first day. */
  age: z.number(),
  /** Sent to medics only. */
  dob: z.string().optional(),
  photoId: z.string().nullable(),
  status: z.enum(ROSTER_STATUSES),
  /** The latest check-in. */
  checkedInAt: instantSchema.nullable(),
  groupId: z.string().nullable(),
  roomId: z.string().nullable(),
  hasAllergy: z.boolean(),
  guardians: z.array(z.object({ id: z.string(), name: z.string(), phone: z.string().nullable() })),
  emergencyContacts: z.array(z.object({ name: z.string(), relationship: z.string(), phone: z.string() })),
  /** Who may collect the child, besides the guardians. */
  collectors: z.array(
    z.object({ id: z.string(), name: z.string(), relationship: z.string(), phone: z.string().nullish() }),
  ),
  withheldConsents: z.array(z.object({ key: z.string(), text: z.string() })),
});

export const rosterSchema = z.object({
  session: z.object({
    id: z.string(),
    name: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    status: z.enum(SESSION_STATUSES),
  }),
  /** Sorted by name. */
  children: z.array(rosterChildSchema),
  groups: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      colour: z.string(),
      leaderId: z.string().nullable(),
      isDeleted: z.boolean(),
    }),
  ),
  rooms: z.array(z.object({ id: z.string(), name: z.string(), building: z.string() })),
  outings: z.array(outingSchema.omit({ sessionId: true })),
  shifts: z.array(rosterShiftSchema.omit({ sessionId: true })),
  staff: z.array(
    z.object({ id: z.string(), name: z.string(), phone: z.string().nullable(), roles: z.array(z.enum(ALL_ROLES)) }),
  ),
  /** Every scheduled roll call time of the session. The server computes `dueAt`, since phones do no zone arithmetic. */
  rollCallSlots: z.array(z.object({ date: z.string(), time: z.string(), dueAt: instantSchema })),
  /** Children who left the roster but still exist. Phones keep their facts, in case they return. */
  cancelledChildIds: z.array(z.string()),
  ...bandsRosterFields,
  ...medicalRosterFields,
});

export type Roster = z.output<typeof rosterSchema>;
export type RosterChild = Roster['children'][number];
export type RosterGroup = Roster['groups'][number];
export type RollCallSlot = Roster['rollCallSlots'][number];
