import type { BoardSummary } from '@bunkbell/core/emergency/report';
import type { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { publishFacts } from '../sync/publish-facts';
import { lockSessionEmergencies } from './locks';
import { getEmergency } from './read-board';
import { storeActions, type StoreReporter } from './store-actions';
import { storeStarts } from './store-starts';

function createRouteReporter(context: ActorContext): StoreReporter {
  return {
    addFacts: (facts) => publishFacts(context, facts),
    refuseRecord(_id, code, message) {
      throw new RuleError(code, message);
    },
  };
}

export async function startEmergency(
  outerContext: ActorContext,
  { id = randomUUID(), ...fields }: HandlerInput<typeof emergencyRoutes.startEmergency>,
): Promise<BoardSummary> {
  await runInTransaction(outerContext, async (context) => {
    // The time is read under the lock, so that the start follows an end that is committing.
    await lockSessionEmergencies(context, [fields.sessionId]);
    const start = { ...fields, id, startedAt: getNow(context) };
    const emergencies = await storeStarts(context, [start], {}, createRouteReporter(context));
    if (emergencies.length === 0) throw new ForbiddenError();
    publishFacts(context, { emergencies });
  });
  const board = await getEmergency(outerContext, { id });
  if (board.status !== 'pending') return board;
  throw new RuleError(
    'emergency_active',
    'A different emergency is already under way. The coordinators have been asked to choose.',
  );
}

export async function endEmergency(
  outerContext: ActorContext,
  { id, overrideReason }: HandlerInput<typeof emergencyRoutes.endEmergency>,
): Promise<BoardSummary> {
  const { id: emergencyId, sessionId } = await getEmergency(outerContext, { id });
  await runInTransaction(outerContext, async (context) => {
    await lockSessionEmergencies(context, [sessionId]);
    const action = { id: randomUUID(), kind: 'end', emergencyId, overrideReason, at: getNow(context) } as const;
    await storeActions(context, [action], createRouteReporter(context));
  });
  return getEmergency(outerContext, { id });
}
