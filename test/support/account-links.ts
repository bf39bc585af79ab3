import { extractLinkToken } from '@bunkbell/core/accounts/link-token';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { hashPassword } from '@bunkbell/server/accounts/passwords';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'otter canoe lantern';
const passwordHash = await hashPassword(PASSWORD);

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.org`;
}

/** Adds a user who can sign in with `PASSWORD`. */
export function addUserWithPassword(camp, roles) {
  return camp.addUser(roles, { passwordHash });
}

/** Delivers queued mail, and returns what `email` has received. */
export async function readMails(server, email) {
  await server.runJobs();
  return server.inbox.mails.filter(({ to }) => to === email);
}

export async function readLinkToken(server, email) {
  return extractLinkToken((await readMails(server, email)).at(-1).body);
}

/** Invites a new person, and returns them with the token of their link. */
export async function invitePerson(server, admin, fields) {
  const invite = { email: createEmail(), name: 'Ivy Invitee', roles: ['parent'], ...fields };
  const person = await admin.call(accountsRoutes.createInvite, invite);
  return { ...person, linkToken: await readLinkToken(server, person.email) };
}
