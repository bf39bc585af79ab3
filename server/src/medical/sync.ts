import type { medicalFactKinds, medicalRosterFields } from '@bunkbell/core/medical/sync';
import type { ActorContext } from '../platform/context';
import type { FactStores, RosterPart, RosterSession } from '../sync/fact-store';
import { auditEntriesDownload } from './audit-downloads';
import { selectClinicVisits, selectDoseRecords } from './read-facts';
import { loadMedicalSection } from './read-roster';
import { selectWinningDoseRecords, storeClinicVisits, storeDoseRecords } from './store-facts';

export const medicalFactStores: FactStores<typeof medicalFactKinds> = {
  doseRecords: {
    table: 'doseRecords',
    selectFacts: selectDoseRecords,
    auditDownload: auditEntriesDownload,
    storeFacts: storeDoseRecords,
    selectWinners: selectWinningDoseRecords,
  },
  clinicVisits: {
    table: 'clinicVisits',
    selectFacts: selectClinicVisits,
    auditDownload: auditEntriesDownload,
    storeFacts: storeClinicVisits,
  },
};

export async function loadMedicalRoster(
  context: ActorContext,
  session: RosterSession,
): Promise<RosterPart<typeof medicalRosterFields>> {
  return context.actor.roles.includes('medic') ? { medical: await loadMedicalSection(context, session) } : {};
}
