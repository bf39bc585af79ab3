import type { Page, PageInput } from '@bunkbell/core/common/paging';
import type { Child, FamilyRegistration } from '@bunkbell/core/registration/schemas';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { CHILD_BAND_ID } from '../bands/band-conditions';
import { BALANCE_COLUMNS } from '../billing/balance-columns';
import { isGuardianOf } from '../platform/access/resources';
import type { ActorContext, Context } from '../platform/context';
import { fetchPage, matchAny } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { selectRegistrations } from './read-registrations';

export const HAS_EMERGENCY_CONTACTS = sql<boolean>`emergency_contacts <> '[]'`;

function selectChildren(context: Context) {
  return context.db
    .selectFrom('children')
    .leftJoin('medicalProfiles', 'medicalProfiles.childId', 'children.id')
    .selectAll('children')
    .select((builder) => [
      sql<boolean>`medical_profiles.is_complete is true`.as('isMedicalComplete'),
      CHILD_BAND_ID.as('bandId'),
      jsonArrayFrom(
        builder
          .selectFrom('guardians')
          .innerJoin('users', 'users.id', 'guardians.userId')
          .select(['users.id', 'users.name'])
          .whereRef('guardians.childId', '=', 'children.id')
          .orderBy('users.searchName'),
      ).as('guardians'),
    ])
    .$narrowType<Pick<Child, 'emergencyContacts' | 'collectors'>>();
}

function listFamilyRegistrations(context: Context, childIds: string[]): Promise<FamilyRegistration[]> {
  return selectRegistrations(context)
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .leftJoin('groups', 'groups.id', 'registrations.groupId')
    .leftJoin('rooms', 'rooms.id', 'registrations.roomId')
    .select([
      sql<FamilyRegistration['session']>`to_json(sessions)`.as('session'),
      'groups.name as groupName',
      'rooms.name as roomName',
      ...BALANCE_COLUMNS,
    ])
    .where('registrations.childId', '=', matchAny(childIds))
    .orderBy('sessions.startDate')
    .orderBy('registrations.sequenceNumber')
    .execute();
}

/** As their guardians see them, eldest first. */
export async function loadChildren(context: Context, ids: string[]): Promise<Child[]> {
  const children = await selectChildren(context)
    .where('children.id', '=', matchAny(ids))
    .orderBy('dob')
    .orderBy('id')
    .execute();
  const registrations = await listFamilyRegistrations(context, ids);
  return children.map((child) => ({
    ...child,
    registrations: registrations.filter((registration) => registration.childId === child.id),
  }));
}

export async function getChild(context: Context, { id }: { id: string }): Promise<Child> {
  const [child] = await loadChildren(context, [id]);
  if (!child) throw new ForbiddenError();
  return child;
}

export function listParentChildren(context: Context, { id, ...page }: PageInput & { id: string }) {
  const query = context.db
    .selectFrom('children')
    .select(['id', 'firstName', 'lastName', 'dob', HAS_EMERGENCY_CONTACTS.as('hasEmergencyContacts')])
    .where(isGuardianOf(id, 'id'))
    .orderBy('dob')
    .orderBy('id');
  return fetchPage(query, page);
}

export async function listChildren(context: ActorContext, page: PageInput): Promise<Page<Child>> {
  const { items, nextCursor } = await listParentChildren(context, { ...page, id: context.actor.userId });
  const childIds = items.map(({ id }) => id);
  return { items: await loadChildren(context, childIds), nextCursor };
}
