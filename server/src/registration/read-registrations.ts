import { hasAnyRole, OFFICE_ROLES } from '@bunkbell/core/accounts/roles';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { sql, type SqlBool } from 'kysely';
import { isGuardianOf } from '../platform/access/resources';
import type { ActorContext, Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';

export const WAITLIST_POSITION = sql<number | null>`
  case when registrations.status = 'waitlisted' then (
    select count(*) + 1 from registrations as earlier
    where earlier.session_id = registrations.session_id and earlier.status = 'waitlisted'
      and earlier.sequence_number < registrations.sequence_number
  ) end`.as('waitlistPosition');

export function selectRegistrations(context: Context) {
  return context.db
    .selectFrom('registrations')
    .selectAll('registrations')
    .select(WAITLIST_POSITION)
    .$narrowType<Pick<Registration, 'consents'>>();
}

export function getRegistration(context: Context, { id }: { id: string }): Promise<Registration> {
  return selectRegistrations(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

/** SQL condition on `registrations`: staff may see the child of this registration. */
export const IS_VISIBLE_TO_STAFF = sql<SqlBool>`(
  holds_place(registrations.status)
  and (select status from sessions where id = registrations.session_id) in ('open', 'running')
)`;

export function getVisibleRegistration(context: ActorContext, { id }: { id: string }): Promise<Registration> {
  if (hasAnyRole(context.actor.roles, OFFICE_ROLES)) return getRegistration(context, { id });
  return selectRegistrations(context)
    .where('id', '=', id)
    .where((builder) => builder.or([isGuardianOf(context.actor.userId, 'childId'), IS_VISIBLE_TO_STAFF]))
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}
