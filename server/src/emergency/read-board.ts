import { deriveBoard, listRollCallIds, type BoardFacts } from '@bunkbell/core/emergency/board';
import { findBoardEmergency, isOngoing } from '@bunkbell/core/emergency/emergency';
import type { BoardSummary } from '@bunkbell/core/emergency/report';
import type { ActorContext, Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { getReadableSession } from '../sessions/visibility';
import { selectEmergencies, selectMarkWithdrawals } from './read-emergencies';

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
export async function loadBoard(context: ActorContext, id: string) {
  const emergencies = await selectEmergencies(context)
    .where('sessionId', '=', context.db.selectFrom('emergencies').select('sessionId').where('id', '=', id))
    .execute();
  const emergency = findBoardEmergency(emergencies, id);
  if (!emergency) throw new ForbiddenError();
  const session = await getReadableSession(context, emergency.sessionId);
  const facts = await loadBoardFacts(context, emergency.sessionId, listRollCallIds(emergency.id, emergencies));
  const checkedInChildIds = isOngoing(emergency) ? facts.checkedInChildIds : [];
  const board = deriveBoard(emergency.id, { ...facts, emergencies, checkedInChildIds });
  const summary: BoardSummary = { ...emergency, rollCallId: emergency.id, counts: board.counts };
  return { ...facts, session, emergencies, board, summary };
}

export async function getEmergency(context: ActorContext, { id }: { id: string }): Promise<BoardSummary> {
  return (await loadBoard(context, id)).summary;
}
