import { groupBy, sortBy } from 'es-toolkit/array';
import { getBandKind, type BandReading } from './band-content';
import type { Band, BandChange } from './schemas';

export const WRITE_REFUSAL_MESSAGES = {
  locked: 'Locked – cannot rewrite',
  assigned: 'Band already assigned',
  revoked: 'This band was replaced',
} as const;
export type WriteRefusal = keyof typeof WRITE_REFUSAL_MESSAGES;

/** Why the recorded `band` cannot be linked to `childId`. Linking a band again to its own child is allowed. */
export function findLinkRefusal(childId: string, band: Band | undefined): WriteRefusal | undefined {
  if (!band || (band.childId === childId && !band.revokedAt)) return undefined;
  if (band.locked) return 'locked';
  return band.childId === childId ? 'revoked' : 'assigned';
}

/**
 * Why `tag` cannot be written for `childId`, given the `band` recorded under its UID. A read-only tag that holds this
 * child's id, and is not recorded as locked, is accepted: its lock succeeded without being reported.
 */
export function findWriteRefusal(
  childId: string,
  tag: { childId: string | null; isReadOnly: boolean },
  band: Band | undefined,
): WriteRefusal | undefined {
  if (band?.locked || (tag.isReadOnly && tag.childId !== childId)) return 'locked';
  if (tag.childId !== null && tag.childId !== childId) return 'assigned';
  return findLinkRefusal(childId, band);
}

/** A reading counts only when its content agrees with the link recorded under its id. */
export function isReadingRecognised(reading: BandReading, band: Band | undefined): band is Band {
  return band !== undefined && band.revokedAt === null && band.childId === reading.childId;
}

export function applyBandChange(
  band: Band | undefined,
  { bandId, childId, action, at, byUserId }: BandChange,
): Band | undefined {
  if (band && band.childId !== childId) return band;
  if (action === 'revoked') return band && { ...band, revokedAt: band.revokedAt ?? at };
  const locked = action === 'locked';
  if (band) return { ...band, locked: band.locked || locked };
  return {
    id: bandId,
    childId,
    kind: getBandKind(bandId),
    locked,
    writtenAt: at,
    writtenBy: byUserId,
    revokedAt: null,
  };
}

/** A child has one tag and one printed band at most. Each is revoked when the next of its kind is written. */
function revokeReplacedBands(bands: Band[]): Band[] {
  const bandsByOwner = groupBy(sortBy(bands, ['writtenAt', 'id']), (band) => `${band.childId} ${band.kind}`);
  return Object.values(bandsByOwner).flatMap((ownBands) =>
    ownBands.map((band, index) => ({ ...band, revokedAt: band.revokedAt ?? ownBands[index + 1]?.writtenAt ?? null })),
  );
}

/** The state of `bands` after `changes`. Applying a change twice does nothing, and a band never changes child. */
export function applyBandChanges(bands: readonly Band[], changes: readonly BandChange[]): Band[] {
  const bandsById = new Map(bands.map((band) => [band.id, band]));
  for (const change of sortBy(changes, ['at'])) {
    const band = applyBandChange(bandsById.get(change.bandId), change);
    if (band) bandsById.set(band.id, band);
  }
  return revokeReplacedBands([...bandsById.values()]);
}
