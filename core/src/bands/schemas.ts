import * as z from 'zod';
import { instantSchema } from '../common/fields';

/** A tag's UID, normalised to upper-case hex. Readers often print it with separators. */
export const tagUidSchema = z
  .string()
  .overwrite((uid) => uid.replace(/[\s:-]/g, '').toUpperCase())
  .regex(/^[0-9A-F]{8,32}$/, 'A band’s id is its tag’s UID in hex');

export const bandSchema = z.object({
  id: z.string(),
  childId: z.string(),
  kind: z.enum(['tag', 'printed']),
  locked: z.boolean(),
  writtenAt: instantSchema,
  writtenBy: z.string(),
  /** Set once the band is replaced or reported lost. It is never cleared. */
  revokedAt: instantSchema.nullable(),
});
export type Band = z.output<typeof bandSchema>;

export const BAND_ACTIONS = ['written', 'locked', 'revoked'] as const;

export interface BandChange {
  bandId: string;
  childId: string;
  action: (typeof BAND_ACTIONS)[number];
  at: string;
  byUserId: string;
}
