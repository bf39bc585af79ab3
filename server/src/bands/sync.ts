import type { bandsFactKinds, bandsRosterFields } from '@bunkbell/core/bands/sync';
import type { ActorContext } from '../platform/context';
import type { FactStores, RosterPart, RosterSession } from '../sync/fact-store';

export const bandsFactStores: FactStores<typeof bandsFactKinds> = {};

export async function loadBandsRoster(
  _context: ActorContext,
  _session: RosterSession,
): Promise<RosterPart<typeof bandsRosterFields>> {
  return {};
}
