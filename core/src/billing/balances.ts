import * as z from 'zod';
import { REGISTRATION_STATUSES } from '../registration/status';
import { lineItemSchema } from './line-items';
import { paymentSchema } from './payments';

export const balanceSummarySchema = z.object({
  registrationId: z.string(),
  status: z.enum(REGISTRATION_STATUSES),
  /** Null once the child is deleted. */
  child: z
    .object({ id: z.string(), firstName: z.string(), lastName: z.string(), photoId: z.string().nullable() })
    .nullable(),
  parentName: z.string().nullable(),
  sessionId: z.string(),
  sessionName: z.string(),
  /** Fees and extras, less discounts. */
  chargedMinor: z.number(),
  /** Payments, less refunds. */
  paidMinor: z.number(),
  balanceMinor: z.number(),
  overdueMinor: z.number(),
  /** The due date of the earliest charge that is not paid in full. */
  dueDate: z.string().nullable(),
  hasPendingPayment: z.boolean(),
  remindedOn: z.string().nullable(),
});
export type BalanceSummary = z.output<typeof balanceSummarySchema>;

export const balanceSchema = balanceSummarySchema.extend({
  lineItems: z.array(lineItemSchema),
  pendingPayment: paymentSchema.nullable(),
  /** The latest payment or refund, if it failed. */
  failedPayment: paymentSchema.nullable(),
});
export type Balance = z.output<typeof balanceSchema>;

export const familyBalanceSchema = z.object({
  items: z.array(balanceSummarySchema),
  /** The sum of the positive balances. One registration's credit does not pay for another. */
  owedMinor: z.number(),
  overdueMinor: z.number(),
  dueDate: z.string().nullable(),
});
export type FamilyBalance = z.output<typeof familyBalanceSchema>;

export const BALANCE_FILTERS = ['owing', 'overdue', 'credit', 'all'] as const;
export type BalanceFilter = (typeof BALANCE_FILTERS)[number];

/** `chargedMinor − collectedMinor = owedMinor − creditMinor`. */
const moneyTotalsSchema = z.object({
  chargedMinor: z.number(),
  collectedMinor: z.number(),
  owedMinor: z.number(),
  overdueMinor: z.number(),
  creditMinor: z.number(),
});
export type MoneyTotals = z.output<typeof moneyTotalsSchema>;

export const moneyOverviewSchema = z.object({
  totals: moneyTotalsSchema,
  sessions: z.array(moneyTotalsSchema.extend({ sessionId: z.string(), sessionName: z.string(), feeMinor: z.number() })),
  /** Payments less refunds in each recent week, oldest first. */
  weeks: z.array(z.object({ startDate: z.string(), collectedMinor: z.number() })),
});
export type MoneyOverview = z.output<typeof moneyOverviewSchema>;
