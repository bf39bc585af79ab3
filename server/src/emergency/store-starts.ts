import { createUndecidedEmergency, type Emergency, type EmergencyStart } from '@bunkbell/core/emergency/emergency';
import type { UploadRecords } from '@bunkbell/core/sync/facts';
import type { ActorContext } from '../platform/context';
import { decideEmergencies } from './decide-emergencies';
import { lockSessionEmergencies } from './locks';
import { selectEmergencies } from './read-emergencies';
import { listPermittedActions, type StoreReporter } from './store-actions';

/** Inserts the start with its roll call, unless a roll call already has its id. */
async function insertStart({ db, actor }: ActorContext, start: EmergencyStart): Promise<void> {
  const { id, sessionId, startedAt } = start;
  if (await db.selectFrom('rollCalls').select('id').where('id', '=', id).executeTakeFirst()) return;
  const { orgId, userId, roles } = actor;
  await db
    .insertInto('emergencies')
    .values({ ...createUndecidedEmergency(start, { id: userId, roles }), orgId })
    .execute();
  await db
    .insertInto('rollCalls')
    .values({ id, orgId, sessionId, kind: 'emergency', emergencyId: id, startedAt, startedBy: userId })
    .execute();
}

/**
 * Stores and decides `starts`. The other records of the same upload take part, because an end or a stand-down changes
 * what a start means, and an end depends on the marks. They are stored later, when applying them again changes nothing.
 */
export async function storeStarts(
  context: ActorContext,
  starts: EmergencyStart[],
  { emergencyActions = [], rollMarks = [], markWithdrawals = [] }: Partial<UploadRecords>,
  reporter: StoreReporter,
): Promise<Emergency[]> {
  const { orgId, userId } = context.actor;
  const startIds = starts.map(({ id }) => id);
  const claimedSessionIds = starts.map(({ sessionId }) => sessionId);
  const sessions = await context.db
    .selectFrom('sessions')
    .select('id')
    .where('id', 'in', claimedSessionIds)
    .where('orgId', '=', orgId)
    .execute();
  const sessionIds = sessions.map(({ id }) => id);
  await lockSessionEmergencies(context, sessionIds);
  for (const start of starts) if (sessionIds.includes(start.sessionId)) await insertStart(context, start);

  const actions = await listPermittedActions(context, emergencyActions);
  const unstoredFacts = {
    marks: rollMarks.map((mark) => ({ ...mark, byUserId: userId })),
    withdrawals: markWithdrawals,
  };
  for (const sessionId of sessionIds) {
    const sessionActions = actions.filter((action) => action.sessionId === sessionId);
    const { changedEmergencies } = await decideEmergencies(context, sessionId, sessionActions, unstoredFacts);
    reporter.addFacts({ emergencies: changedEmergencies.filter(({ id }) => !startIds.includes(id)) });
  }
  return selectEmergencies(context).where('id', 'in', startIds).where('orgId', '=', orgId).execute();
}
