import type { bandsFactKinds, bandsRosterFields } from '@bunkbell/core/bands/sync';
import { ROSTER_STATUSES } from '@bunkbell/core/sync/roster';
import type { Context } from '../platform/context';
import type { FactStores, RosterPart, RosterSession } from '../sync/fact-store';
import { IS_FROM_EARLIER_STAY } from './band-conditions';
import { selectBandEvents, storeBandEvents } from './store-band-events';

export const bandsFactStores: FactStores<typeof bandsFactKinds> = {
  bandEvents: { table: 'bandEvents', selectFacts: selectBandEvents, storeFacts: storeBandEvents },
};

export function selectSessionBands({ db }: Context, sessionId: string) {
  return db
    .selectFrom('registrations')
    .innerJoin('bands', 'bands.childId', 'registrations.childId')
    .selectAll('bands')
    .select(IS_FROM_EARLIER_STAY.as('isFromEarlierStay'))
    .where('registrations.sessionId', '=', sessionId)
    .where('registrations.status', 'in', ROSTER_STATUSES)
    .orderBy('bands.id');
}

export async function loadBandsRoster(
  context: Context,
  session: Pick<RosterSession, 'id'>,
): Promise<RosterPart<typeof bandsRosterFields>> {
  return { bands: await selectSessionBands(context, session.id).execute() };
}
