import type { Registration } from '@bunkbell/core/registration/schemas';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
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
