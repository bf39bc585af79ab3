import { STAFF_ROLES, type Role } from '@bunkbell/core/accounts/roles';
import { addCalendarDays, countDaysBetween } from '@bunkbell/core/common/dates';
import {
  ROSTER_STATUSES,
  rosterChildSchema,
  type RollCallSlot,
  type Roster,
  type RosterChild,
} from '@bunkbell/core/sync/roster';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { loadBandsRoster } from '../bands/sync';
import { loadMedicalRoster } from '../medical/sync';
import type { ActorContext } from '../platform/context';
import { fetchBulkRows } from '../platform/database/bulk-rows';
import { toInstant } from '../platform/zoned-time';
import { AGE_AT_SESSION, HAS_ALLERGY, WITHHELD_CONSENTS } from '../registration/child-columns';
import { selectSessionOutings, selectSessionShifts } from '../schedule/read-schedule';
import { getSession } from '../sessions/read-sessions';
import type { RosterSession } from './fact-store';

const nonMedicChildSchema = rosterChildSchema.omit({ dob: true });

function loadChildren({ db, actor }: ActorContext, sessionId: string): Promise<RosterChild[]> {
  const query = db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .select(['children.id', 'firstName', 'lastName', 'dob', 'photoId', 'emergencyContacts', 'collectors'])
    .select(['registrations.id as registrationId', 'registrations.status', 'groupId', 'roomId'])
    .select([
      AGE_AT_SESSION.as('age'),
      HAS_ALLERGY.as('hasAllergy'),
      // An accepted child's only check-in is one that was undone.
      sql<string | null>`(
        select max(at) from status_changes
        where child_id = children.id and registration_id = registrations.id and status = 'checkedIn'
          and registrations.status <> 'accepted'
      )`.as('checkedInAt'),
      sql<RosterChild['guardians']>`(
        select coalesce(json_agg(json_build_object('id', id, 'name', name, 'phone', phone) order by search_name), '[]')
        from guardians join users on users.id = guardians.user_id
        where guardians.child_id = children.id and users.removed_at is null
      )`.as('guardians'),
      WITHHELD_CONSENTS.as('withheldConsents'),
    ])
    .where('sessionId', '=', sessionId)
    .where('registrations.status', 'in', ROSTER_STATUSES)
    .orderBy('searchName')
    .orderBy('children.id')
    .$narrowType<Pick<RosterChild, 'status' | 'emergencyContacts' | 'collectors'>>();
  return fetchBulkRows(db, query, actor.roles.includes('medic') ? rosterChildSchema : nonMedicChildSchema);
}

async function loadCancelledChildIds({ db }: ActorContext, sessionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('registrations')
    .select('childId')
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'cancelled')
    .execute();
  return rows.flatMap(({ childId }) => childId ?? []);
}

function loadStaff({ db, actor }: ActorContext): Promise<Roster['staff']> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'roles'])
    .where('orgId', '=', actor.orgId)
    .where(sql<boolean>`roles && ${STAFF_ROLES}`)
    .where('accountStatus', '=', 'active')
    .orderBy('searchName')
    .$narrowType<{ roles: Role[] }>()
    .execute();
}

async function loadAllocation({ db }: ActorContext, sessionId: string): Promise<Pick<Roster, 'groups' | 'rooms'>> {
  return {
    groups: await db
      .selectFrom('groups')
      .select(['id', 'name', 'colour', 'leaderId', sql<boolean>`deleted_at is not null`.as('isDeleted')])
      .where('sessionId', '=', sessionId)
      .orderBy('name')
      .execute(),
    rooms: await db.selectFrom('rooms').selectAll().where('sessionId', '=', sessionId).orderBy('name').execute(),
  };
}

async function loadSchedule(context: ActorContext, sessionId: string): Promise<Pick<Roster, 'outings' | 'shifts'>> {
  return {
    outings: await selectSessionOutings(context, sessionId).execute(),
    shifts: await selectSessionShifts(context, sessionId).execute(),
  };
}

function listRollCallSlots(session: RosterSession, times: string[], timeZone: string): RollCallSlot[] {
  return range(countDaysBetween(session.startDate, session.endDate) + 1)
    .map((dayIndex) => addCalendarDays(session.startDate, dayIndex))
    .flatMap((date) => times.toSorted().map((time) => ({ date, time, dueAt: toInstant(date, time, timeZone) })));
}

/** All that the caller may see of a session. Every table read here needs a `record_roster_change` trigger. */
export async function loadRoster(context: ActorContext, sessionId: string): Promise<Roster> {
  const session = await getSession(context, { id: sessionId });
  const [children, cancelledChildIds, staff, allocation, schedule, bands, medical] = await Promise.all([
    loadChildren(context, sessionId),
    loadCancelledChildIds(context, sessionId),
    loadStaff(context),
    loadAllocation(context, sessionId),
    loadSchedule(context, sessionId),
    loadBandsRoster(context, session),
    loadMedicalRoster(context, session),
  ]);
  const rollCallSlots = listRollCallSlots(session, session.rollCallTimes, context.actor.timezone);
  return {
    session,
    children,
    cancelledChildIds,
    staff,
    rollCallSlots,
    ...allocation,
    ...schedule,
    ...bands,
    ...medical,
  };
}
