import * as z from 'zod';
import { countDaysBetween } from '../common/dates';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  instantSchema,
  timeSchema,
} from '../common/fields';

const MAX_ORDER_DAYS = 731;

export const orderFormSchema = z
  .object({
    drug: createTextSchema(200, 'Enter the medicine’s name'),
    dose: createTextSchema(200, 'Enter the dose'),
    route: createOptionalTextSchema(100).default(''),
    instructions: createOptionalTextSchema(1000).default(''),
    times: z
      .array(timeSchema)
      .max(24)
      .overwrite((times) => [...new Set(times)].sort())
      .default([]),
    startDate: dateSchema,
    endDate: dateSchema,
    prn: z.boolean().default(false),
    minIntervalHours: z.number('Enter a number').min(0.05).max(168).nullable().default(null),
    /** In any 24 hours. */
    maxDailyDoses: createIntegerSchema(1, 48).nullable().default(null),
  })
  .refine(({ prn, times }) => prn || times.length > 0, { path: ['times'], error: 'Add at least one time' })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_ORDER_DAYS, {
    path: ['endDate'],
    error: 'An order lasts two years at most',
  });
export type OrderFields = z.output<typeof orderFormSchema>;

export const reasonFormSchema = z.object({ reason: createTextSchema(1000, 'Give a reason') });

export const medicationOrderSchema = z.object({
  id: z.string(),
  /** Shared by an order and every order that replaces it. */
  lineId: z.string(),
  childId: z.string(),
  drug: z.string(),
  dose: z.string(),
  route: z.string(),
  instructions: z.string(),
  times: z.array(z.string()),
  /** The replaced order's times, where they still apply on the day of the change. */
  carriedTimes: z.array(z.string()).nullable(),
  startDate: z.string(),
  endDate: z.string(),
  prn: z.boolean(),
  minIntervalHours: z.number().nullable(),
  maxDailyDoses: z.number().nullable(),
  byUserName: z.string(),
  createdAt: instantSchema,
  /** Whether doses that were already over at `createdAt` are left out. */
  skipsPastDoses: z.boolean(),
  /** When the order was replaced or stopped. */
  endedAt: instantSchema.nullable(),
  /** Null unless the order was stopped. */
  stopReason: z.string().nullable(),
  stoppedByUserName: z.string().nullable(),
});
export type MedicationOrder = z.output<typeof medicationOrderSchema>;

/** An order with its dose times as instants, which only the server can compute. */
export const scheduledOrderSchema = medicationOrderSchema.extend({ dueInstants: z.array(instantSchema) });
export type ScheduledOrder = z.output<typeof scheduledOrderSchema>;

/** Neither replaced, stopped nor past its last day. It may start after `today`. */
export function isOrderCurrent(order: MedicationOrder, today: string): boolean {
  return order.endedAt === null && order.endDate >= today;
}

export function getOrderTitle({ drug, dose }: { drug: string; dose: string }): string {
  return `${drug} · ${dose}`;
}

export function findOrderForDrug(orders: MedicationOrder[], drug: string, today: string): MedicationOrder | undefined {
  return orders.find((order) => isOrderCurrent(order, today) && order.drug.toLowerCase() === drug.trim().toLowerCase());
}
