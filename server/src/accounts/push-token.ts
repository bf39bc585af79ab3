import { withTimeout } from 'es-toolkit';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { HttpError } from '../platform/errors';
import { enqueueJobs, type Job } from '../platform/jobs/queue';

const GATEWAY_TIMEOUT_MS = 10_000;

export const unregisterPushTokenJob: Job<{ userId: string; pushToken: string }> = {
  name: 'unregisterPushToken',
  async run({ db, gateways }, { userId, pushToken }) {
    const currentSignIn = await db
      .selectFrom('signIns')
      .select('id')
      .where('userId', '=', userId)
      .where('pushToken', '=', pushToken)
      .executeTakeFirst();
    if (!currentSignIn)
      await withTimeout(async () => gateways.push?.unregister?.(pushToken, { userId }), GATEWAY_TIMEOUT_MS);
  },
};

/** Queues the removal of these push tokens from the gateway. One that its user holds again by then is kept. */
export async function releasePushTokens(context: Context, signIns: { userId: string; pushToken: string | null }[]) {
  const payloads = signIns.flatMap(({ userId, pushToken }) => (pushToken ? [{ userId, pushToken }] : []));
  await enqueueJobs(context, unregisterPushTokenJob, payloads);
}

/** Replaces the caller's push token, and takes `pushToken` from whoever used the same phone before. */
function storePushToken(outerContext: ActorContext, pushToken: string | null): Promise<void> {
  const { signInId } = outerContext.actor;
  return runInTransaction(outerContext, async (context) => {
    const previousHolders = await context.db
      .selectFrom('signIns')
      .select(['userId', 'pushToken'])
      .where((builder) => builder('id', '=', signInId).or('pushToken', '=', pushToken))
      .execute();
    await context.db.updateTable('signIns').set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
    await context.db.updateTable('signIns').set({ pushToken }).where('id', '=', signInId).execute();
    await releasePushTokens(context, previousHolders);
  });
}

export async function setPushToken(context: ActorContext, { token }: { token: string }) {
  await storePushToken(context, token);
  try {
    const owner = { userId: context.actor.userId };
    await withTimeout(async () => context.gateways.push?.register(token, owner), GATEWAY_TIMEOUT_MS);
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
