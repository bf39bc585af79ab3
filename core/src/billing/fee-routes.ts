import * as z from 'zod';
import { idSchema } from '../common/fields';
import type { RouteTable } from '../common/route';
import { sessionSchema } from '../sessions/schemas';
import { feesFormSchema } from './fees';

export const feeRoutes = {
  setSessionFees: {
    method: 'PUT',
    path: '/sessions/:id/fees',
    summary: 'Set a session’s fee, deposit, due date, sibling discount and extras, for later registrations',
    access: ['admin'],
    input: feesFormSchema.safeExtend({ id: idSchema }),
    references: { id: 'session' },
    output: sessionSchema,
  },
  getSiblingEligibility: {
    method: 'GET',
    path: '/me/sibling-eligibility',
    summary: 'Whether a child would get a session’s sibling discount. Without `childId`, a new child of the caller',
    access: ['parent'],
    input: z.object({ childId: idSchema.optional() }),
    references: { childId: 'child' },
    output: z.object({ hasSibling: z.boolean() }),
  },
} as const satisfies RouteTable;
