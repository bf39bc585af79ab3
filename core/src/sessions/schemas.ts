import * as z from 'zod';
import { countDaysBetween } from '../common/dates';
import { createIntegerSchema, createOptionalTextSchema, createTextSchema, dateSchema } from '../common/fields';
import { SESSION_STATUSES } from './status';

const MAX_SESSION_DAYS = 366;

const consentSchema = z.object({
  key: z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/),
  text: createTextSchema(2000, 'Write what parents agree to'),
  required: z.boolean(),
});
export type SessionConsent = z.output<typeof consentSchema>;

export const DEFAULT_CONSENTS: SessionConsent[] = [
  { key: 'activities', text: 'My child may take part in the camp’s activities and outings.', required: true },
  {
    key: 'treatment',
    text: 'The camp may give first aid, and seek emergency treatment if I can’t be reached.',
    required: true,
  },
  { key: 'photos', text: 'Photos of my child may be shared with the camp’s families.', required: false },
];

export const sessionSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  description: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  capacity: z.number(),
  status: z.enum(SESSION_STATUSES),
  minAge: z.number().nullable(),
  maxAge: z.number().nullable(),
  consents: z.array(consentSchema),
  placesTaken: z.number(),
  waitlistCount: z.number(),
  feeMinor: z.number(),
  depositMinor: z.number(),
  dueDate: z.string().nullable(),
  siblingDiscountPercent: z.number(),
  extras: z.array(z.object({ id: z.string(), label: z.string(), amountMinor: z.number() })),
  rollCallTimes: z.array(z.string()),
});
export type Session = z.output<typeof sessionSchema>;

export const sessionFieldsSchema = z.object({
  name: createTextSchema(100, 'Give the session a name'),
  startDate: dateSchema,
  endDate: dateSchema,
  capacity: createIntegerSchema(1, 20_000),
  status: z.enum(SESSION_STATUSES).optional(),
  description: createOptionalTextSchema(2000).optional(),
  minAge: createIntegerSchema(0, 25).nullish(),
  maxAge: createIntegerSchema(0, 25).nullish(),
  consents: z
    .array(consentSchema)
    .max(20)
    .refine(
      (consents) => new Set(consents.map(({ key }) => key)).size === consents.length,
      'Each consent needs its own key',
    )
    .optional(),
});

/** `sessionFieldsSchema` with the rules that span several fields. */
export const sessionFormSchema = sessionFieldsSchema
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_SESSION_DAYS, {
    path: ['endDate'],
    error: 'A session lasts a year at most',
  })
  .refine(({ minAge, maxAge }) => (minAge ?? 0) <= (maxAge ?? Infinity), {
    path: ['maxAge'],
    error: 'The oldest age can’t be below the youngest',
  });

/** Zero while anyone is waitlisted, because a newcomer joins the back of the waitlist. */
export function countAvailablePlaces(session: Pick<Session, 'capacity' | 'placesTaken' | 'waitlistCount'>): number {
  return session.waitlistCount > 0 ? 0 : session.capacity - session.placesTaken;
}
