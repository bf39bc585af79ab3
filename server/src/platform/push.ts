import { withTimeout } from 'es-toolkit';
import type { Context } from './context';
import { trackGatewayCall } from './gateway-health';
import { enqueueJobs, type Job } from './jobs/queue';

const PUSH_TIMEOUT_MS = 15_000;

/** Shown on lock screens and stored in the job queue, so it holds neither medical text nor a child's name. */
export interface PushNotification {
  userIds: string[];
  title: string;
  body: string;
  /** `screenPath` is the app screen that a tap opens, such as `/messages/{id}`. */
  data: { screenPath: string } & Record<string, string>;
}

export async function sendPush(context: Context, { userIds, title, body, data }: PushNotification): Promise<void> {
  const gateway = context.gateways.push;
  if (!gateway) return;
  await trackGatewayCall(context, 'push', () =>
    withTimeout(() => gateway.send(userIds, title, body, data), PUSH_TIMEOUT_MS),
  );
}

export const sendPushJob: Job<PushNotification> = { name: 'sendPush', run: sendPush };

/** Queues a push in the caller's transaction. */
export async function queuePush(context: Context, notification: PushNotification): Promise<void> {
  if (context.gateways.push && notification.userIds.length > 0) await enqueueJobs(context, sendPushJob, [notification]);
}
