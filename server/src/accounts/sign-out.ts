import { sql, type Expression, type SqlBool } from 'kysely';
import type { Actor, ActorContext, Context } from '../platform/context';
import { publishAccountChange } from '../platform/realtime/publish';
import { releasePushTokens } from './push-token';

type Owner = Pick<Actor, 'orgId' | 'userId'>;

async function deleteSignIns(
  context: Context,
  { orgId, userId }: Owner,
  condition: Expression<SqlBool>,
): Promise<void> {
  const deletedSignIns = await context.db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where(condition)
    .returning(['userId', 'pushToken'])
    .execute();
  await releasePushTokens(context, deletedSignIns);
  publishAccountChange(context, orgId, [userId]);
}

/** Revokes every token of a user except `keptSignInId`, and closes their sockets. */
export function revokeSignIns(context: Context, owner: Owner, keptSignInId?: string): Promise<void> {
  return deleteSignIns(context, owner, sql`id is distinct from ${keptSignInId ?? null}`);
}

export async function signOut(context: ActorContext) {
  await deleteSignIns(context, context.actor, sql`id = ${context.actor.signInId}`);
  return {};
}

export async function signOutOtherDevices(context: ActorContext) {
  await revokeSignIns(context, context.actor, context.actor.signInId);
  return {};
}
