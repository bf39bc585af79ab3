import type { Invitee } from '@bunkbell/core/accounts/inputs';
import type { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { Guardian } from '@bunkbell/core/accounts/schemas';
import type { Page } from '@bunkbell/core/common/paging';
import { getFullName } from '@bunkbell/core/registration/child';
import { sql } from 'kysely';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import type { ActorContext, Context } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { cancelQueuedMails, queueMails } from '../platform/mail/queue-mail';
import { publishEvent } from '../platform/realtime/publish';
import { notifyGuardians } from '../platform/recipients';
import { runAccessChange, setRoles } from './access-changes';
import { EmailTakenError, sendInvites, upsertInvitees } from './invites';
import { composeGuardianLinkedMail } from './mails';
import { selectPeople } from './read-people';

export const SELF_LINK_MESSAGE = 'You can’t make yourself a guardian. Ask another admin.';

export async function listGuardians(context: Context, { childId }: { childId: string }): Promise<Page<Guardian>> {
  const items = await selectPeople(context)
    .select(sql<boolean>`users.id = (select parent_id from children where id = ${childId})`.as('isFirstGuardian'))
    .where('users.id', 'in', context.db.selectFrom('guardians').select('userId').where('childId', '=', childId))
    .orderBy('isFirstGuardian', 'desc')
    .orderBy('users.searchName')
    .execute();
  return { items, nextCursor: null };
}

/** Tells a child's guardians that `guardian` has access. A guardian who is yet to join gets their invite instead. */
export async function announceGuardian(context: ActorContext, childId: string, guardian: { id: string; name: string }) {
  const child = await context.db
    .selectFrom('children')
    .select(['firstName', 'lastName'])
    .where('id', '=', childId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
  const content = composeGuardianLinkedMail(getFullName(child), guardian.name, context.actor.name);
  const { items } = await listGuardians(context, { childId });
  const recipients = items.filter(({ id, status }) => id !== guardian.id || status === 'active');
  await queueMails(
    context,
    recipients.map(({ id }) => ({ userId: id, childId, content })),
  );
  await notifyGuardians(context, [{ childId }]);
}

/** The organisation's user for `invitee`, with the parent role. Someone without a usable invite is sent one. */
async function ensureParent(context: ActorContext, invitee: Invitee): Promise<{ id: string; name: string }> {
  const person = await selectPeople(context)
    .where('users.email', '=', invitee.email)
    .where('users.orgId', '=', context.actor.orgId)
    .executeTakeFirst();
  if (person?.id === context.actor.userId)
    throw new RuleError('self_link', SELF_LINK_MESSAGE, { email: SELF_LINK_MESSAGE });
  if (person?.status === 'active' || (person?.status === 'invited' && !person.inviteProblem)) {
    await setRoles(context, person, [...person.roles, 'parent']);
    return person;
  }
  const [user] = await upsertInvitees(context, [invitee], ['parent']);
  if (!user) throw new EmailTakenError();
  await sendInvites(context, { userIds: [user.id] });
  return { id: user.id, name: invitee.name };
}

export function linkGuardian(
  outerContext: ActorContext,
  { childId, ...invitee }: HandlerInput<typeof accountsRoutes.linkGuardian>,
): Promise<Page<Guardian>> {
  return runAccessChange(outerContext, async (context) => {
    const guardian = await ensureParent(context, invitee);
    const insertedRow = await context.db
      .insertInto('guardians')
      .values({ childId, userId: guardian.id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (insertedRow) {
      for (const { id, status } of (await listGuardians(context, { childId })).items) {
        if (status === 'removed') await detachGuardian(context, childId, id);
      }
      await announceGuardian(context, childId, guardian);
      await recordAudit(context, {
        action: 'child.guardianLinked',
        subjectId: childId,
        details: { userId: guardian.id },
      });
    }
    return listGuardians(context, { childId });
  });
}

/**
 * Unlinks `userId` from a child, and makes the remaining guardian the first one.
 * Returns false, and changes nothing, where that would leave the child without a guardian.
 */
export async function detachGuardian(context: ActorContext, childId: string, userId: string): Promise<boolean> {
  const { items: guardians } = await listGuardians(context, { childId });
  const userIds = guardians.map(({ id }) => id);
  if (!userIds.includes(userId)) return true;
  const firstGuardian = guardians.find(({ id, status }) => id !== userId && status !== 'removed');
  if (!firstGuardian) return false;

  await context.db.updateTable('children').set({ parentId: firstGuardian.id }).where('id', '=', childId).execute();
  await context.db.deleteFrom('guardians').where('childId', '=', childId).where('userId', '=', userId).execute();
  await cancelQueuedMails(context, { userId, childId });
  await recordAudit(context, { action: 'child.guardianUnlinked', subjectId: childId, details: { userId } });
  publishEvent(context, { orgId: context.actor.orgId, userIds }, { type: 'data.changed' });
  return true;
}

export function unlinkGuardian(
  outerContext: ActorContext,
  { childId, userId }: HandlerInput<typeof accountsRoutes.unlinkGuardian>,
): Promise<Page<Guardian>> {
  return runAccessChange(outerContext, async (context) => {
    if (!(await detachGuardian(context, childId, userId))) {
      throw new RuleError('last_guardian', 'A child needs a guardian. Link another one first.');
    }
    return listGuardians(context, { childId });
  });
}
