import type { EmergencyAction } from '@bunkbell/core/emergency/actions';
import { applyEmergencyFacts } from '@bunkbell/core/emergency/apply-facts';
import type { BoardMark } from '@bunkbell/core/emergency/board';
import {
  createUndecidedEmergency,
  isDeclared,
  type Emergency,
  type EmergencyForm,
} from '@bunkbell/core/emergency/emergency';
import { useCampStore } from '../store/camp-store';
import { useSignInStore } from '../store/sign-in-store';
import { selectEmergencies } from './emergency';
import { createFactFields, recordFacts } from './sync';

/** A start that awaits the user's confirmation. */
interface StartDraft extends EmergencyForm {
  sessionId: string;
  previous?: Emergency;
}

function listSessionEmergencies(sessionId: string): Emergency[] {
  return selectEmergencies(useCampStore.getState()).filter((emergency) => emergency.sessionId === sessionId);
}

function getOwnRoles(): string[] {
  return useSignInStore.getState().signIn?.profile.user.roles ?? [];
}

/**
 * A coordinator's start replaces the emergency that is active now. Call this before asking for confirmation, so that
 * one which another coordinator starts meanwhile is joined and not replaced.
 */
export function draftStart(sessionId: string, { type, isDrill, musterPoint }: EmergencyForm): StartDraft {
  const mayReplace = getOwnRoles().includes('coordinator');
  const candidates = listSessionEmergencies(sessionId).filter(isDeclared);
  const active = mayReplace ? candidates.find(({ status }) => status === 'active') : undefined;
  const previous = active ?? candidates.filter(({ status }) => status === 'ended').at(-1);
  return { sessionId, type, isDrill, musterPoint: type === 'evacuation' ? musterPoint : null, previous };
}

function createStart({ previous, ...fields }: StartDraft): Emergency {
  const { id, at, byUserId } = createFactFields(previous?.endedAt ?? previous?.startedAt);
  const start = { ...fields, id, startedAt: at, previousId: previous?.id };
  return createUndecidedEmergency(start, { id: byUserId, roles: getOwnRoles() });
}

export function createAction(
  kind: EmergencyAction['kind'],
  { id: emergencyId, sessionId }: Emergency,
  fields: Partial<Pick<EmergencyAction, 'targetId' | 'overrideReason'>> = {},
): EmergencyAction {
  const { id, at, byUserId } = createFactFields(listSessionEmergencies(sessionId).at(-1)?.startedAt);
  return { id, at, byUserId, kind, emergencyId, sessionId, targetId: null, overrideReason: null, ...fields };
}

export function recordActions(...emergencyActions: EmergencyAction[]): Promise<void> {
  return recordFacts({ emergencyActions });
}

export async function recordStarts(drafts: StartDraft[]): Promise<Emergency[]> {
  const emergencies = drafts.map(createStart);
  await recordFacts({ emergencies });
  return emergencies;
}

/** Whether the marks of `rollCall` may count for the emergency that `draft` starts. */
export function canCarryMarks(draft: StartDraft, rollCall: Emergency): boolean {
  const start = createStart(draft);
  const join = createAction('join', rollCall, { targetId: start.id });
  const preview = applyEmergencyFacts([...listSessionEmergencies(draft.sessionId), start], [join], () => true);
  return preview.refusalCodesByActionId.size === 0;
}

/** Starts the emergency that a pending roll call asks for, and adds that roll call or else files it. */
export function recordStartFrom(draft: StartDraft, rollCall: Emergency): Promise<void> {
  const start = createStart(draft);
  const action = canCarryMarks(draft, rollCall)
    ? createAction('join', rollCall, { targetId: start.id })
    : createAction('file', rollCall);
  return recordFacts({ emergencies: [start], emergencyActions: [action] });
}

export function markChildSafe({ id: rollCallId, sessionId, startedAt }: Emergency, childId: string): Promise<void> {
  return recordFacts({
    rollMarks: [{ ...createFactFields(startedAt), sessionId, rollCallId, childId, state: 'safe' }],
  });
}

export function withdrawMarks(
  { id: rollCallId, sessionId }: Emergency,
  childId: string,
  marks: BoardMark[],
): Promise<void> {
  const { id, at, byUserId } = createFactFields(marks.at(-1)?.at);
  const markIds = marks.map((mark) => mark.id);
  return recordFacts({
    markWithdrawals: [{ id, at, byUserId, sessionId, rollCallId, childId, markIds, isLate: false }],
  });
}
