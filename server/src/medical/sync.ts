import type { medicalFactKinds, medicalRosterFields } from '@bunkbell/core/medical/sync';
import type { ActorContext } from '../platform/context';
import type { FactStores, RosterPart, RosterSession } from '../sync/fact-store';

export const medicalFactStores: FactStores<typeof medicalFactKinds> = {};

export async function loadMedicalRoster(
  _context: ActorContext,
  _session: RosterSession,
): Promise<RosterPart<typeof medicalRosterFields>> {
  return {};
}
