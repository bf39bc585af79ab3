import { subDays, subMinutes } from 'date-fns';
import { getNow, type Actor, type Context } from '../context';
import { SignedOutError } from '../errors';
import { generateToken, hashToken } from './tokens';

export const SIGN_IN_LIFETIME_DAYS = 30;
// Limits `last_used_at` to one write per interval, so that most requests only read.
const LAST_USED_RESOLUTION_MINUTES = 10;

const SELECT_ACTOR = `
  select users.id as "userId", users.name, users.roles, users.org_id as "orgId", organisations.timezone,
         organisations.currency, sign_ins.id as "signInId", sign_ins.last_used_at as "lastUsedAt"
  from sign_ins
  join users on users.id = sign_ins.user_id
  join organisations on organisations.id = users.org_id
  where sign_ins.token_hash = $1 and sign_ins.last_used_at > $2 and users.removed_at is null`;

/** Stores a sign-in for `userId` and returns its bearer token. */
export async function createSignIn(context: Context, userId: string): Promise<string> {
  const token = generateToken();
  await context.db
    .insertInto('signIns')
    .values({ userId, tokenHash: hashToken(token), lastUsedAt: getNow(context) })
    .execute();
  return token;
}

/** Reads the database on every call, so that a revocation or role change takes effect at once on every process. */
export async function authenticateToken(context: Context, token: string | undefined): Promise<Actor> {
  if (!token) throw new SignedOutError();
  const now = context.clock.now();
  const { rows } = await context.pool.query<Actor & { lastUsedAt: string }>({
    name: 'select_actor',
    text: SELECT_ACTOR,
    values: [hashToken(token), subDays(now, SIGN_IN_LIFETIME_DAYS)],
  });
  if (!rows[0]) throw new SignedOutError();

  const { lastUsedAt, ...actor } = rows[0];
  if (new Date(lastUsedAt) < subMinutes(now, LAST_USED_RESOLUTION_MINUTES)) {
    await context.db
      .updateTable('signIns')
      .set({ lastUsedAt: now.toISOString() })
      .where('id', '=', actor.signInId)
      .execute();
  }
  return actor;
}
