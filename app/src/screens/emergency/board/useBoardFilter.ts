import { filterBySearch } from '@bunkbell/core/common/search';
import type { Board } from '@bunkbell/core/emergency/board';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import { joinDetails } from '../../../components/common';
import { describeAllocation } from '../../../components/rollcall/describe-roll-call';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';

const FILTERS = ['unaccounted', 'myGroup', 'safe'] as const;
export type BoardFilter = (typeof FILTERS)[number];

/** The children that the board lists. A `searchText` looks through all of them, whichever filter is chosen. */
export function useBoardFilter(board: Board, roster: Roster, currentOutings: Roster['outings'], searchText: string) {
  const t = useStrings('emergency');
  const userId = useProfile().user.id;
  const [chosenFilter, setFilter] = useState<BoardFilter>('unaccounted');
  const ownGroupIds = new Set<string | null>([
    ...roster.groups.filter((group) => group.leaderId === userId && !group.isDeleted).map(({ id }) => id),
    ...currentOutings.filter((outing) => outing.leaderId === userId).map(({ groupId }) => groupId),
  ]);
  const availableFilters = FILTERS.filter((name) => name !== 'myGroup' || ownGroupIds.size > 0);
  const filter = availableFilters.includes(chosenFilter) ? chosenFilter : 'unaccounted';

  const isOwn = (child: RosterChild) => ownGroupIds.has(child.groupId);
  const isSafe = (child: RosterChild) => board.safeMarksByChildId.has(child.id);
  const getSearchText = (child: RosterChild) => joinDetails(getFullName(child), describeAllocation(roster, child));

  const [counted, uncounted] = partition(roster.children, ({ id }) => board.countedChildIds.has(id));
  const [safe, unaccounted] = partition(counted, isSafe);
  const expected = uncounted.filter(({ status }) => status === 'accepted');
  const countedByFilter = { unaccounted, myGroup: unaccounted.filter(isOwn), safe };
  const expectedByFilter = { unaccounted: expected, myGroup: expected.filter(isOwn), safe: expected.filter(isSafe) };
  const options = availableFilters.map((value) => ({
    value,
    label: t(`board.filters.${value}`, { total: countedByFilter[value].length }),
  }));

  return {
    filterProps: { options, value: filter, onChange: setFilter },
    listedChildren: searchText
      ? filterBySearch([...unaccounted, ...expected, ...safe], searchText, getSearchText)
      : countedByFilter[filter],
    expectedChildren: searchText ? [] : expectedByFilter[filter],
  };
}
