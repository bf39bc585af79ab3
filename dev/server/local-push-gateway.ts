import type { PushGateway } from '@bunkbell/server/gateways/push-gateway';
import type { Context } from '@bunkbell/server/platform/context';

/** Delivers each push as a `push.local` socket event, which the dev app shows as a local notification. */
export class LocalPushGateway implements PushGateway {
  registrations: { token: string; userId: string }[] = [];
  readonly notifications: { userIds: string[]; title: string; body: string; data: Record<string, string> }[] = [];

  constructor(private readonly getContext: () => Context) {}

  register(token: string, { userId }: { userId: string }): Promise<void> {
    this.registrations.push({ token, userId });
    return Promise.resolve();
  }

  unregister(token: string, { userId }: { userId: string }): Promise<void> {
    this.registrations = this.registrations.filter((entry) => entry.token !== token || entry.userId !== userId);
    return Promise.resolve();
  }

  async send(userIds: string[], title: string, body: string, data: Record<string, string>): Promise<void> {
    this.notifications.push({ userIds, title, body, data });
    if (!userIds[0]) return;
    const { db, eventBus } = this.getContext();
    const { orgId } = await db
      .selectFrom('users')
      .select('orgId')
      .where('id', '=', userIds[0])
      .executeTakeFirstOrThrow();
    eventBus.publish({ recipients: { orgId, userIds }, event: { type: 'push.local', title, body, data } });
  }
}
