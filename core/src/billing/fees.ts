import * as z from 'zod';
import { amountMinorSchema, createIntegerSchema, createTextSchema, dateSchema, idSchema } from '../common/fields';

export const MAX_EXTRA_COUNT = 20;

/** The extras that a parent chose, as ids from the session's `extras`. */
export const extraIdsSchema = z.array(idSchema).max(MAX_EXTRA_COUNT);

const extraInputSchema = z.object({
  id: idSchema.optional(),
  label: createTextSchema(80, 'Name the extra'),
  amountMinor: amountMinorSchema,
});

function hasUniqueIds(extras: { id?: string }[]): boolean {
  const ids = extras.flatMap(({ id }) => id ?? []);
  return new Set(ids).size === ids.length;
}

/** An omitted deposit is zero. Any other omitted field keeps its stored value. */
export const feesFormSchema = z
  .object({
    feeMinor: amountMinorSchema,
    depositMinor: amountMinorSchema.default(0),
    dueDate: dateSchema.nullish(),
    siblingDiscountPercent: createIntegerSchema(0, 100).optional(),
    extras: z
      .array(extraInputSchema)
      .max(MAX_EXTRA_COUNT)
      .refine(hasUniqueIds, 'Each extra needs its own id')
      .optional(),
  })
  .refine(({ feeMinor, depositMinor }) => depositMinor <= feeMinor, {
    path: ['depositMinor'],
    error: 'The deposit is part of the fee, so it can’t be more',
  });
