import type { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { SignInResult } from '@bunkbell/core/accounts/schemas';
import { createSignIn } from '../platform/access/authenticate';
import type { HandlerInput } from '../platform/area';
import { runInTransaction, type Context, type RequestContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { verifyPassword } from './passwords';
import { getOwnUser } from './profile';
import { limitPasswordAttempts } from './rate-limits';

const REFUSAL_MESSAGE = 'Check your email and password. Not invited yet? Ask your organisation for access.';

export async function issueSignIn(context: Context, userId: string): Promise<SignInResult> {
  const user = await getOwnUser(context, userId);
  return { token: await createSignIn(context, userId), roles: user.roles, user };
}

export async function signIn(
  outerContext: RequestContext,
  { email, password }: HandlerInput<typeof accountsRoutes.signIn>,
): Promise<SignInResult> {
  const user = await outerContext.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('accountStatus', '=', 'active')
    .executeTakeFirst();
  const isCorrect = await limitPasswordAttempts(outerContext, email, () =>
    verifyPassword(user?.passwordHash, password),
  );
  if (!user || !isCorrect) throw new ForbiddenError(REFUSAL_MESSAGE);

  return runInTransaction(outerContext, async (context) => {
    // A password change or removal during the verification must invalidate this sign-in.
    await context.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new ForbiddenError(REFUSAL_MESSAGE));
    return issueSignIn(context, user.id);
  });
}
