import { groupBy } from 'es-toolkit/array';
import type { Roster, RosterChild } from '../sync/roster';
import { getRosterIndex } from '../sync/roster-index';
import type { RollCall, RollMark } from './schemas';

/** A routine roll call with each child's current mark. */
export interface MarkedRollCall extends RollCall {
  marksByChildId: ReadonlyMap<string, RollMark>;
}

export interface RollCallTally {
  rollCall: MarkedRollCall;
  /** The group's children by name, then any others who belong on the list. */
  children: RosterChild[];
  counts: Record<'present' | 'absent' | 'excused' | 'unmarked' | 'marked', number>;
  /** When it was finished, or when its last child was marked. */
  completedAt: string | null;
}

/** A finished roll call lists who it had at the time, so that later moves between groups do not rewrite it. */
function listChildren(roster: Roster, rollCall: MarkedRollCall, isCurrent: boolean): RosterChild[] {
  const { childrenById, childrenByGroupId } = getRosterIndex(roster);
  const recordedIds = new Set([...rollCall.marksByChildId.keys(), ...(rollCall.unmarkedChildIds ?? [])]);

  function isExpected({ status, checkedInAt }: RosterChild): boolean {
    if (rollCall.unmarkedChildIds || status !== 'checkedIn') return false;
    return isCurrent || (checkedInAt ?? '') <= rollCall.startedAt;
  }
  const members = (childrenByGroupId.get(rollCall.groupId) ?? []).filter(
    (child) => recordedIds.has(child.id) || isExpected(child),
  );
  const visitors = [...recordedIds]
    .flatMap((id) => childrenById.get(id) ?? [])
    .filter(({ groupId }) => groupId !== rollCall.groupId);
  return [...members, ...visitors];
}

/** While `isCurrent`, a child who checked in after the start is expected too. */
export function tallyRollCall(roster: Roster, rollCall: MarkedRollCall, isCurrent: boolean): RollCallTally {
  const children = listChildren(roster, rollCall, isCurrent);
  const marks = children.flatMap(({ id }) => rollCall.marksByChildId.get(id) ?? []);
  const { present = [], absent = [], excused = [] } = groupBy(marks, ({ state }) => state);
  const unmarkedCount = children.length - marks.length;
  const lastMarkedAt =
    marks
      .map(({ at }) => at)
      .sort()
      .at(-1) ?? null;
  return {
    rollCall,
    children,
    counts: {
      present: present.length,
      absent: absent.length,
      excused: excused.length,
      marked: marks.length,
      unmarked: unmarkedCount,
    },
    completedAt: rollCall.closedAt ?? (unmarkedCount === 0 ? lastMarkedAt : null),
  };
}
