import type { Invitee } from '@bunkbell/core/accounts/inputs';
import type { Role } from '@bunkbell/core/accounts/roles';
import type { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { hasKnownName, type Person, type PersonDetail } from '@bunkbell/core/accounts/schemas';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { cancelQueuedMails } from '../platform/mail/queue-mail';
import { assertAnotherAdmin, runAccessChange, setRoles } from './access-changes';
import { announceGuardian, detachGuardian } from './guardians';
import { sendInvites } from './invites';
import { revokeLinks } from './links';
import { saveUserDetails } from './profile';
import { getUser, selectPeople } from './read-people';
import { revokeSignIns } from './sign-out';

function changePerson(
  outerContext: ActorContext,
  id: string,
  applyChange: (context: ActorContext, person: Person) => Promise<void>,
): Promise<PersonDetail> {
  return runAccessChange(outerContext, async (context) => {
    const person = await selectPeople(context).where('users.id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
    await applyChange(context, person);
    return getUser(context, { id });
  });
}

async function correctInvitee(context: ActorContext, person: Person, changes: Partial<Invitee>): Promise<void> {
  const { email = person.email, name = hasKnownName(person) ? person.name : email } = changes;
  if (name === person.name && email === person.email) return;
  const { hasJoinedBefore } = await context.db
    .selectFrom('users')
    .select('hasJoinedBefore')
    .where('id', '=', person.id)
    .executeTakeFirstOrThrow();
  // Otherwise an admin could redirect a link, and take over a family's account.
  if (person.status === 'active' || hasJoinedBefore) {
    throw new RuleError(
      'user_has_joined',
      'This person has joined, so their name and email can’t be changed for them.',
    );
  }
  await saveUserDetails(context, person.id, { name, email });
  if (email === person.email) return;
  await recordAudit(context, { action: 'user.emailCorrected', subjectId: person.id });
  if (person.status === 'invited') await sendInvites(context, { userIds: [person.id] });
  for (const child of person.children) await announceGuardian(context, child.id, { id: person.id, name });
}

async function changeRoles(context: ActorContext, person: Person, roles: Role[]): Promise<void> {
  if (!roles.includes('admin')) await assertAnotherAdmin(context, person);
  if (person.roles.includes('parent') && !roles.includes('parent') && person.children.length > 0) {
    throw new RuleError('user_is_guardian', `${person.name} is a child’s guardian, so they keep the Parent role.`);
  }
  await setRoles(context, person, roles);
}

export function updateUser(
  outerContext: ActorContext,
  { id, roles, ...invitee }: HandlerInput<typeof accountsRoutes.updateUser>,
) {
  return changePerson(outerContext, id, async (context, person) => {
    if (person.status === 'removed') throw new RuleError('user_removed', 'This person was removed. Invite them again.');
    if (roles) await changeRoles(context, person, roles);
    await correctInvitee(context, person, invitee);
  });
}

export function removeUser(outerContext: ActorContext, { id }: { id: string }) {
  return changePerson(outerContext, id, async (context, person) => {
    if (person.status === 'removed') return;
    await assertAnotherAdmin(context, person);
    await context.db
      .updateTable('users')
      .set({
        removedAt: getNow(context),
        roles: [],
        passwordHash: null,
        invitedAt: null,
        ...(person.status === 'active' && { hasJoinedBefore: true }),
      })
      .where('id', '=', id)
      .execute();
    for (const child of person.children) await detachGuardian(context, child.id, id);
    await cancelQueuedMails(context, { userId: id });
    await revokeLinks(context, [id]);
    await revokeSignIns(context, { orgId: person.orgId, userId: id });
    await recordAudit(context, { action: 'user.removed', subjectId: id, details: { previousRoles: person.roles } });
  });
}

export function signOutUser(outerContext: ActorContext, { id }: { id: string }) {
  return changePerson(outerContext, id, async (context, { orgId }) => {
    await revokeSignIns(context, { orgId, userId: id });
    await recordAudit(context, { action: 'user.signedOut', subjectId: id });
  });
}
