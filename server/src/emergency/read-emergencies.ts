import type { Page } from '@bunkbell/core/common/paging';
import { emergencySchema, type Emergency } from '@bunkbell/core/emergency/emergency';
import type { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { emergencyActionSchema, markWithdrawalSchema } from '@bunkbell/core/emergency/actions';
import { sql } from 'kysely';
import type { HandlerInput } from '../platform/area';
import type { ActorContext, Context } from '../platform/context';
import { fetchPage } from '../platform/database/queries';
import { isSessionReadable } from '../sessions/visibility';

export const EMERGENCY_COLUMNS = emergencySchema.keyof().options;

export function selectEmergencies(context: Context) {
  return context.db.selectFrom('emergencies').select(EMERGENCY_COLUMNS);
}

export function selectEmergencyActions(context: Context) {
  return context.db.selectFrom('emergencyActions').select(emergencyActionSchema.keyof().options);
}

export function selectMarkWithdrawals(context: Context) {
  return context.db.selectFrom('markWithdrawals').select(markWithdrawalSchema.keyof().options);
}

/** The session of each of `emergencyIds` that belongs to the caller's organisation. */
export async function findSessionIds(context: ActorContext, emergencyIds: string[]): Promise<Map<string, string>> {
  if (emergencyIds.length === 0) return new Map();
  const rows = await selectEmergencies(context)
    .where('id', 'in', emergencyIds)
    .where('orgId', '=', context.actor.orgId)
    .execute();
  return new Map(rows.map(({ id, sessionId }) => [id, sessionId]));
}

export function listEmergencies(
  context: ActorContext,
  { sessionId, ...page }: HandlerInput<typeof emergencyRoutes.listEmergencies>,
): Promise<Page<Emergency & { sessionName: string }>> {
  let query = selectEmergencies(context)
    .select(sql<string>`(select name from sessions where sessions.id = session_id)`.as('sessionName'))
    .where('orgId', '=', context.actor.orgId)
    .where('sessionId', 'in', context.db.selectFrom('sessions').select('id').where(isSessionReadable(context)))
    .where('status', 'in', ['active', 'ended', 'filed']);
  if (sessionId) query = query.where('sessionId', '=', sessionId);
  return fetchPage(query.orderBy('startedAt', 'desc').orderBy('id'), page);
}
