import type { ActorContext } from '../platform/context';
import { publishAccountChange } from '../platform/realtime/publish';

export async function signOut(context: ActorContext) {
  const { orgId, userId, signInId } = context.actor;
  await context.db.deleteFrom('signIns').where('id', '=', signInId).execute();
  publishAccountChange(context, orgId, [userId]);
  return {};
}
