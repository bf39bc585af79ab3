import type { Roster, RosterChild } from './roster';

function indexById<Item extends { id: string }>(items: Item[]): ReadonlyMap<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function indexByGroupId(children: RosterChild[]): ReadonlyMap<string | null, RosterChild[]> {
  const childrenByGroupId = new Map<string | null, RosterChild[]>(children.map(({ groupId }) => [groupId, []]));
  for (const child of children) childrenByGroupId.get(child.groupId)?.push(child);
  return childrenByGroupId;
}

function buildRosterIndex(roster: Roster) {
  return {
    childrenById: indexById(roster.children),
    childrenByGroupId: indexByGroupId(roster.children),
    groupsById: indexById(roster.groups),
    roomsById: indexById(roster.rooms),
    staffById: indexById(roster.staff),
  };
}

const indexCache = new WeakMap<Roster, ReturnType<typeof buildRosterIndex>>();

/** Look-up tables for `roster`, built once per snapshot. */
export function getRosterIndex(roster: Roster) {
  const index = indexCache.get(roster) ?? buildRosterIndex(roster);
  indexCache.set(roster, index);
  return index;
}
