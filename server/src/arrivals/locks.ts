import type { Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';

/** Locks a registration for the current transaction, so that its status cannot change between a check and a move. */
export function lockStay(context: Context, registrationId: string) {
  return context.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .select(['registrations.id', 'registrations.status', 'children.id as childId', 'children.firstName'])
    .where('registrations.id', '=', registrationId)
    .forNoKeyUpdate('registrations')
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export type LockedStay = Awaited<ReturnType<typeof lockStay>>;
