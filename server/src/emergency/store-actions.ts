import type { EmergencyAction, EmergencyActionInput } from '@bunkbell/core/emergency/actions';
import type { ActionRefusalCode } from '@bunkbell/core/emergency/apply-facts';
import { groupBy } from 'es-toolkit';
import type { ActorContext } from '../platform/context';
import type { Upload } from '../sync/fact-store';
import { decideEmergencies } from './decide-emergencies';
import { lockSessionEmergencies } from './locks';
import { findSessionIds, selectEmergencyActions } from './read-emergencies';

/** Where refusals and side effects are reported: an upload, or a route that stores one record. */
export type StoreReporter = Pick<Upload, 'refuseRecord' | 'addFacts'>;

const REFUSAL_MESSAGES: Record<ActionRefusalCode, string> = {
  children_unaccounted: 'Children are still unaccounted for. Find them, or give a reason to end anyway.',
  started_again: 'Someone raised this emergency again after you ended it, so it is still going on.',
  already_decided: 'Another coordinator has already dealt with this roll call.',
  cannot_join: 'This roll call’s marks can’t count for that emergency.',
};

/** Leaves out the records that name another organisation's emergency, or that need a role the caller lacks. */
export async function listPermittedActions(
  context: ActorContext,
  records: EmergencyActionInput[],
): Promise<EmergencyAction[]> {
  const { roles, userId } = context.actor;
  const permittedRecords = records.filter(({ kind }) => kind === 'acknowledge' || roles.includes('coordinator'));
  const sessionIdsByEmergencyId = await findSessionIds(
    context,
    permittedRecords.map(({ emergencyId }) => emergencyId),
  );
  return permittedRecords.flatMap(({ targetId = null, overrideReason = null, ...record }) => {
    const sessionId = sessionIdsByEmergencyId.get(record.emergencyId);
    return sessionId ? [{ ...record, sessionId, targetId, overrideReason, byUserId: userId }] : [];
  });
}

export async function storeActions(
  context: ActorContext,
  records: EmergencyActionInput[],
  reporter: StoreReporter,
): Promise<EmergencyAction[]> {
  const actions = await listPermittedActions(context, records);
  // Acknowledgements change no emergency, so 200 of them need not queue for the lock.
  const decisions = actions.filter(({ kind }) => kind !== 'acknowledge');
  await lockSessionEmergencies(
    context,
    decisions.map(({ sessionId }) => sessionId),
  );

  const refusedIds = new Set<string>();
  for (const [sessionId, sessionDecisions] of Object.entries(groupBy(decisions, (action) => action.sessionId))) {
    const { changedEmergencies, refusalCodesByActionId } = await decideEmergencies(
      context,
      sessionId,
      sessionDecisions,
    );
    reporter.addFacts({ emergencies: changedEmergencies });
    for (const [id, code] of refusalCodesByActionId) {
      refusedIds.add(id);
      reporter.refuseRecord(id, code, REFUSAL_MESSAGES[code]);
    }
  }

  const acceptedActions = actions.filter(({ id }) => !refusedIds.has(id));
  if (acceptedActions.length === 0) return [];
  await context.db
    .insertInto('emergencyActions')
    .values(acceptedActions)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const acceptedIds = acceptedActions.map(({ id }) => id);
  return selectEmergencyActions(context)
    .where('id', 'in', acceptedIds)
    .where('byUserId', '=', context.actor.userId)
    .execute();
}
