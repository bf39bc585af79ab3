import * as z from 'zod';
import { STAFF_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import type { RouteTable } from '../common/route';
import { bandSchema, tagUidSchema } from './schemas';

export const bandsRoutes = {
  createBand: {
    method: 'POST',
    path: '/bands',
    summary: 'Link a tag to a child, or record its lock. The child’s previous tag is revoked',
    access: STAFF_ROLES,
    input: z.object({ id: tagUidSchema, childId: idSchema, locked: z.boolean().default(false) }),
    references: { childId: 'child' },
    output: bandSchema,
  },
  printBands: {
    method: 'POST',
    path: '/bands/print',
    summary: 'QR bands as a PDF, for a session, a group or a child. A child who has one gets the same code again',
    access: STAFF_ROLES,
    input: z.object({
      sessionId: idSchema,
      groupId: idSchema.optional(),
      childId: idSchema.optional(),
      skipsChildrenWithTags: z.boolean().default(false),
    }),
    references: { sessionId: 'session', groupId: 'group', childId: 'child' },
    output: 'file',
  },
} as const satisfies RouteTable;
