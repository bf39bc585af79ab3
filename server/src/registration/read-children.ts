import type { Page, PageInput } from '@bunkbell/core/common/paging';
import type { Child, FamilyRegistration } from '@bunkbell/core/registration/schemas';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { CHILD_BAND_ID } from '../bands/band-conditions';
import { isGuardianOf } from '../platform/access/resources';
import type { ActorContext, Context } from '../platform/context';
import { fetchPage } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { BALANCE_COLUMNS, selectRegistrations } from './read-registrations';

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
    .where('registrations.childId', '=', sql<string>`any(${childIds})`)
    .orderBy('sessions.startDate')
    .orderBy('registrations.sequenceNumber')
    .execute();
}

export async function getChild(context: Context, { id }: { id: string }): Promise<Child> {
  const child = await selectChildren(context)
    .where('children.id', '=', id)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
  return { ...child, registrations: await listFamilyRegistrations(context, [id]) };
}

export async function listChildren(context: ActorContext, page: PageInput): Promise<Page<Child>> {
  const query = selectChildren(context)
    .where(isGuardianOf(context.actor.userId, 'children.id'))
    .orderBy('children.dob')
    .orderBy('children.id');
  const { items: children, nextCursor } = await fetchPage(query, page);
  const childIds = children.map((child) => child.id);
  const registrations = await listFamilyRegistrations(context, childIds);
  const items = children.map((child) => ({
    ...child,
    registrations: registrations.filter((registration) => registration.childId === child.id),
  }));
  return { items, nextCursor };
}
