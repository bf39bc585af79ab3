import { findAllSafeTime } from '@bunkbell/core/emergency/board';
import type { EmergencyReport } from '@bunkbell/core/emergency/report';
import { findRespondedUserIds } from '@bunkbell/core/emergency/responses';
import { getFullName } from '@bunkbell/core/registration/child';
import { sortBy } from 'es-toolkit';
import type { ActorContext, Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { loadBoard } from './read-board';
import { selectEmergencyActions } from './read-emergencies';
import { buildTimeline } from './timeline';

function listChildren(context: Context, sessionId: string, childIds: string[]) {
  return context.db
    .selectFrom('children')
    .leftJoin('registrations', (join) =>
      join
        .onRef('childId', '=', 'children.id')
        .on('registrations.sessionId', '=', sessionId)
        .on('status', '<>', 'cancelled'),
    )
    .leftJoin('groups', 'groups.id', 'registrations.groupId')
    .select(['children.id', 'firstName', 'lastName', 'groups.name as groupName'])
    .where('children.id', '=', matchAny([...new Set(childIds)]))
    .orderBy('children.searchName')
    .execute();
}

export async function getEmergencyReport(context: ActorContext, { id }: { id: string }): Promise<EmergencyReport> {
  const loadedBoard = await loadBoard(context, id);
  const { session, summary, board, emergencies, marks, withdrawals } = loadedBoard;
  const userIds = new Set([
    ...emergencies.flatMap(({ startedBy, endedBy }) => [startedBy, endedBy]),
    ...[...marks, ...withdrawals].map(({ byUserId }) => byUserId),
  ]);
  const [actions, users, children] = await Promise.all([
    selectEmergencyActions(context).where('emergencyId', '=', summary.id).execute(),
    context.db
      .selectFrom('users')
      .select(['id', 'name'])
      .where('id', '=', matchAny([...userIds]))
      .execute(),
    listChildren(context, summary.sessionId, [...board.countedChildIds, ...marks.map(({ childId }) => childId)]),
  ]);
  const namedChildren = children.map((child) => ({ ...child, name: getFullName(child) }));
  const namesById = new Map([...users, ...namedChildren].map((person) => [person.id, person.name]));
  const getName = (personId: string) => namesById.get(personId) ?? '';

  const childRows = namedChildren.flatMap((child) => {
    const mark = board.safeMarksByChildId.get(child.id)?.[0];
    if (!mark && !board.countedChildIds.has(child.id)) return [];
    return [{ ...child, safeAt: mark?.at ?? null, markedByName: mark ? getName(mark.byUserId) : null }];
  });
  return {
    ...summary,
    sessionName: session.name,
    allSafeAt: findAllSafeTime(board),
    respondedStaffCount: findRespondedUserIds(summary.id, emergencies, actions).size,
    timeline: buildTimeline(loadedBoard, getName),
    children: sortBy(childRows, [({ safeAt }) => safeAt !== null]),
  };
}
