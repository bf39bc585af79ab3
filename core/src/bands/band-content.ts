import { idSchema } from '../common/fields';
import type { Band } from './schemas';

/** No UID starts with it, because a UID is hex. */
export const PRINTED_BAND_ID_PREFIX = 'QR';

/** What a scan reads from a tag or a QR code. `childId` is null when the content is not a child's id. */
export interface BandReading {
  bandId: string;
  childId: string | null;
}

export function getBandKind(bandId: string): Band['kind'] {
  return bandId.startsWith(PRINTED_BAND_ID_PREFIX) ? 'printed' : 'tag';
}

export function parseChildId(text: string | null | undefined): string | null {
  return idSchema.safeParse(text).data ?? null;
}

/** Upper case, which QR's alphanumeric mode packs into fewer and so larger modules. */
export function formatQrText(band: Pick<Band, 'id' | 'childId'>): string {
  return `${band.id}:${band.childId}`.toUpperCase();
}

export function parseQrText(text: string): BandReading {
  const [bandId = '', childId] = text.split(':');
  return { bandId, childId: getBandKind(bandId) === 'printed' ? parseChildId(childId) : null };
}
