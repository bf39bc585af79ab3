import * as z from 'zod';
import { LIMITS } from './limits';

/** Spread into the input of a paged list route. */
export const pageInputFields = {
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(100),
};

export interface PageInput {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
