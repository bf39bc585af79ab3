import * as z from 'zod';
import { idSchema, instantInputSchema, instantSchema } from '../common/fields';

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

export const bandEventInputSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  childId: idSchema,
  bandId: z.union([z.string().regex(/^QR[0-9A-F]{16}$/), tagUidSchema]),
  action: z.enum(['written', 'locked', 'revoked']),
  at: instantInputSchema,
});

/** What a phone did to a band. */
export const bandEventSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  childId: z.string(),
  bandId: z.string(),
  action: bandEventInputSchema.shape.action,
  at: instantSchema,
  byUserId: z.string(),
});
export type BandEvent = z.output<typeof bandEventSchema>;

export type BandChange = Omit<BandEvent, 'id' | 'sessionId'>;
