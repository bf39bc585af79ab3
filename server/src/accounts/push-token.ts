import { withTimeout } from 'es-toolkit';
import type { ActorContext } from '../platform/context';
import { HttpError } from '../platform/errors';

const REGISTER_TIMEOUT_MS = 10_000;

async function storePushToken(context: ActorContext, pushToken: string | null): Promise<void> {
  await context.db.updateTable('signIns').set({ pushToken }).where('id', '=', context.actor.signInId).execute();
}

export async function setPushToken(context: ActorContext, { token }: { token: string }) {
  // A shared phone keeps its push token when the next user signs in.
  await context.db.updateTable('signIns').set({ pushToken: null }).where('pushToken', '=', token).execute();
  await storePushToken(context, token);
  try {
    const owner = { userId: context.actor.userId };
    await withTimeout(async () => context.gateways.push?.register(token, owner), REGISTER_TIMEOUT_MS);
  } catch (error) {
    context.log.warn({ err: error }, 'PushGateway.register failed');
    throw new HttpError(502, 'push_unavailable', 'Notifications couldn’t be set up. Please try again later.');
  }
  return {};
}

export async function deletePushToken(context: ActorContext) {
  await storePushToken(context, null);
  return {};
}
