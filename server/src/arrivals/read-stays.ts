import type { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import {
  STAGE_STATUSES,
  type DeskSession,
  type Stay,
  type StayCollector,
  type StayDetail,
  type StayStage,
} from '@bunkbell/core/arrivals/schemas';
import type { Page, PageInput } from '@bunkbell/core/common/paging';
import type { Collector } from '@bunkbell/core/registration/schemas';
import type { SessionStatus } from '@bunkbell/core/sessions/status';
import { sql } from 'kysely';
import { isGuardianOf } from '../platform/access/resources';
import { HAS_CURRENT_BAND } from '../bands/band-conditions';
import type { HandlerInput } from '../platform/area';
import type { ActorContext, Context } from '../platform/context';
import { fetchPage, matchesSearch } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';

const STAY_STATUSES = Object.values(STAGE_STATUSES).flat();

/** Coordinators keep access to a closed session, for its record of who collected each child. */
function getVisibleSessionStatuses({ actor }: ActorContext): SessionStatus[] {
  return actor.roles.includes('coordinator') ? ['running', 'open', 'closed'] : ['running', 'open'];
}

function buildStageCount(stage: StayStage) {
  return sql<number>`(
    select count(*) from registrations
    where session_id = sessions.id and status = any(${STAGE_STATUSES[stage]}) and child_id is not null
  )`;
}

export function listDeskSessions(context: ActorContext, page: PageInput): Promise<Page<DeskSession>> {
  const query = context.db
    .selectFrom('sessions')
    .select(['id', 'name', 'startDate', 'endDate', 'status'])
    .select([
      buildStageCount('expected').as('expectedCount'),
      buildStageCount('atCamp').as('atCampCount'),
      buildStageCount('collected').as('collectedCount'),
    ])
    .where('orgId', '=', context.actor.orgId)
    .where('status', 'in', getVisibleSessionStatuses(context))
    .orderBy(sql`status = 'closed'`)
    .orderBy('startDate')
    .orderBy('id');
  return fetchPage(query, page);
}

function selectStays(context: ActorContext) {
  return context.db
    .selectFrom('registrations')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .leftJoin('groups', 'groups.id', 'registrations.groupId')
    .leftJoin('rooms', 'rooms.id', 'registrations.roomId')
    .leftJoin('medicalProfiles', 'medicalProfiles.childId', 'children.id')
    .select(['registrations.id', 'registrations.sessionId', 'registrations.status', 'registrations.mustSeeMedic'])
    .select([
      'groups.name as groupName',
      'rooms.name as roomName',
      sql<Stay['child']>`json_build_object(
        'id', children.id, 'firstName', first_name, 'lastName', last_name, 'photoId', photo_id
      )`.as('child'),
      sql<boolean>`coalesce(has_allergy, false)`.as('hasAllergy'),
      sql<boolean>`coalesce(is_complete, false)`.as('isMedicalComplete'),
      HAS_CURRENT_BAND.as('hasBand'),
      sql<string | null>`(
        select note from release_restrictions
        where child_id = children.id and not ${isGuardianOf(context.actor.userId, 'children.id')}
      )`.as('releaseRestriction'),
      sql<string | null>`(
        select max(at) from status_changes where child_id = children.id and registration_id = registrations.id
      )`.as('statusChangedAt'),
      sql<string | null>`(
        select collector_name from collections
        where child_id = children.id and registration_id = registrations.id order by id desc limit 1
      )`.as('lastCollectorName'),
    ])
    .where('sessions.status', 'in', getVisibleSessionStatuses(context))
    .where('registrations.status', 'in', STAY_STATUSES);
}

export function listStays(
  context: ActorContext,
  { sessionId, stage, search, ...page }: HandlerInput<typeof arrivalsRoutes.listStays>,
): Promise<Page<Stay>> {
  let query = selectStays(context)
    .where('registrations.sessionId', '=', sessionId)
    .where(matchesSearch(search, ['children.searchName']));
  if (stage) query = query.where('registrations.status', 'in', STAGE_STATUSES[stage]);
  return fetchPage(query.orderBy('children.searchName').orderBy('registrations.id'), page);
}

/** The child's guardians, then the people whom the family named. */
export async function listCollectors(context: Context, childId: string): Promise<StayCollector[]> {
  const guardians = await context.db
    .selectFrom('guardians')
    .innerJoin('users', 'users.id', 'guardians.userId')
    .select(['users.id', 'users.name', 'users.phone'])
    .where('childId', '=', childId)
    .where('users.removedAt', 'is', null)
    .orderBy('users.searchName')
    .execute();
  const { collectors } = await context.db
    .selectFrom('children')
    .select('collectors')
    .$narrowType<{ collectors: Collector[] }>()
    .where('id', '=', childId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
  return [...guardians.map((guardian) => ({ ...guardian, relationship: null })), ...collectors];
}

export async function getStay(context: ActorContext, { id }: { id: string }): Promise<StayDetail> {
  const stay = await selectStays(context)
    .where('registrations.id', '=', id)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
  const collections = await context.db
    .selectFrom('collections')
    .innerJoin('users', 'users.id', 'collections.releasedBy')
    .select(['collections.id', 'collectorName', 'at', 'users.name as releasedByName'])
    // A reason can quote the release restriction, so it is withheld from guardians too.
    .select(
      sql<string | null>`case when not ${isGuardianOf(context.actor.userId, 'childId')} then reason end`.as('reason'),
    )
    .where('childId', '=', stay.child.id)
    .where('registrationId', '=', id)
    .orderBy('collections.id', 'desc')
    .execute();
  return { ...stay, collections, collectors: await listCollectors(context, stay.child.id) };
}
