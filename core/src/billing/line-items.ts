import * as z from 'zod';
import { instantSchema } from '../common/fields';

const CHARGE_KINDS = ['fee', 'extra', 'discount'] as const;

export const lineItemSchema = z.object({
  id: z.string(),
  registrationId: z.string(),
  kind: z.enum([...CHARGE_KINDS, 'payment', 'refund']),
  /** Marks the lines that a rule has to recognise, so that none depends on a label. */
  purpose: z.enum(['deposit', 'siblingDiscount', 'reversal', 'transfer']).nullable(),
  label: z.string(),
  /** Positive for a charge or a refund, negative for a credit or a payment. */
  amountMinor: z.number(),
  dueDate: z.string().nullable(),
  /** Typed by the line's author. It is erased with the child, because it may name them. */
  reason: z.string().nullable(),
  authorName: z.string().nullable(),
  paymentId: z.string().nullable(),
  receiptNumber: z.number().nullable(),
  createdAt: instantSchema,
});
export type LineItem = z.output<typeof lineItemSchema>;

export function isCharge(line: Pick<LineItem, 'kind'>): boolean {
  return CHARGE_KINDS.some((kind) => kind === line.kind);
}
