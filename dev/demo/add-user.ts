import { extractLinkToken } from '@bunkbell/core/accounts/link-token';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { hashPassword } from '@bunkbell/server/accounts/passwords';
import { redeemLink } from '@bunkbell/server/accounts/set-password';
import type { MailContent } from '@bunkbell/server/platform/mail/render-mail';
import type { DemoCamp } from './demo-camp';
import { DEMO_PASSWORD, type DemoPerson } from './logins';

// Hashed once, because argon2 would otherwise dominate the seeding time.
let demoPasswordHash: Promise<string> | undefined;

/** Follows `inviteLink` as `person`, and returns their signed-in caller. */
export async function acceptDemoInvite(camp: DemoCamp, inviteLink: string, { phone }: DemoPerson) {
  demoPasswordHash ??= hashPassword(DEMO_PASSWORD);
  const link = { token: extractLinkToken(inviteLink) ?? '', purpose: 'invite' } as const;
  const { userId } = await redeemLink(camp.server.context, link, await demoPasswordHash);
  const caller = await camp.signInUser(userId);
  await caller.call(accountsRoutes.updateProfile, { phone });
  return caller;
}

/** Invites `person` to the demo camp, accepts the invite, and returns their signed-in caller. */
export async function addDemoUser(camp: DemoCamp, person: DemoPerson) {
  const admin = await camp.signInAs('admin');
  const { id } = await admin.call(accountsRoutes.createInvite, person);
  const { content } = await camp.db
    .selectFrom('mails')
    .select('content')
    .where('reference', '=', `invite:${id}`)
    .$narrowType<{ content: Required<MailContent> }>()
    .executeTakeFirstOrThrow();
  return acceptDemoInvite(camp, content.action.screenPath, person);
}
