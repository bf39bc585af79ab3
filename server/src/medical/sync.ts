import type { medicalFactKinds, medicalRosterFields } from '@bunkbell/core/medical/sync';
import type { Roster } from '@bunkbell/core/sync/roster';
import { recordAudit } from '../platform/audit';
import type { ActorContext } from '../platform/context';
import type { FactStores, RosterPart, RosterSession } from '../sync/fact-store';
import { selectClinicVisits, selectDoseRecords } from './read-facts';
import { loadMedicalSection } from './read-roster';
import { selectWinningDoseRecords, storeClinicVisits, storeDoseRecords } from './store-facts';

export const medicalFactStores: FactStores<typeof medicalFactKinds> = {
  doseRecords: {
    table: 'doseRecords',
    selectFacts: selectDoseRecords,
    downloadAuditAction: 'session.medicalEntriesDownloaded',
    storeFacts: storeDoseRecords,
    selectWinners: selectWinningDoseRecords,
  },
  clinicVisits: {
    table: 'clinicVisits',
    selectFacts: selectClinicVisits,
    downloadAuditAction: 'session.medicalEntriesDownloaded',
    storeFacts: storeClinicVisits,
  },
};

export async function loadMedicalRoster(
  context: ActorContext,
  session: RosterSession,
): Promise<RosterPart<typeof medicalRosterFields>> {
  return context.actor.roles.includes('medic') ? { medical: await loadMedicalSection(context, session) } : {};
}

export async function auditRosterDownload(context: ActorContext, { session, medical }: Roster): Promise<void> {
  if (!medical) return;
  const details = { childCount: medical.profiles.length };
  await recordAudit(context, { action: 'session.medicalRecordsDownloaded', subjectId: session.id, details });
}
