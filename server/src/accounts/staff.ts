import { STAFF_ROLES } from '@bunkbell/core/accounts/roles';
import { sql } from 'kysely';
import type { ActorContext } from '../platform/context';
import { BadInputError, ForbiddenError } from '../platform/errors';

/** SQL condition on `users`. */
export const IS_CURRENT_STAFF = sql<boolean>`(users.removed_at is null and users.roles && ${STAFF_ROLES})`;

export async function assertStaffMember(context: ActorContext, userId: string, fieldPath: string): Promise<void> {
  const { isStaff } = await context.db
    .selectFrom('users')
    .select(IS_CURRENT_STAFF.as('isStaff'))
    .where('id', '=', userId)
    .where('orgId', '=', context.actor.orgId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
  if (!isStaff) throw new BadInputError('Choose a member of staff.', fieldPath);
}
