import { groupBy } from 'es-toolkit/array';
import { applyBandChanges } from './band-rules';
import type { Band, BandChange } from './schemas';

/** From the child who most needs a band to the one who needs it least. */
export const BAND_STATUSES = ['none', 'earlierStay', 'unlocked', 'printed', 'locked'] as const;
export type BandStatus = (typeof BAND_STATUSES)[number];

export type ActiveBand = Band & { status: BandStatus };

function getBandStatus(band: Band, isFromEarlierStay: boolean): BandStatus {
  if (isFromEarlierStay) return 'earlierStay';
  if (band.kind === 'printed') return 'printed';
  return band.locked ? 'locked' : 'unlocked';
}

/** Each child's bands that are not revoked, once `changes` are applied to a roster's. */
export function groupActiveBands(
  rosterBands: readonly (Band & { isFromEarlierStay: boolean })[],
  changes: readonly BandChange[],
): Record<string, ActiveBand[]> {
  const earlierIds = new Set(rosterBands.filter((band) => band.isFromEarlierStay).map((band) => band.id));
  const activeBands = applyBandChanges(rosterBands, changes)
    .filter((band) => band.revokedAt === null)
    .map((band) => ({ ...band, status: getBandStatus(band, earlierIds.has(band.id)) }));
  return groupBy(activeBands, (band) => band.childId);
}

/** An unlocked tag outranks a printed band, because it still needs attention. */
export function getChildBandStatus(bands: readonly ActiveBand[] = []): BandStatus {
  const statuses = ['locked', 'unlocked', 'printed', 'earlierStay'] as const;
  return statuses.find((status) => bands.some((band) => band.status === status)) ?? 'none';
}

export function needsBand(bands: readonly ActiveBand[] = []): boolean {
  return bands.every((band) => band.status === 'earlierStay');
}

/** The current state of one band. Only its own child's records are merged, because this runs at every scan. */
export function findBand(bandId: string, bands: readonly Band[], changes: readonly BandChange[]): Band | undefined {
  const link = bands.find(({ id }) => id === bandId) ?? changes.find((change) => change.bandId === bandId);
  const isSameChild = ({ childId }: { childId: string }) => childId === link?.childId;
  return applyBandChanges(bands.filter(isSameChild), changes.filter(isSameChild)).find(({ id }) => id === bandId);
}
