import type { LinkPurpose } from '@bunkbell/core/accounts/schemas';
import { addHours } from 'date-fns';
import { sql } from 'kysely';
import { generateToken, hashToken } from '../platform/access/tokens';
import { getNow, type Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { RuleError } from '../platform/errors';

export const INVITE_LIFETIME_DAYS = 14;

const LINK_SETTINGS = {
  invite: {
    lifetimeHours: INVITE_LIFETIME_DAYS * 24,
    screenPath: '/invite',
    refusals: {
      link_used: 'This invite has already been used. Sign in with your email and password.',
      link_revoked:
        'This invite was withdrawn or replaced. Look for a newer email, or ask your organisation for access.',
      link_expired: 'This invite has expired. Ask your organisation for a new one.',
    },
  },
  reset: {
    lifetimeHours: 1,
    screenPath: '/reset-password',
    refusals: {
      link_used: 'This link has already been used. Sign in with your new password, or ask for another link.',
      link_revoked: 'This link no longer works, because the account has changed since. Ask for another link.',
      link_expired: 'This link has expired. Ask for another, and use it within an hour.',
    },
  },
};

export interface LinkInput {
  token: string;
  purpose: LinkPurpose;
}

/** Issues one link per user. A user who already has a link from `requestId` gets none. */
export async function issueLinks(context: Context, purpose: LinkPurpose, userIds: string[], requestId?: string) {
  const { lifetimeHours, screenPath } = LINK_SETTINGS[purpose];
  const tokensByUserId = new Map(userIds.map((userId) => [userId, generateToken()]));
  const tokenHashes = [...tokensByUserId.values()].map(hashToken);
  const { rows } = await sql<{ userId: string }>`
    insert into account_links (user_id, token_hash, request_id, purpose, expires_at)
    select link.*, ${requestId ?? null}, ${purpose}, ${addHours(context.clock.now(), lifetimeHours)}
    from unnest(${[...tokensByUserId.keys()]}::uuid[], ${tokenHashes}::bytea[]) as link
    on conflict do nothing
    returning user_id`.execute(context.db);
  return rows.map(({ userId }) => ({ userId, screenPath: `${screenPath}?token=${tokensByUserId.get(userId)}` }));
}

/** Revokes the unused links of `userIds`, except those that `keptRequestId` issued. */
export async function revokeLinks(context: Context, userIds: string[], keptRequestId?: string): Promise<void> {
  let query = context.db
    .updateTable('accountLinks')
    .set({ revokedAt: getNow(context) })
    .where('userId', '=', matchAny(userIds))
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null);
  if (keptRequestId) query = query.where('requestId', 'is distinct from', keptRequestId);
  await query.execute();
}

/** Returns the holder of a usable link, or throws the reason why it cannot be used. */
export async function checkLink(context: Context, { token, purpose }: LinkInput) {
  const { usedAt, revokedAt, expiresAt, ...holder } = await context.db
    .selectFrom('accountLinks')
    .innerJoin('users', 'users.id', 'accountLinks.userId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['usedAt', 'revokedAt', 'expiresAt', 'userId', 'orgId', 'email', 'users.name'])
    .select('organisations.name as organisationName')
    .where('tokenHash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .executeTakeFirstOrThrow(
      () => new RuleError('link_unknown', 'This link isn’t recognised. Check that you copied all of it.'),
    );

  const { refusals } = LINK_SETTINGS[purpose];
  if (usedAt) throw new RuleError('link_used', refusals.link_used);
  if (revokedAt) throw new RuleError('link_revoked', refusals.link_revoked);
  if (expiresAt <= getNow(context)) throw new RuleError('link_expired', refusals.link_expired);
  return holder;
}

/** Marks a usable link as used, and returns its holder. Call it in a transaction. */
export async function consumeLink(context: Context, link: LinkInput) {
  // Every change to a user's links locks the user first, so the second check sees the final state.
  const { userId } = await checkLink(context, link);
  await context.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const holder = await checkLink(context, link);
  await context.db
    .updateTable('accountLinks')
    .set({ usedAt: getNow(context) })
    .where('tokenHash', '=', hashToken(link.token))
    .execute();
  return holder;
}
