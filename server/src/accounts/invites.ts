import { ALL_ROLES, type Role } from '@bunkbell/core/accounts/roles';
import type { accountsRoutes } from '@bunkbell/core/accounts/routes';
import type { Person } from '@bunkbell/core/accounts/schemas';
import { foldSearchText } from '@bunkbell/core/common/search';
import { chunk, difference, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getAppUrl, getNow, runInTransaction, type ActorContext, type Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { RuleError } from '../platform/errors';
import { queueMails } from '../platform/mail/queue-mail';
import { setRoles } from './access-changes';
import { issueLinks, revokeLinks } from './links';
import { composeInviteMail } from './mails';
import { getOrganisation } from './profile';
import { getUser } from './read-people';

// Keeps each insert under PostgreSQL's limit of 65,535 parameters.
const AUDIT_BATCH_SIZE = 1000;

/** `userId` is null for the operator's command line. */
type InviterContext = Context & { actor: { orgId: string; userId: string | null } };

export class EmailTakenError extends RuleError {
  constructor() {
    const message = 'This email address already has an account.';
    super('email_taken', message, { email: message });
  }
}

/**
 * Adds a user for each new email, and adds `roles` to the organisation's users who have not joined or were removed.
 * Returns those users. An email that has joined, or that belongs to another organisation, is left out.
 */
export async function upsertInvitees(
  context: InviterContext,
  invitees: { id?: string; email: string; name?: string; phone?: string | null }[],
  roles: Role[],
) {
  const records = invitees.map(({ id = randomUUID(), email, name = email, phone }) => ({
    id,
    email,
    phone,
    name,
    folded: foldSearchText(name),
  }));
  const { rows } = await sql<{ id: string; email: string }>`
    insert into users (id, email, phone, name, search_name, org_id, roles, created_at)
    select invitee.*, ${context.actor.orgId}, ${roles}, ${getNow(context)}
    from json_to_recordset(${JSON.stringify(records)}) as invitee (id uuid, email text, phone text, name text, folded text)
    order by email
    on conflict (email) do update
      set name = case when excluded.name = excluded.email then users.name else excluded.name end,
          search_name = case when excluded.name = excluded.email then users.search_name else excluded.search_name end,
          removed_at = null,
          password_hash = null,
          roles = array(select role from unnest(${ALL_ROLES}::text[]) as role where role = any(users.roles || excluded.roles))
      where users.org_id = excluded.org_id and users.account_status <> 'active'
    returning id, email`.execute(context.db);
  return rows;
}

/** Mails a new invite to each of `userIds` who has not joined, and revokes their earlier links. Returns the invites. */
export async function issueInvites(
  context: Context,
  orgId: string,
  userIds: string[],
  requestId: string = randomUUID(),
) {
  const users = await context.db
    .updateTable('users')
    .set({ invitedAt: getNow(context) })
    .where('id', '=', matchAny(userIds))
    .where('accountStatus', 'in', ['invited', 'notInvited'])
    .returning(['id', 'name', 'email', 'roles'])
    .execute();
  const pendingUserIds = users.map(({ id }) => id);
  const links = await issueLinks(context, 'invite', pendingUserIds, requestId);
  const screenPathsByUserId = new Map(links.map(({ userId, screenPath }) => [userId, screenPath]));
  await revokeLinks(context, [...screenPathsByUserId.keys()], requestId);

  const organisation = await getOrganisation(context, orgId);
  const invites = users.flatMap((user) => {
    const screenPath = screenPathsByUserId.get(user.id);
    return screenPath ? [{ user, screenPath }] : [];
  });
  const mails = invites.map(({ user, screenPath }) => ({
    userId: user.id,
    reference: `invite:${user.id}`,
    content: composeInviteMail(user, organisation.name, screenPath),
  }));
  await queueMails(context, mails, mails.length > 1 ? 'bulk' : 'normal');
  return { invites, invitedCount: users.length };
}

/** `issueInvites`, recorded in the audit log under the caller. */
export function sendInvites(
  outerContext: InviterContext,
  { id, userIds }: HandlerInput<typeof accountsRoutes.sendInvites>,
) {
  return runInTransaction(outerContext, async (context) => {
    const result = await issueInvites(context, context.actor.orgId, userIds, id);
    const entries = result.invites.map(
      ({ user }) => ({ action: 'user.invited', subjectId: user.id, details: { roles: user.roles } }) as const,
    );
    for (const batch of chunk(entries, AUDIT_BATCH_SIZE)) await recordAudit(context, ...batch);
    return result;
  });
}

/** Invites the user of `email` on the operator's behalf, and returns the invite's URL. */
export async function sendOperatorInvite(context: Context, email: string): Promise<string> {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'orgId'])
    .where('email', '=', email)
    .executeTakeFirst();
  const result =
    user && (await sendInvites({ ...context, actor: { orgId: user.orgId, userId: null } }, { userIds: [user.id] }));
  if (!result?.invites[0]) throw new RuleError('no_pending_invite', `${email} has no pending invite.`);
  return getAppUrl(context, result.invites[0].screenPath);
}

export async function sendPendingInvites(
  context: ActorContext,
  { id, status }: HandlerInput<typeof accountsRoutes.sendPendingInvites>,
) {
  const users = await context.db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', context.actor.orgId)
    .where('accountStatus', '=', status)
    .execute();
  return sendInvites(context, { id, userIds: users.map((user) => user.id) });
}

/** The user whom an earlier copy of this request invited. */
function findInvitedUser(context: ActorContext, requestId: string, email: string) {
  return context.db
    .selectFrom('users')
    .innerJoin('accountLinks', 'accountLinks.userId', 'users.id')
    .select('users.id')
    .where('orgId', '=', context.actor.orgId)
    .where('email', '=', email)
    .where('requestId', '=', requestId)
    .executeTakeFirst();
}

export function createInvite(
  outerContext: ActorContext,
  { roles, ...invitee }: HandlerInput<typeof accountsRoutes.createInvite>,
): Promise<Person> {
  return runInTransaction(outerContext, async (context) => {
    const invitedUser = invitee.id && (await findInvitedUser(context, invitee.id, invitee.email));
    if (invitedUser) return getUser(context, invitedUser);

    const [user] = await upsertInvitees(context, [invitee], roles);
    if (!user) throw new EmailTakenError();
    // Replaces the roles of an earlier invite, which may have been a mistake.
    const person = await getUser(context, user);
    await setRoles(
      context,
      person,
      person.children.length > 0 && person.roles.includes('parent') ? [...roles, 'parent'] : roles,
    );
    await sendInvites(context, { id: invitee.id, userIds: [user.id] });
    return getUser(context, user);
  });
}

export function createInvites(
  outerContext: ActorContext,
  { id, people, roles }: HandlerInput<typeof accountsRoutes.createInvites>,
) {
  const getEmail = ({ email }: { email: string }) => email;
  const invitees = uniqBy(people, getEmail);
  return runInTransaction(outerContext, async (context) => {
    const users = await upsertInvitees(context, invitees, roles);
    const { invitedCount } = await sendInvites(context, { id, userIds: users.map((user) => user.id) });
    return { invitedCount, skippedEmails: difference(invitees.map(getEmail), users.map(getEmail)) };
  });
}
