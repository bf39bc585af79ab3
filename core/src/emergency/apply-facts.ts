import { partition, sortBy } from 'es-toolkit/array';
import type { EmergencyAction } from './actions';
import { findBoardEmergency, type Emergency } from './emergency';
import { canAddRollCall, decideStart, isReplacementOf, joinsAutomatically } from './join-rules';

export type ActionRefusalCode = 'children_unaccounted' | 'started_again' | 'already_decided' | 'cannot_join';

/** Working copies of one session's emergencies, oldest first. The functions below change them in place. */
type Drafts = Emergency[];

function recordEnd(emergency: Emergency, at: string, userId: string, endReason: Emergency['endReason']): void {
  if (emergency.endedAt) return;
  emergency.endedAt = at > emergency.startedAt ? at : emergency.startedAt;
  emergency.endedBy = userId;
  emergency.endReason = endReason;
  if (emergency.status === 'active') emergency.status = 'ended';
}

function recordAllClear(emergency: Emergency, action: EmergencyAction): void {
  if (!emergency.endedAt) emergency.overrideReason = action.overrideReason || null;
  recordEnd(emergency, action.at, action.byUserId, 'allClear');
}

function recordReplacement(emergency: Emergency, successor: Emergency): void {
  const restartReason = emergency.type === successor.type ? 'countedAgain' : 'switchedType';
  const endReason = emergency.isDrill && !successor.isDrill ? 'realEmergency' : restartReason;
  recordEnd(emergency, successor.startedAt, successor.startedBy, endReason);
}

function recordJoin(rollCall: Emergency, target: Emergency): void {
  rollCall.status = 'joined';
  rollCall.joinedToId = target.id;
}

function applyStart(drafts: Drafts, start: Emergency, actions: readonly EmergencyAction[]): void {
  // A start that arrives together with its own end must not alarm anyone.
  const endAction = actions.find(({ kind, emergencyId }) => kind === 'end' && emergencyId === start.id);
  const successor = drafts.find((other) => isReplacementOf(other, start));
  if (endAction) recordAllClear(start, endAction);
  if (successor) recordReplacement(start, successor);

  const active = drafts.find(({ status }) => status === 'active');
  Object.assign(start, decideStart(start, drafts));
  if (start.status !== 'active') return;
  if (active) recordReplacement(active, start);
  for (const other of drafts) {
    if (other.status === 'pending' && joinsAutomatically(other, start, drafts)) recordJoin(other, start);
  }
}

function applyEnd(drafts: Drafts, emergency: Emergency, action: EmergencyAction, isAllSafe: IsAllSafe) {
  if (emergency.status === 'active') {
    const joined = drafts.filter(({ joinedToId }) => joinedToId === emergency.id);
    if (joined.some(({ startedAt }) => startedAt > action.at)) return 'started_again';
    if (!action.overrideReason && !isAllSafe(emergency, drafts)) return 'children_unaccounted';
  }
  // A joined roll call brings its marks to the emergency, never its end.
  return recordAllClear(emergency, action);
}

function applyJoin(drafts: Drafts, rollCall: Emergency, action: EmergencyAction) {
  const target = findBoardEmergency(drafts, action.targetId);
  if (target && rollCall.joinedToId === target.id) return undefined;
  if (rollCall.status !== 'pending') return 'already_decided';
  return target && canAddRollCall(rollCall, target, drafts) ? recordJoin(rollCall, target) : 'cannot_join';
}

function applyFile(_drafts: Drafts, rollCall: Emergency, action: EmergencyAction) {
  if (rollCall.status !== 'pending' && rollCall.status !== 'filed') return 'already_decided';
  rollCall.status = 'filed';
  return recordEnd(rollCall, action.at, action.byUserId, 'stoodDown');
}

type IsAllSafe = (emergency: Emergency, all: readonly Emergency[]) => boolean;
type ApplyAction = (
  drafts: Drafts,
  emergency: Emergency,
  action: EmergencyAction,
  isAllSafe: IsAllSafe,
) => ActionRefusalCode | void;

const ACTION_RULES: Record<EmergencyAction['kind'], ApplyAction> = {
  acknowledge: () => undefined,
  end: applyEnd,
  join: applyJoin,
  file: applyFile,
};

/**
 * Decides one session's undecided starts and applies `actions`, in the order in which they happened. The server stores
 * the result, and a phone shows it for the records that it has not uploaded yet.
 */
export function applyEmergencyFacts<Item extends Emergency>(
  stored: readonly Item[],
  actions: readonly EmergencyAction[],
  isAllSafe: IsAllSafe,
): { emergencies: Item[]; refusalCodesByActionId: Map<string, ActionRefusalCode> } {
  const drafts = sortBy(stored, ['startedAt', 'id']).map((emergency) => ({ ...emergency }));
  const refusalCodesByActionId = new Map<string, ActionRefusalCode>();
  const findDraft = (id: string | null) => drafts.find((draft) => draft.id === id);
  const isUndecided = (id: string | null) => findDraft(id)?.status === 'undecided';

  function applyAction(action: EmergencyAction): void {
    const emergency = findDraft(action.emergencyId);
    const refusalCode = emergency && ACTION_RULES[action.kind](drafts, emergency, action, isAllSafe);
    if (refusalCode) refusalCodesByActionId.set(action.id, refusalCode);
  }

  let remainingActions = sortBy(actions, ['at']);
  for (const start of drafts.filter(({ id }) => isUndecided(id))) {
    const [earlierActions, laterActions] = partition(
      remainingActions,
      ({ at, emergencyId, targetId }) => at <= start.startedAt && !isUndecided(emergencyId) && !isUndecided(targetId),
    );
    earlierActions.forEach(applyAction);
    applyStart(drafts, start, laterActions);
    remainingActions = laterActions;
  }
  remainingActions.forEach(applyAction);
  return { emergencies: drafts, refusalCodesByActionId };
}
