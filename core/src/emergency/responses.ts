import type { EmergencyAction } from './actions';
import { listRollCallIds } from './board';
import type { Emergency } from './emergency';

/** The users who know of the emergency: they acknowledged its alert, or started one of its roll calls. */
export function findRespondedUserIds(
  emergencyId: string,
  emergencies: readonly Emergency[],
  actions: readonly EmergencyAction[],
): Set<string> {
  const rollCallIds = listRollCallIds(emergencyId, emergencies);
  const starts = emergencies.filter(({ id }) => rollCallIds.includes(id));
  const acknowledgements = actions.filter(
    (action) => action.kind === 'acknowledge' && action.emergencyId === emergencyId && action.targetId === null,
  );
  return new Set([...starts.map((start) => start.startedBy), ...acknowledgements.map((action) => action.byUserId)]);
}
