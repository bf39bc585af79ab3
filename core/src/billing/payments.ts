import * as z from 'zod';
import { instantSchema } from '../common/fields';

export const MANUAL_PAYMENT_METHODS = ['transfer', 'cash', 'cheque'] as const;
export const PAYMENT_METHODS = ['online', ...MANUAL_PAYMENT_METHODS] as const;

/** A payment, or with `kind: 'refund'` the return of part or all of one. A completed refund has the status `refunded`. */
export const paymentSchema = z.object({
  id: z.string(),
  registrationId: z.string(),
  kind: z.enum(['payment', 'refund']),
  refundedPaymentId: z.string().nullable(),
  method: z.enum(PAYMENT_METHODS),
  amountMinor: z.number(),
  status: z.enum(['pending', 'captured', 'failed', 'refunded']),
  providerRef: z.string().nullable(),
  /** The provider's page, while the payment is pending. */
  checkoutUrl: z.string().nullable(),
  /** Why it failed. */
  reason: z.string().nullable(),
  /** Typed by the admin who recorded or refunded it. */
  note: z.string().nullable(),
  receiptNumber: z.number().nullable(),
  createdAt: instantSchema,
  settledAt: instantSchema.nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

export const paymentDetailSchema = paymentSchema.extend({
  /** Null once the child is deleted. */
  childName: z.string().nullable(),
  sessionName: z.string(),
  authorName: z.string().nullable(),
  /** Completed and pending refunds of this payment. */
  refundedMinor: z.number(),
  canRefundThroughProvider: z.boolean(),
  /** What an admin found in the provider's records. Null for a parent. */
  resolutionNote: z.string().nullable(),
});
export type PaymentDetail = z.output<typeof paymentDetailSchema>;
