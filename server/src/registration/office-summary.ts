import type { RegistrationSummary } from '@bunkbell/core/registration/office-schemas';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { buildBalanceSql } from '../billing/balance-columns';
import type { ActorContext } from '../platform/context';
import { getSession } from '../sessions/read-sessions';
import { IS_MEDICAL_MISSING, maySeeCareDetails } from './office-list';
import { listWaitlistOffers } from './waitlist';

export async function getRegistrationSummary(
  context: ActorContext,
  { sessionId }: { sessionId: string },
): Promise<RegistrationSummary> {
  // Counting child ids leaves out deleted children, as the list does. What their families owe still counts.
  const statusTotals = await context.db
    .selectFrom('registrations')
    .leftJoin('medicalProfiles', 'medicalProfiles.childId', 'registrations.childId')
    .select(({ fn }) => [
      'registrations.status',
      fn.count<number>('registrations.childId').as('count'),
      fn.count<number>('registrations.childId').filterWhere(IS_MEDICAL_MISSING).as('medicalMissingCount'),
      sql<number>`sum(greatest(${buildBalanceSql('registrations.id')}, 0))`.as('owedMinor'),
    ])
    .where('registrations.sessionId', '=', sessionId)
    .groupBy('registrations.status')
    .orderBy('registrations.status')
    .execute();
  return {
    statusCounts: statusTotals.filter(({ count }) => count > 0),
    medicalMissingCount: maySeeCareDetails(context) ? sumBy(statusTotals, (total) => total.medicalMissingCount) : null,
    owedMinor: sumBy(statusTotals, (total) => total.owedMinor),
    waitlistOffers: await listWaitlistOffers(context, await getSession(context, { id: sessionId })),
  };
}
