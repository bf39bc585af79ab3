import type { Context } from '../platform/context';
import { queueMails } from '../platform/mail/queue-mail';
import { queuePush } from '../platform/push';
import { listUserIdsWithRoles } from '../platform/recipients';

/** Sent by push and mail, so it holds neither medical text nor a child's name. */
interface MedicNotification {
  title: string;
  body: string;
  screenPath: string;
}

export async function notifyMedics(context: Context, orgId: string, notification: MedicNotification): Promise<void> {
  const { title, body, screenPath } = notification;
  const userIds = await listUserIdsWithRoles(context, orgId, ['medic']);
  const content = { subject: title, paragraphs: [body], action: { label: 'Open Medical', screenPath } };
  await queuePush(context, { userIds, title, body, data: { screenPath } });
  await queueMails(
    context,
    userIds.map((userId) => ({ userId, content })),
  );
}
