import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { sendOperatorInvite } from '@bunkbell/server/accounts/invites';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addUserWithPassword,
  createEmail,
  invitePerson,
  PASSWORD,
  readLinkToken,
  readMails,
} from '../support/account-links';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { createInvite, createInvites, sendInvites, removeUser, requestPasswordReset } = accountsRoutes;
const HOUR_MS = 3_600_000;
const server = useTestServer();
let camp;

const acceptInvite = (token, password = PASSWORD) =>
  server.anonymous.request(accountsRoutes.acceptInvite, { token, password });
const resetPassword = (token) =>
  server.anonymous.request(accountsRoutes.resetPassword, { token, password: 'heron paddle compass' });
const createRefusal = (code, text) => ({ status: 409, body: { code, message: expect.stringContaining(text) } });

beforeEach(async () => {
  camp = await createCamp(server);
});

describe('invites', () => {
  let person;

  beforeEach(async () => {
    person = await invitePerson(server, camp.admin, { roles: ['medic', 'parent'] });
  });

  test('accepting an invite on its last day signs the person in with their roles', async () => {
    server.clock.advanceTime((14 * 24 - 1) * HOUR_MS);

    expect((await acceptInvite(person.linkToken)).body).toMatchObject({
      roles: ['parent', 'medic'],
      user: { id: person.id },
    });
  });

  test('a password under 10 characters is refused, and the link stays usable', async () => {
    expect((await acceptInvite(person.linkToken, '123456789')).body.fields).toEqual({
      password: 'Use at least 10 characters',
    });
    expect((await acceptInvite(person.linkToken)).status).toBe(200);
  });

  test('of two uses at once, one is refused as already used', async () => {
    const responses = await Promise.all([acceptInvite(person.linkToken), acceptInvite(person.linkToken)]);

    expect(responses.sort((first, second) => first.status - second.status)).toMatchObject([
      { status: 200 },
      createRefusal('link_used', 'already been used'),
    ]);
  });

  test('an invite expires after 14 days', async () => {
    server.clock.advanceTime(14 * 24 * HOUR_MS);

    expect(await acceptInvite(person.linkToken)).toMatchObject(createRefusal('link_expired', 'has expired'));
    expect((await camp.admin.call(accountsRoutes.getUser, { id: person.id })).inviteProblem).toBe('expired');
  });

  test.each([
    ['revoked', () => camp.admin.call(removeUser, { id: person.id })],
    ['sent again', () => camp.admin.call(sendInvites, { userIds: [person.id] })],
    [
      'moved to another email',
      () => camp.admin.call(accountsRoutes.updateUser, { id: person.id, email: createEmail() }),
    ],
  ])('the link of an invite that was %s is refused', async (_, changeInvite) => {
    await changeInvite();

    expect(await acceptInvite(person.linkToken)).toMatchObject(createRefusal('link_revoked', 'withdrawn or replaced'));
  });

  test('an invite’s token does not reset a password', async () => {
    expect(await resetPassword(person.linkToken)).toMatchObject(createRefusal('link_unknown', 'isn’t recognised'));
  });

  test('the password is stored as argon2id, and no token is stored as it was sent', async () => {
    const { token } = (await acceptInvite(person.linkToken)).body;

    const tables = ['users', 'signIns', 'accountLinks', 'mails', 'auditEntries'];
    const storedText = JSON.stringify(
      await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())),
    );
    expect(storedText).toContain('$argon2id$');
    for (const secret of [token, person.linkToken, PASSWORD])
      expect(storedText + server.logLines).not.toContain(secret);
  });

  test('forgetting the password before joining brings a new invite', async () => {
    await server.anonymous.call(requestPasswordReset, { email: person.email });

    expect(await readMails(server, person.email)).toHaveLength(2);
    expect((await acceptInvite(await readLinkToken(server, person.email))).status).toBe(200);
  });

  test('inviting the same email again replaces its roles', async () => {
    expect((await invitePerson(server, camp.admin, { email: person.email, roles: ['staff'] })).roles).toEqual([
      'staff',
    ]);
  });

  test('the operator can replace an expired invite', async () => {
    server.clock.advanceTime(15 * 24 * HOUR_MS);

    const inviteUrl = await sendOperatorInvite(server.context, person.email);

    expect((await acceptInvite(new URL(inviteUrl).searchParams.get('token'))).status).toBe(200);
  });

  test('a reminder goes to the organisation’s invited people only', async () => {
    await invitePerson(server, (await createCamp(server)).admin);

    expect(await camp.admin.call(accountsRoutes.sendPendingInvites, { status: 'invited' })).toEqual({
      invitedCount: 1,
    });
    expect(await readMails(server, person.email)).toHaveLength(2);
  });
});

describe('inviting', () => {
  test('a repeated request sends one mail, whose link works', async () => {
    const invite = { id: randomUUID(), email: createEmail() };
    const { linkToken } = await invitePerson(server, camp.admin, invite);

    await invitePerson(server, camp.admin, invite);

    expect(await readMails(server, invite.email)).toHaveLength(1);
    expect((await acceptInvite(linkToken)).status).toBe(200);
  });

  test.each([
    ['has joined', async () => camp.staff],
    ['another organisation has invited', async () => invitePerson(server, (await createCamp(server)).admin)],
  ])('an email that %s cannot be invited', async (_, getPerson) => {
    const { email } = await getPerson();

    const response = await camp.admin.request(createInvite, { email, name: 'Again', roles: ['admin'] });

    expect(response).toMatchObject(createRefusal('email_taken', 'already has an account'));
  });

  test('a bulk invite skips repeats and reports existing accounts', async () => {
    const email = createEmail();
    const people = [{ email }, { email: email.toUpperCase() }, { email: camp.staff.email }];

    expect(await camp.admin.call(createInvites, { people, roles: ['parent'] })).toEqual({
      invitedCount: 1,
      skippedEmails: [camp.staff.email],
    });
  });

  test('a removed person who is invited again holds only the new roles', async () => {
    await camp.admin.call(removeUser, { id: camp.medic.id });

    const { linkToken } = await invitePerson(server, camp.admin, { email: camp.medic.email, roles: ['staff'] });

    expect((await acceptInvite(linkToken)).body.user).toMatchObject({ id: camp.medic.id, roles: ['staff'] });
  });
});

describe('reset links', () => {
  let user;
  let token;

  async function requestResetToken() {
    await server.anonymous.call(requestPasswordReset, { email: user.email });
    return readLinkToken(server, user.email);
  }

  beforeEach(async () => {
    user = await addUserWithPassword(camp, ['parent']);
    token = await requestResetToken();
  });

  test('an unknown email gets the same reply, and no mail', async () => {
    const email = createEmail();

    expect(await server.anonymous.call(requestPasswordReset, { email })).toEqual({});
    expect(await readMails(server, email)).toEqual([]);
  });

  test('a reset signs out every device', async () => {
    await resetPassword(token);

    expect((await user.request(accountsRoutes.getProfile, {})).status).toBe(401);
  });

  test('a reset link works once', async () => {
    await resetPassword(token);

    expect(await resetPassword(token)).toMatchObject(createRefusal('link_used', 'already been used'));
  });

  test('a reset link expires after an hour', async () => {
    server.clock.advanceTime(HOUR_MS);

    expect(await resetPassword(token)).toMatchObject(createRefusal('link_expired', 'has expired'));
  });

  test.each([
    ['another link is used', async () => resetPassword(await requestResetToken())],
    ['the account is removed', () => camp.admin.call(removeUser, { id: user.id })],
  ])('a reset link is revoked when %s', async (_, changeAccount) => {
    await changeAccount();

    expect(await resetPassword(token)).toMatchObject(createRefusal('link_revoked', 'no longer works'));
  });
});
