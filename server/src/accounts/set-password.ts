import type { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { SignInResult } from '@bunkbell/core/accounts/schemas';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext, type Context, type RequestContext } from '../platform/context';
import { BadInputError } from '../platform/errors';
import { queueMails } from '../platform/mail/queue-mail';
import { publishEvent } from '../platform/realtime/publish';
import { checkLink, consumeLink, revokeLinks, type LinkInput } from './links';
import { PASSWORD_CHANGED_MAIL } from './mails';
import { hashPassword, verifyPassword } from './passwords';
import { saveUserDetails } from './profile';
import { limitPasswordAttempts, resetSignInLimit } from './rate-limits';
import { issueSignIn } from './sign-in';
import { revokeSignIns } from './sign-out';

const AUDIT_ACTIONS = { invite: 'user.joined', reset: 'user.passwordReset' } as const;

type RedeemInput = HandlerInput<typeof accountsRoutes.acceptInvite>;

async function replacePassword(
  context: Context,
  owner: { orgId: string; userId: string; signInId?: string },
  passwordHash: string,
): Promise<void> {
  await context.db.updateTable('users').set({ passwordHash }).where('id', '=', owner.userId).execute();
  await revokeLinks(context, [owner.userId]);
  await revokeSignIns(context, owner, owner.signInId);
}

/** Consumes `link`, sets its holder's `passwordHash`, and returns the holder. */
export function redeemLink(outerContext: Context, link: LinkInput, passwordHash: string) {
  return runInTransaction(outerContext, async (context) => {
    const holder = await consumeLink(context, link);
    await replacePassword(context, holder, passwordHash);
    await recordAudit({ ...context, actor: holder }, { action: AUDIT_ACTIONS[link.purpose], subjectId: holder.userId });
    publishEvent(context, { orgId: holder.orgId, roles: ['admin'] }, { type: 'data.changed' });
    return holder;
  });
}

async function signInWithLink(
  outerContext: RequestContext,
  { password, name, ...link }: RedeemInput & LinkInput,
): Promise<SignInResult> {
  // Checked before hashing, so that a request without a usable link costs no hashing time.
  const { email } = await checkLink(outerContext, link);
  const passwordHash = await hashPassword(password);
  await resetSignInLimit(outerContext, email);
  return runInTransaction(outerContext, async (context) => {
    const { userId } = await redeemLink(context, link, passwordHash);
    if (name) await saveUserDetails(context, userId, { name });
    return issueSignIn(context, userId);
  });
}

export function acceptInvite(context: RequestContext, input: RedeemInput): Promise<SignInResult> {
  return signInWithLink(context, { ...input, purpose: 'invite' });
}

export function resetPassword(context: RequestContext, input: RedeemInput): Promise<SignInResult> {
  return signInWithLink(context, { ...input, purpose: 'reset' });
}

export async function changePassword(
  outerContext: ActorContext,
  { currentPassword, newPassword }: HandlerInput<typeof accountsRoutes.changePassword>,
) {
  const { userId } = outerContext.actor;
  const user = await outerContext.db
    .selectFrom('users')
    .select(['email', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // In a repeat of a change that succeeded, `newPassword` is the stored password.
  const isCorrect = await limitPasswordAttempts(
    outerContext,
    user.email,
    async () =>
      (await verifyPassword(user.passwordHash, currentPassword)) || verifyPassword(user.passwordHash, newPassword),
  );
  if (!isCorrect) throw new BadInputError('That isn’t your current password.', 'currentPassword');

  const passwordHash = await hashPassword(newPassword);
  return runInTransaction(outerContext, async (context) => {
    await replacePassword(context, context.actor, passwordHash);
    await queueMails(context, [{ userId, content: PASSWORD_CHANGED_MAIL }]);
    await recordAudit(context, { action: 'user.passwordChanged', subjectId: userId });
    return {};
  });
}
