import * as z from 'zod';
import { idSchema } from '../common/fields';
import { emptySchema, type RouteTable } from '../common/route';
import { balanceSchema, familyBalanceSchema } from './balances';
import { paymentFormSchema, paymentInstructionsSchema } from './inputs';
import { paymentDetailSchema, paymentSchema } from './payments';

const registrationRead = {
  method: 'GET',
  access: ['parent', 'admin'],
  input: z.object({ id: idSchema }),
  references: { id: 'registration' },
} as const;
const paymentRead = { ...registrationRead, references: { id: 'payment' } } as const;

/** What a family uses to see and pay its balance. */
export const balanceRoutes = {
  getFamilyBalance: {
    method: 'GET',
    path: '/me/balance',
    summary: 'What the caller’s family owes, in total and for each registration',
    access: ['parent'],
    input: emptySchema,
    output: familyBalanceSchema,
  },
  getFamilyStatement: {
    method: 'GET',
    path: '/me/statement',
    summary: 'Every line of the caller’s family, as a PDF',
    access: ['parent'],
    input: emptySchema,
    output: 'file',
  },
  getBalance: {
    ...registrationRead,
    path: '/registrations/:id/balance',
    summary: 'A registration’s balance and lines, after briefly asking the provider about a pending payment',
    output: balanceSchema,
  },
  getStatement: {
    ...registrationRead,
    path: '/registrations/:id/statement',
    summary: 'A registration’s lines, as a PDF',
    output: 'file',
  },
  createPayment: {
    method: 'POST',
    path: '/payments',
    summary: 'Pay through the provider. A decline is `status: "failed"` with its `reason`',
    access: ['parent'],
    input: paymentFormSchema.extend({
      id: idSchema.optional(),
      registrationId: idSchema,
      /** Where the provider's checkout page sends the payer afterwards. */
      returnsTo: z.enum(['web', 'phone']).default('web'),
    }),
    references: { registrationId: 'registration' },
    output: paymentSchema,
  },
  getPayment: {
    ...paymentRead,
    path: '/payments/:id',
    summary: 'A payment or refund, after briefly asking the provider if it is pending',
    output: paymentDetailSchema,
  },
  getReceipt: {
    ...paymentRead,
    path: '/payments/:id/receipt',
    summary: 'The receipt of a completed payment or refund, as a PDF',
    output: 'file',
  },
  getPaymentInstructions: {
    method: 'GET',
    path: '/payment-instructions',
    summary: 'How to pay the organisation outside the app',
    access: ['parent', 'admin'],
    input: emptySchema,
    output: paymentInstructionsSchema,
  },
} as const satisfies RouteTable;
