import { findBoardEmergency, isDeclared, type Emergency } from './emergency';

const AUTOMATIC_JOIN_WINDOW_MS = 2 * 60_000;
const END_OF_TIME = '9999';

type Period = Pick<Emergency, 'startedAt' | 'endedAt'>;

function periodsOverlap(first: Period, second: Period): boolean {
  return first.startedAt < (second.endedAt ?? END_OF_TIME) && second.startedAt < (first.endedAt ?? END_OF_TIME);
}

function hasEndBetween(rollCall: Emergency, target: Emergency, others: readonly Emergency[]): boolean {
  return others.some(({ endedAt }) => endedAt !== null && endedAt > rollCall.startedAt && endedAt <= target.startedAt);
}

/** Whether `emergency` ended because `successor` was started as another type, or as a real emergency. */
function wasSupersededBy({ endedAt, endReason }: Emergency, successor: Emergency): boolean {
  return endedAt === successor.startedAt && (endReason === 'switchedType' || endReason === 'realEmergency');
}

/** Whether a coordinator may add the marks of `rollCall` to `target`. */
export function canAddRollCall(rollCall: Emergency, target: Emergency, all: readonly Emergency[]): boolean {
  if (!isDeclared(target) || (rollCall.isDrill && !target.isDrill)) return false;
  const others = all.filter((other) => isDeclared(other) && !wasSupersededBy(other, target));
  return periodsOverlap(rollCall, target) && !hasEndBetween(rollCall, target, others);
}

export function joinsAutomatically(rollCall: Emergency, target: Emergency, all: readonly Emergency[]): boolean {
  return (
    rollCall.type === target.type &&
    rollCall.isDrill === target.isDrill &&
    findBoardEmergency(all, rollCall.previousId)?.id !== target.id &&
    Date.parse(target.startedAt) - Date.parse(rollCall.startedAt) <= AUTOMATIC_JOIN_WINDOW_MS &&
    canAddRollCall(rollCall, target, all) &&
    !hasEndBetween(rollCall, target, all)
  );
}

/** The emergency that coordinators are offered to add `rollCall` to: one of its own type if there is one. */
export function findAddTarget(rollCall: Emergency, all: readonly Emergency[]): Emergency | undefined {
  const targets = all.filter((target) => canAddRollCall(rollCall, target, all));
  return targets.find((target) => target.type === rollCall.type) ?? targets[0];
}

/** Whether a pending roll call asks for something that `active` is not. A drill never replaces a real emergency. */
export function canStartFrom(rollCall: Emergency, active: Emergency | undefined): boolean {
  if (rollCall.endedAt) return false;
  if (!active) return true;
  return rollCall.isDrill === active.isDrill ? rollCall.type !== active.type : active.isDrill;
}

/** Whether `start` is a coordinator's "Count again" or "Switch type" of `other`. A drill never ends a real one. */
export function isReplacementOf(start: Emergency, other: Emergency): boolean {
  return start.previousId === other.id && start.id !== other.id && !start.isAlarm && (other.isDrill || !start.isDrill);
}

type StartDecision = { status: 'active' | 'ended' | 'pending' } | { status: 'joined'; joinedToId: string };

/** What becomes of `start`, given all of its session's emergencies. `start.endedAt` is set if it was ended offline. */
export function decideStart(start: Emergency, all: readonly Emergency[]): StartDecision {
  const overlapping = all.filter((other) => isDeclared(other) && periodsOverlap(start, other));
  const joinTarget = overlapping.find((other) => joinsAutomatically(start, other, all));
  const replacesActive = all.some((other) => other.status === 'active' && isReplacementOf(start, other));
  const overlapsOnlyDrills = !start.isDrill && overlapping.every((other) => other.isDrill);

  if (replacesActive && !start.endedAt) return { status: 'active' };
  if (joinTarget) return { status: 'joined', joinedToId: joinTarget.id };
  if (start.isAlarm) return { status: 'pending' };
  if (start.endedAt) return { status: overlapping.length === 0 ? 'ended' : 'pending' };
  return { status: overlapping.length === 0 || overlapsOnlyDrills ? 'active' : 'pending' };
}
