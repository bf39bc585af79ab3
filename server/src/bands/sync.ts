import type { bandsFactKinds, bandsRosterFields } from '@bunkbell/core/bands/sync';
import { ROSTER_STATUSES } from '@bunkbell/core/sync/roster';
import type { ActorContext } from '../platform/context';
import type { FactStores, RosterPart, RosterSession } from '../sync/fact-store';
import { IS_FROM_EARLIER_STAY } from './band-conditions';
import { selectBandEvents, storeBandEvents } from './store-band-events';

export const bandsFactStores: FactStores<typeof bandsFactKinds> = {
  bandEvents: { table: 'bandEvents', selectFacts: selectBandEvents, storeFacts: storeBandEvents },
};

export async function loadBandsRoster(
  context: ActorContext,
  session: Pick<RosterSession, 'id'>,
): Promise<RosterPart<typeof bandsRosterFields>> {
  const bands = await context.db
    .selectFrom('registrations')
    .innerJoin('bands', 'bands.childId', 'registrations.childId')
    .selectAll('bands')
    .select(IS_FROM_EARLIER_STAY.as('isFromEarlierStay'))
    .where('registrations.sessionId', '=', session.id)
    .where('registrations.status', 'in', ROSTER_STATUSES)
    .execute();
  return { bands };
}
