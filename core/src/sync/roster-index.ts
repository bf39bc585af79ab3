import type { Roster } from './roster';

function indexById<Item extends { id: string }>(items: Item[]): ReadonlyMap<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function buildRosterIndex(roster: Roster) {
  return {
    childrenById: indexById(roster.children),
    groupsById: indexById(roster.groups),
    roomsById: indexById(roster.rooms),
    staffById: indexById(roster.staff),
  };
}

const indexCache = new WeakMap<Roster, ReturnType<typeof buildRosterIndex>>();

/** Look-up tables for `roster`, built once per snapshot. Looking up null gives undefined. */
export function getRosterIndex(roster: Roster) {
  const index = indexCache.get(roster) ?? buildRosterIndex(roster);
  indexCache.set(roster, index);
  return index;
}
