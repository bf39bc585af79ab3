import * as z from 'zod';
import { amountMinorSchema, createOptionalTextSchema, createTextSchema } from '../common/fields';
import { MANUAL_PAYMENT_METHODS, PAYMENT_METHODS } from './payments';

const positiveAmountSchema = amountMinorSchema.min(1, 'Enter an amount above zero');

export const paymentFormSchema = z.object({ amountMinor: positiveAmountSchema });

export const ADJUSTMENT_KINDS = ['extra', 'discount'] as const;

export const adjustmentFormSchema = z.object({
  kind: z.enum(ADJUSTMENT_KINDS),
  /** Positive for both kinds. */
  amountMinor: positiveAmountSchema,
  reason: createTextSchema(200, 'Say what this is for'),
});

export const manualPaymentFormSchema = z.object({
  method: z.enum(MANUAL_PAYMENT_METHODS),
  amountMinor: positiveAmountSchema,
  note: createOptionalTextSchema(200).optional(),
  /** Confirms an amount above the balance, which leaves the family in credit. */
  allowsOverpayment: z.boolean().optional(),
});

export const refundFormSchema = z.object({
  amountMinor: positiveAmountSchema,
  note: createTextSchema(200, 'Say why this is refunded'),
  /** Records a refund that was already made this way. The provider is not called. */
  externalMethod: z.enum(PAYMENT_METHODS).optional(),
});

export const resolutionFormSchema = z.object({
  outcome: z.enum(['completed', 'failed'], 'Choose what happened'),
  resolutionNote: createTextSchema(500, 'Write what the provider’s records show'),
});

export const paymentInstructionsSchema = z.object({ paymentInstructions: createOptionalTextSchema(2000) });
