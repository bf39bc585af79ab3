import { STAFF_ROLES } from '../accounts/roles';
import type { FactKindTable } from '../sync/fact-kind';
import { rollCallInputSchema, rollCallSchema, rollMarkInputSchema, rollMarkSchema } from './schemas';

export const rollcallFactKinds = {
  rollCalls: {
    access: STAFF_ROLES,
    schema: rollCallSchema,
    upload: { schema: rollCallInputSchema, timeFields: ['startedAt', 'closedAt'], order: 10 },
  },
  rollMarks: {
    access: STAFF_ROLES,
    schema: rollMarkSchema,
    upload: { schema: rollMarkInputSchema, timeFields: ['at'], order: 30 },
  },
} as const satisfies FactKindTable;
