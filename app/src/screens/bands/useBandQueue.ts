import { BAND_STATUSES, getChildBandStatus, needsBand } from '@bunkbell/core/bands/band-status';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { joinDetails } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useActiveBands } from '../../services/bands';

/** The children who have not gone home: those without a band first, and among them those who have arrived. */
export function useBandQueue(roster: Roster) {
  const t = useStrings('bands');
  const bandsByChildId = useActiveBands(roster);
  const children = useMemo(() => {
    const entries = roster.children
      .filter((child) => child.status !== 'checkedOut')
      .map((child) => ({ ...child, bandStatus: getChildBandStatus(bandsByChildId[child.id]) }));
    return sortBy(entries, [
      (child) => BAND_STATUSES.indexOf(child.bandStatus),
      (child) => child.status !== 'checkedIn',
    ]);
  }, [roster.children, bandsByChildId]);
  const childrenWithoutBand = children.filter((child) => needsBand(bandsByChildId[child.id]));

  function describeChild({ age, groupId, status }: RosterChild): string {
    const groupName = getRosterIndex(roster).groupsById.get(groupId ?? '')?.name;
    return joinDetails(status === 'accepted' ? t('notArrived') : t('age', { age }), groupName);
  }

  return {
    children,
    childrenWithoutBand,
    bandsByChildId,
    describeChild,
    subtitle: t('subtitle', { count: children.length - childrenWithoutBand.length, total: children.length }),
  };
}
