import type { Page, PageInput } from '@bunkbell/core/common/paging';
import type { RegistrationFilter, RegistrationRow } from '@bunkbell/core/registration/office-schemas';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { sql, type SqlBool } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { BALANCE_COLUMNS, buildBalanceSql } from '../billing/balance-columns';
import type { ActorContext } from '../platform/context';
import { fetchPage, matchesSearch } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { AGE_AT_SESSION } from './child-columns';

export const IS_MEDICAL_MISSING = sql<SqlBool>`
  (holds_place(registrations.status) and medical_profiles.is_complete is not true)`;

/** An admin runs money and accounts. Photos, contacts and the state of medical details are for coordinators. */
export function maySeeCareDetails(context: ActorContext): boolean {
  return context.actor.roles.includes('coordinator');
}

/** Leaves out the registrations of deleted children. */
export function selectRegistrationRows(context: ActorContext) {
  const showsCare = maySeeCareDetails(context);
  return context.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .innerJoin('users', 'users.id', 'children.parentId')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .leftJoin('medicalProfiles', 'medicalProfiles.childId', 'registrations.childId')
    .selectAll('registrations')
    .select(({ ref }) => [
      jsonBuildObject({
        id: ref('children.id'),
        firstName: ref('children.firstName'),
        lastName: ref('children.lastName'),
        dob: ref('children.dob'),
        gender: ref('children.gender'),
        photoId: sql<string | null>`case when ${showsCare} then children.photo_id end`,
      }).as('child'),
      jsonBuildObject({
        id: ref('users.id'),
        name: ref('users.name'),
        email: ref('users.email'),
        phone: ref('users.phone'),
      }).as('parent'),
      AGE_AT_SESSION.as('age'),
      sql<boolean | null>`case when ${showsCare} then medical_profiles.is_complete is true end`.as('isMedicalComplete'),
      ...BALANCE_COLUMNS,
    ])
    .$narrowType<Pick<Registration, 'consents'>>();
}

export function selectFilteredRows(context: ActorContext, { sessionId, status, missing, search }: RegistrationFilter) {
  if (missing === 'medical' && !maySeeCareDetails(context)) throw new ForbiddenError();
  // Orders the waitlist once, where WAITLIST_POSITION would count it again for each row.
  const waitlistIds = sql`array(
    select id from registrations where session_id = ${sessionId} and status = 'waitlisted' order by sequence_number
  )`;
  let query = selectRegistrationRows(context)
    .select(sql<number | null>`array_position(${waitlistIds}, registrations.id)`.as('waitlistPosition'))
    .where('registrations.sessionId', '=', sessionId)
    .where(matchesSearch(search, ['children.searchName', 'users.searchName', 'users.email']));
  if (status) query = query.where('registrations.status', '=', status);
  if (missing === 'medical') query = query.where(IS_MEDICAL_MISSING);
  if (missing === 'payment') query = query.where(buildBalanceSql('registrations.id'), '>', 0);
  if (status !== 'waitlisted') query = query.orderBy('children.searchName');
  return query.orderBy('registrations.sequenceNumber');
}

export function listRegistrations(
  context: ActorContext,
  input: RegistrationFilter & PageInput,
): Promise<Page<RegistrationRow>> {
  return fetchPage(selectFilteredRows(context, input), input);
}
