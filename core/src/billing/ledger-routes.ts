import * as z from 'zod';
import { createOptionalTextSchema, idSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { createPageSchema, pageInputFields } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { registrationSchema } from '../registration/schemas';
import { BALANCE_FILTERS, balanceSummarySchema, moneyOverviewSchema } from './balances';
import { extraIdsSchema } from './fees';
import {
  adjustmentFormSchema,
  manualPaymentFormSchema,
  paymentInstructionsSchema,
  refundFormSchema,
  resolutionFormSchema,
} from './inputs';
import { lineItemSchema } from './line-items';
import { paymentDetailSchema, paymentSchema } from './payments';

const registrationEntryFields = { id: idSchema.optional(), registrationId: idSchema };

/** What an admin uses to keep and reconcile the ledger. */
export const ledgerRoutes = {
  createAdjustment: {
    method: 'POST',
    path: '/line-items',
    summary: 'Add an extra or a discount to a registration, with a reason',
    access: ['admin'],
    input: adjustmentFormSchema.extend(registrationEntryFields),
    references: { registrationId: 'registration' },
    output: lineItemSchema,
  },
  recordManualPayment: {
    method: 'POST',
    path: '/manual-payments',
    summary: 'Record cash, a cheque or a bank transfer as a captured payment',
    access: ['admin'],
    input: manualPaymentFormSchema.extend(registrationEntryFields),
    references: { registrationId: 'registration' },
    output: paymentSchema,
  },
  createRefund: {
    method: 'POST',
    path: '/refunds',
    summary: 'Refund part or all of a payment: through the provider where it can, and otherwise as a record',
    access: ['admin'],
    input: refundFormSchema.extend({ id: idSchema.optional(), paymentId: idSchema }),
    references: { paymentId: 'payment' },
    output: paymentSchema,
  },
  resolvePayment: {
    method: 'POST',
    path: '/payments/:id/resolve',
    summary: 'Settle a stuck payment or refund from the provider’s own records',
    access: ['admin'],
    input: resolutionFormSchema.extend({ id: idSchema }),
    references: { id: 'payment' },
    output: paymentSchema,
  },
  moveRegistration: {
    method: 'POST',
    path: '/registration-moves',
    summary: 'Replace a registration with one in another session. What was paid follows',
    access: ['admin'],
    input: z.object({ ...registrationEntryFields, sessionId: idSchema, extraIds: extraIdsSchema.optional() }),
    references: { registrationId: 'registration', sessionId: 'session', extraIds: null },
    output: registrationSchema,
  },
  sendReminders: {
    method: 'POST',
    path: '/payment-reminders',
    summary: 'Mail a reminder for each registration that owes and has had none today',
    access: ['admin'],
    input: z.object({ registrationIds: z.array(idSchema).min(1).max(LIMITS.pageSize) }),
    references: { registrationIds: 'registration' },
    output: z.object({ sentCount: z.number() }),
  },
  setPaymentInstructions: {
    method: 'PUT',
    path: '/payment-instructions',
    summary: 'Set how to pay the organisation outside the app',
    access: ['admin'],
    input: paymentInstructionsSchema,
    output: paymentInstructionsSchema,
  },
  getMoneyOverview: {
    method: 'GET',
    path: '/money',
    summary: 'Charged, collected, owed and overdue for each session, and collections by week',
    access: ['admin'],
    input: emptySchema,
    output: moneyOverviewSchema,
  },
  listBalances: {
    method: 'GET',
    path: '/balances',
    summary: 'Registrations with their balances, the most overdue first',
    access: ['admin'],
    input: z.object({
      filter: z.enum(BALANCE_FILTERS).default('all'),
      sessionId: idSchema.optional(),
      search: createOptionalTextSchema(100).optional(),
      ...pageInputFields,
    }),
    references: { sessionId: 'session' },
    output: createPageSchema(balanceSummarySchema),
  },
  listPendingPayments: {
    method: 'GET',
    path: '/pending-payments',
    summary: 'Payments and refunds that are still processing, oldest first',
    access: ['admin'],
    input: z.object(pageInputFields),
    output: createPageSchema(paymentDetailSchema),
  },
  exportLedger: {
    method: 'GET',
    path: '/ledger',
    summary: 'Every line of the organisation or of one session, as CSV',
    access: ['admin'],
    input: z.object({ sessionId: idSchema.optional() }),
    references: { sessionId: 'session' },
    output: 'file',
  },
} as const satisfies RouteTable;
