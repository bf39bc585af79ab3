import type { Context } from '../platform/context';
import type { LockedStay } from './locks';

export function findLastCollection(context: Context, stay: LockedStay) {
  return context.db
    .selectFrom('collections')
    .select(['collectorName', 'at'])
    .where('childId', '=', stay.childId)
    .where('registrationId', '=', stay.id)
    .orderBy('id', 'desc')
    .executeTakeFirst();
}
