import type { Page } from '@bunkbell/core/common/paging';
import { deriveBoard, listRollCallIds, type BoardFacts } from '@bunkbell/core/emergency/board';
import { emergencySchema, findBoardEmergency, isOngoing, type Emergency } from '@bunkbell/core/emergency/emergency';
import type { BoardSummary } from '@bunkbell/core/emergency/report';
import type { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { emergencyActionSchema, markWithdrawalSchema } from '@bunkbell/core/emergency/actions';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { sql } from 'kysely';
import type { HandlerInput } from '../platform/area';
import { getNow, type ActorContext, type Context } from '../platform/context';
import { fetchPage, matchAny } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { selectSessions } from '../sessions/read-sessions';

export const EMERGENCY_COLUMNS = emergencySchema.keyof().options;

/** SQL condition on `sessions`. Phones hold such a session whatever its status, for long enough to show the all-clear. */
export function hasRecentEmergency(context: Context) {
  return sql<boolean>`exists (
    select from emergencies where session_id = sessions.id
      and (emergencies.status in ('active', 'pending') or ended_at + interval '1 hour' > ${getNow(context)})
  )`;
}

/** SQL condition on `sessions`. A closed session's children and facts are for coordinators only. */
export function isSessionReadable(context: ActorContext) {
  if (context.actor.roles.includes('coordinator')) return sql<boolean>`true`;
  return sql<boolean>`(sessions.status <> 'closed' or ${hasRecentEmergency(context)})`;
}

export function getReadableSession(context: ActorContext, id: string): Promise<Session> {
  return selectSessions(context)
    .where('id', '=', id)
    .where(isSessionReadable(context))
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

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

/** Serialises every decision about these sessions' emergencies, until the transaction ends. */
export async function lockSessionEmergencies(context: Context, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await sql`
    select pg_advisory_xact_lock(hashtextextended('emergencies:' || id, 0))
    from unnest(${[...new Set(sessionIds)].sort()}::text[]) as id`.execute(context.db);
}

export async function loadBoardFacts(context: Context, sessionId: string, rollCallIds: string[]) {
  // Marks are read before withdrawals, so that a mark is never seen without a withdrawal uploaded with it.
  const marks = await context.db
    .selectFrom('rollMarks')
    .select(['id', 'rollCallId', 'childId', 'state', 'at', 'byUserId'])
    .where('rollCallId', '=', matchAny(rollCallIds))
    .execute();
  const withdrawals = await selectMarkWithdrawals(context).where('sessionId', '=', sessionId).execute();
  const checkedInRows = await context.db
    .selectFrom('registrations')
    .select('childId')
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'checkedIn')
    .execute();
  const checkedInChildIds = checkedInRows.flatMap(({ childId }) => childId ?? []);
  return { marks, withdrawals, checkedInChildIds } satisfies Omit<BoardFacts, 'emergencies'>;
}

/** The board that shows the roll call `id`, with the facts that it was derived from. */
export async function loadBoard(context: Context, id: string) {
  const emergencies = await selectEmergencies(context)
    .where('sessionId', '=', context.db.selectFrom('emergencies').select('sessionId').where('id', '=', id))
    .execute();
  const emergency = findBoardEmergency(emergencies, id);
  if (!emergency) throw new ForbiddenError();
  const facts = await loadBoardFacts(context, emergency.sessionId, listRollCallIds(emergency.id, emergencies));
  const checkedInChildIds = isOngoing(emergency) ? facts.checkedInChildIds : [];
  const board = deriveBoard(emergency.id, { ...facts, emergencies, checkedInChildIds });
  const summary: BoardSummary = { ...emergency, rollCallId: emergency.id, counts: board.counts };
  return { ...facts, emergencies, board, summary };
}

export async function getEmergency(context: Context, { id }: { id: string }): Promise<BoardSummary> {
  return (await loadBoard(context, id)).summary;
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
