import { getErasureRefusal } from '@bunkbell/core/registration/deletion';
import type { RegistrationDetail, RegistrationRow } from '@bunkbell/core/registration/office-schemas';
import type { ConsentRecord } from '@bunkbell/core/registration/schemas';
import type { ActorContext, Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { getSession } from '../sessions/read-sessions';
import { maySeeCareDetails, selectRegistrationRows } from './office-list';
import { getChild } from './read-children';
import { WAITLIST_POSITION } from './read-registrations';

async function listHistory(context: ActorContext, registration: RegistrationRow) {
  const history = await context.db
    .selectFrom('statusChanges')
    .innerJoin('users', 'users.id', 'statusChanges.userId')
    .select(['statusChanges.id', 'statusChanges.status', 'note', 'at', 'users.name as userName'])
    .where('childId', '=', registration.child.id)
    .where('registrationId', '=', registration.id)
    .orderBy('statusChanges.id', 'desc')
    .execute();
  // A note can name a collector, or an illness that a family gave as their reason.
  return maySeeCareDetails(context) ? history : history.map((change) => ({ ...change, note: '' }));
}

async function addAuthorNames(context: Context, consents: ConsentRecord[]) {
  const authors = await context.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', matchAny(consents.map((consent) => consent.byUserId)))
    .execute();
  const namesById = new Map(authors.map(({ id, name }) => [id, name]));
  return consents.map((consent) => ({ ...consent, byUserName: namesById.get(consent.byUserId) ?? '' }));
}

export async function getRegistrationDetail(
  context: ActorContext,
  { id }: { id: string },
): Promise<RegistrationDetail> {
  const row = await selectRegistrationRows(context)
    .leftJoin('groups', 'groups.id', 'registrations.groupId')
    .leftJoin('rooms', 'rooms.id', 'registrations.roomId')
    .select(['groups.name as groupName', 'rooms.name as roomName', WAITLIST_POSITION])
    .where('registrations.id', '=', id)
    .executeTakeFirstOrThrow(() => new ForbiddenError('This child’s details have been deleted.'));
  const [child, session, history, consents] = await Promise.all([
    getChild(context, row.child),
    getSession(context, { id: row.sessionId }),
    listHistory(context, row),
    addAuthorNames(context, row.consents),
  ]);
  const { emergencyContacts, collectors } = child;
  const care = { groupName: row.groupName, roomName: row.roomName, emergencyContacts, collectors, consents };
  return {
    ...row,
    session,
    history,
    care: maySeeCareDetails(context) ? care : null,
    isErasable: getErasureRefusal(child.firstName, child.registrations) === null,
  };
}
