import type { Role } from '@bunkbell/core/accounts/roles';
import { sql } from 'kysely';
import type { Context } from './context';
import { matchAny } from './database/queries';
import { queueMails } from './mail/queue-mail';
import type { MailContent } from './mail/render-mail';
import { queuePush } from './push';
import { publishEvent } from './realtime/publish';

/** The organisation's users who hold any of `roles`, invited ones included. */
export async function listUserIdsWithRoles(context: Context, orgId: string, roles: readonly Role[]): Promise<string[]> {
  const users = await context.db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('removedAt', 'is', null)
    .where(sql<boolean>`roles && ${roles}`)
    .execute();
  return users.map((user) => user.id);
}

/** Refreshes the open apps of each child's guardians, and mails them the entry's `content` where it has one. */
export async function notifyGuardians(
  context: Context,
  entries: { childId: string; content?: MailContent }[],
): Promise<void> {
  const guardians = await context.db
    .selectFrom('guardians')
    .innerJoin('users', 'users.id', 'guardians.userId')
    .select(['guardians.childId', 'users.orgId', sql<string[]>`array_agg(users.id)`.as('userIds')])
    .where('guardians.childId', '=', matchAny(entries.map((entry) => entry.childId)))
    .groupBy(['guardians.childId', 'users.orgId'])
    .execute();
  for (const { orgId, userIds } of guardians) publishEvent(context, { orgId, userIds }, { type: 'data.changed' });

  const userIdsByChildId = new Map(guardians.map(({ childId, userIds }) => [childId, userIds]));
  const mails = entries.flatMap(({ childId, content }) =>
    content ? (userIdsByChildId.get(childId) ?? []).map((userId) => ({ userId, childId, content })) : [],
  );
  await queueMails(context, mails);
}

/** Sent by push as well as by mail, so it holds neither medical text nor a child's name. */
export interface StaffNotification {
  title: string;
  body: string;
  actionLabel: string;
  screenPath: string;
}

/** Queues a push and a mail to each of `userIds`, in the caller's transaction. */
export async function notifyStaff(context: Context, userIds: string[], notification: StaffNotification): Promise<void> {
  const { title, body, actionLabel, screenPath } = notification;
  const content = { subject: title, paragraphs: [body], action: { label: actionLabel, screenPath } };
  const mails = userIds.map((userId) => ({ userId, content }));
  await queuePush(context, { userIds, title, body, data: { screenPath } });
  await queueMails(context, mails);
}
