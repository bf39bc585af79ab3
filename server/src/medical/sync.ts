import type { medicalFactKinds, medicalRosterFields } from '@bunkbell/core/medical/sync';
import type { BaseFact } from '@bunkbell/core/sync/fact-kind';
import { recordAudit } from '../platform/audit';
import type { ActorContext } from '../platform/context';
import type { FactReader, FactStores, RosterPart, RosterSession } from '../sync/fact-store';
import { selectClinicVisits, selectDoseRecords } from './read-facts';
import { loadMedicalSection } from './read-roster';
import { selectWinningDoseRecords, storeClinicVisits, storeDoseRecords } from './store-facts';

/** A reader that writes an audit entry for each download that holds any fact. */
function createAuditedReader<Fact extends BaseFact>({ table, selectFacts }: FactReader<Fact>): FactReader<Fact> {
  async function auditDownload(context: ActorContext, facts: Fact[]): Promise<Fact[]> {
    const details = { kind: table, count: facts.length };
    const subjectId = facts[0]?.sessionId;
    if (subjectId) await recordAudit(context, { action: 'session.medicalEntriesDownloaded', subjectId, details });
    return facts;
  }
  return {
    table,
    selectFacts: (context) => ({
      where: (condition) => ({
        execute: async () => auditDownload(context, await selectFacts(context).where(condition).execute()),
      }),
    }),
  };
}

export const medicalFactStores: FactStores<typeof medicalFactKinds> = {
  doseRecords: {
    ...createAuditedReader({ table: 'doseRecords', selectFacts: selectDoseRecords }),
    storeFacts: storeDoseRecords,
    selectWinners: selectWinningDoseRecords,
  },
  clinicVisits: {
    ...createAuditedReader({ table: 'clinicVisits', selectFacts: selectClinicVisits }),
    storeFacts: storeClinicVisits,
  },
};

export async function loadMedicalRoster(
  context: ActorContext,
  session: RosterSession,
): Promise<RosterPart<typeof medicalRosterFields>> {
  if (!context.actor.roles.includes('medic')) return {};
  const medical = await loadMedicalSection(context, session);
  const details = { childCount: medical.profiles.length };
  await recordAudit(context, { action: 'session.medicalRecordsDownloaded', subjectId: session.id, details });
  return { medical };
}
