import type { ActorContext, Context } from '../platform/context';
import { publishAccountChange } from '../platform/realtime/publish';
import { releasePushTokens } from './push-token';

/** Revokes every token of a user except `keptSignInId`, and closes their sockets. */
export async function revokeSignIns(
  context: Context,
  { orgId, userId }: { orgId: string; userId: string },
  keptSignInId?: string,
): Promise<void> {
  const revokedSignIns = await context.db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSignInId ?? null)
    .returning(['userId', 'pushToken'])
    .execute();
  await releasePushTokens(context, revokedSignIns);
  publishAccountChange(context, orgId, [userId]);
}

export async function signOut(context: ActorContext) {
  const { orgId, userId, signInId } = context.actor;
  const revokedSignIns = await context.db
    .deleteFrom('signIns')
    .where('id', '=', signInId)
    .returning(['userId', 'pushToken'])
    .execute();
  await releasePushTokens(context, revokedSignIns);
  publishAccountChange(context, orgId, [userId]);
  return {};
}

export async function signOutOtherDevices(context: ActorContext) {
  await revokeSignIns(context, context.actor, context.actor.signInId);
  return {};
}
