import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { createApiCaller } from '../../dev/server/api-caller';
import { addUserWithPassword, createEmail, invitePerson, PASSWORD, readLinkToken } from '../support/account-links';
import { createCamp } from '../support/camp';
import { connectSocket } from '../support/socket-client';
import { useTestServer } from '../support/use-test-server';

const { signIn, getProfile, changePassword, setPushToken } = accountsRoutes;
const DAY_MS = 86_400_000;
const NEW_PASSWORD = 'heron paddle compass';
const server = useTestServer();
let camp;
let user;

const requestSignIn = (email, password = PASSWORD) => server.anonymous.request(signIn, { email, password });
const signInDevice = async () => createApiCaller(server.http, (await requestSignIn(user.email)).body.token);
const getProfileStatus = async (caller) => (await caller.request(getProfile, {})).status;

async function signInFromAddress(remoteAddress, email, password) {
  const response = await server.http.inject({
    method: 'POST',
    url: signIn.path,
    remoteAddress,
    payload: { email, password },
  });
  return response.statusCode;
}

function guessPasswords(email, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, async () => (await requestSignIn(email, 'wrong')).status));
}

beforeEach(async () => {
  await server.db.deleteFrom('rateLimits').execute();
  camp = await createCamp(server);
  user = await addUserWithPassword(camp, ['staff']);
});

describe('signing in', () => {
  test('the email is compared trimmed and without case', async () => {
    const { body } = await requestSignIn(` ${user.email.toUpperCase()} `);

    expect(body).toMatchObject({ token: expect.any(String), roles: ['staff'], user: { id: user.id } });
  });

  test('a wrong password and an unknown, invited or removed account get the same 403', async () => {
    const invitedPerson = await invitePerson(server, camp.admin);
    const removedUser = await addUserWithPassword(camp, ['staff']);
    await camp.admin.call(accountsRoutes.removeUser, { id: removedUser.id });

    const { status, body } = await requestSignIn(user.email, 'wrong');

    expect({ status, body }).toMatchObject({
      status: 403,
      body: { message: expect.stringContaining('Ask your organisation for access') },
    });
    for (const email of [createEmail(), invitedPerson.email, removedUser.email]) {
      expect(await requestSignIn(email)).toMatchObject({ status, body });
    }
  });

  test('a sign-in lasts 30 days from its last use', async () => {
    const device = await signInDevice();
    const statuses = [];

    for (const dayCount of [29, 29, 31]) {
      server.clock.advanceTime(dayCount * DAY_MS);
      statuses.push(await getProfileStatus(device));
    }

    expect(statuses).toEqual([200, 200, 401]);
  });

  test('the sweep deletes only expired sign-ins', async () => {
    await signInDevice();
    server.clock.advanceTime(31 * DAY_MS);

    await server.runSweep('deleteExpiredAccountRecords');

    expect(await server.db.selectFrom('signIns').select('id').where('userId', '=', user.id).execute()).toHaveLength(1);
    expect(await getProfileStatus(user)).toBe(200);
  });

  test('signing out other devices keeps the calling one', async () => {
    const device = await signInDevice();

    await device.call(accountsRoutes.signOutOtherDevices, {});

    expect([await getProfileStatus(device), await getProfileStatus(user)]).toEqual([200, 401]);
  });
});

describe('rate limits', () => {
  const setAttemptCount = (limitName, points) =>
    server.db.updateTable('rateLimits').set({ points }).where('key', 'like', `${limitName}:%`).execute();

  test.each([
    ['a known', () => user.email],
    ['an unknown', createEmail],
  ])('parallel guesses at %s account stop after ten', async (_, getEmail) => {
    expect((await guessPasswords(getEmail(), 12)).sort()).toEqual([...Array(10).fill(403), 429, 429]);
  });

  test('the right password is refused too while the limit holds', async () => {
    await guessPasswords(user.email, 10);

    expect((await requestSignIn(user.email)).body.message).toBe('Too many attempts. Try again in 15 minutes.');
  });

  test('guesses from one address do not lock the owner out at another', async () => {
    await guessPasswords(user.email, 120);

    expect(await signInFromAddress('127.0.0.2', user.email, PASSWORD)).toBe(200);
  });

  test('an account’s failures are limited across addresses', async () => {
    await guessPasswords(user.email, 1);
    await setAttemptCount('signInPerAccount', 100);

    expect(await signInFromAddress('127.0.0.2', user.email, 'wrong')).toBe(429);
  });

  test('an address’s failures are limited across accounts', async () => {
    await guessPasswords(user.email, 1);
    await setAttemptCount('signInPerAddress', 1000);

    expect(await guessPasswords(createEmail(), 1)).toEqual([429]);
  });

  test('successful sign-ins do not count against a shared address', async () => {
    await guessPasswords(createEmail(), 1);
    await setAttemptCount('signInPerAddress', 999);

    await signInDevice();

    expect((await requestSignIn(user.email)).status).toBe(200);
  });

  test('a password reset lifts the limit', async () => {
    await guessPasswords(user.email, 11);
    await server.anonymous.call(accountsRoutes.requestPasswordReset, { email: user.email });
    const token = await readLinkToken(server, user.email);

    await server.anonymous.call(accountsRoutes.resetPassword, { token, password: NEW_PASSWORD });

    expect((await requestSignIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('the sixth reset request for one email is refused', async () => {
    const requestReset = () => server.anonymous.request(accountsRoutes.requestPasswordReset, { email: user.email });

    const responses = await Promise.all(Array.from({ length: 6 }, requestReset));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
  });
});

describe('changing a password', () => {
  const passwords = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

  test('only the new password works afterwards', async () => {
    await user.call(changePassword, passwords);

    expect((await requestSignIn(user.email, PASSWORD)).status).toBe(403);
    expect((await requestSignIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('other devices are signed out at once, on their sockets too', async () => {
    const otherDevice = await signInDevice();
    const { closeCode } = await connectSocket(server, otherDevice);

    await user.call(changePassword, passwords);

    await closeCode;
    expect([await getProfileStatus(user), await getProfileStatus(otherDevice)]).toEqual([200, 401]);
  });

  test('a wrong current password names its field', async () => {
    const { body } = await user.request(changePassword, { ...passwords, currentPassword: 'wrong' });

    expect(body.fields).toEqual({ currentPassword: 'That isn’t your current password.' });
  });

  test('a repeated request succeeds', async () => {
    await user.call(changePassword, passwords);

    expect((await user.request(changePassword, passwords)).status).toBe(200);
  });
});

describe('push tokens', () => {
  let token;

  async function listOwnerIds() {
    await server.runJobs();
    return server.push.registrations.filter((entry) => entry.token === token).map(({ userId }) => userId);
  }

  beforeEach(async () => {
    token = `device-of-${user.id}`;
    await user.call(setPushToken, { token });
  });

  test('a push token is registered with the gateway under its user', async () => {
    expect(await listOwnerIds()).toEqual([user.id]);
  });

  test('a shared phone’s push token belongs to its latest user', async () => {
    await camp.medic.call(setPushToken, { token });

    expect(await listOwnerIds()).toEqual([camp.medic.id]);
  });

  test.each([
    ['notifications are turned off', () => user.call(accountsRoutes.deletePushToken, {})],
    ['its user signs out', () => user.call(accountsRoutes.signOut, {})],
    ['its phone is reported lost', () => camp.admin.call(accountsRoutes.signOutUser, { id: user.id })],
  ])('a push token is unregistered when %s', async (_, releaseToken) => {
    await releaseToken();

    expect(await listOwnerIds()).toEqual([]);
  });

  test('a push token stays registered for a user who signs straight back in', async () => {
    await user.call(accountsRoutes.signOut, {});
    await (await signInDevice()).call(setPushToken, { token });

    expect(await listOwnerIds()).toContain(user.id);
  });
});
