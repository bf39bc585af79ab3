import * as z from 'zod';
import { STAFF_ROLES } from '../accounts/roles';
import type { FactKindTable } from '../sync/fact-kind';
import { bandEventInputSchema, bandEventSchema, bandSchema } from './schemas';

export const bandsFactKinds = {
  bandEvents: {
    access: STAFF_ROLES,
    schema: bandEventSchema,
    upload: { schema: bandEventInputSchema, timeFields: ['at'], order: 90 },
  },
} as const satisfies FactKindTable;

export const bandsRosterFields = {
  /** Includes revoked bands, so that a phone refuses to write them again. */
  bands: z.array(bandSchema.extend({ isFromEarlierStay: z.boolean() })),
};
