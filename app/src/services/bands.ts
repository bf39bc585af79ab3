import type { BandReading } from '@bunkbell/core/bands/band-content';
import { isReadingRecognised } from '@bunkbell/core/bands/band-rules';
import { findBand, groupActiveBands } from '@bunkbell/core/bands/band-status';
import { bandsRoutes } from '@bunkbell/core/bands/routes';
import type { Band, BandEvent } from '@bunkbell/core/bands/schemas';
import type { RouteInput } from '@bunkbell/core/common/route';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useCampStore } from '../store/camp-store';
import { downloadFile } from './files';
import { createFactFields, recordFacts, syncNow } from './sync';

/** A child of one of the rosters on this device. */
export type SessionChild = RosterChild & { sessionId: string };

/** Of several rosters that list the child, it prefers that of `sessionId`, then one where they are checked in. */
export function findSessionChild(rosters: readonly Roster[], childId: string | undefined, sessionId?: string) {
  const matches = rosters.flatMap((roster) => {
    const child = getRosterIndex(roster).childrenById.get(childId ?? '');
    return child ? { roster, child: { ...child, sessionId: roster.session.id } } : [];
  });
  return (
    matches.find(({ child }) => child.sessionId === sessionId) ??
    matches.find(({ child }) => child.status === 'checkedIn') ??
    matches[0]
  );
}

export function findKnownBand(bandId: string): Band | undefined {
  const { rosters, facts } = useCampStore.getState();
  return findBand(
    bandId,
    rosters.flatMap((roster) => roster.bands),
    facts.bandEvents,
  );
}

export function identifyChild(reading: BandReading, sessionId?: string) {
  const band = findKnownBand(reading.bandId);
  if (!isReadingRecognised(reading, band)) return undefined;
  return findSessionChild(useCampStore.getState().rosters, band.childId, sessionId);
}

/** The bands of each child of `roster`, by child id, including changes that are not yet uploaded. */
export function useActiveBands(roster: Roster) {
  const bandEvents = useCampStore((camp) => camp.facts.bandEvents);
  return useMemo(() => groupActiveBands(roster.bands, bandEvents), [roster.bands, bandEvents]);
}

/** The time of the child's latest band record, which a new record must follow even on a slow clock. */
function getLatestBandTime(childId: string): string | undefined {
  const { rosters, facts } = useCampStore.getState();
  const bands = rosters.flatMap((roster) => roster.bands).filter((band) => band.childId === childId);
  const events = facts.bandEvents.filter((event) => event.childId === childId);
  return [...bands.map((band) => band.writtenAt), ...events.map((event) => event.at)].sort().at(-1);
}

export function recordBandEvent(child: SessionChild, bandId: string, action: BandEvent['action']): Promise<void> {
  const { id, at, byUserId } = createFactFields(getLatestBandTime(child.id));
  return recordFacts({
    bandEvents: [{ id, at, byUserId, bandId, action, childId: child.id, sessionId: child.sessionId }],
  });
}

export async function printBands(input: RouteInput<typeof bandsRoutes.printBands>): Promise<void> {
  // The server must know of a band that was just replaced, or it would print that code again.
  await syncNow();
  await downloadFile(bandsRoutes.printBands, input, t('bands:print.fileName'));
}
