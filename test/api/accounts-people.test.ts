import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { queueMails } from '@bunkbell/server/platform/mail/queue-mail';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEmail, invitePerson, readMails } from '../support/account-links';
import { createCamp } from '../support/camp';
import { connectSocket } from '../support/socket-client';
import { useTestServer } from '../support/use-test-server';

const {
  listUsers,
  updateUser,
  removeUser,
  getProfile,
  linkGuardian,
  unlinkGuardian,
  listGuardians,
  updateOrganisation,
  getSetup,
} = accountsRoutes;
const server = useTestServer();
let camp;

const listNames = async (filter) => (await camp.coordinator.call(listUsers, filter)).items.map(({ name }) => name);

beforeEach(async () => {
  camp = await createCamp(server);
});

describe('listing people', () => {
  test.each(['diaz', 'lucja', 'o’fen'])(
    'the search %j finds a parent by their own or their child’s name',
    async (search) => {
      const parent = await camp.addUser(['parent'], { name: 'Inés Díaz' });
      await camp.addChild({ parent, firstName: 'Łucja', lastName: "O'Fennwick" });

      expect(await listNames({ search })).toEqual(['Inés Díaz']);
    },
  );

  test('the staff list holds coordinators and medics, and nobody removed', async () => {
    await camp.admin.call(removeUser, { id: camp.staff.id });

    expect(await listNames({ role: 'staff' })).toEqual(['Cora Coordinator', 'Mo Medic']);
  });

  test('people are counted by status', async () => {
    await invitePerson(server, camp.admin);
    await camp.admin.call(removeUser, { id: camp.staff.id });

    expect(await camp.admin.call(accountsRoutes.countUsers, {})).toEqual({
      active: 4,
      invited: 1,
      notInvited: 0,
      removed: 1,
    });
  });
});

describe('changing access', () => {
  test('a role change reaches an open socket and the next request', async () => {
    const { waitForEvent } = await connectSocket(server, camp.coordinator);

    await camp.admin.call(updateUser, { id: camp.coordinator.id, roles: ['staff'] });

    await waitForEvent('account.changed');
    expect((await camp.coordinator.request(listUsers, {})).status).toBe(403);
  });

  test('a role change is audited', async () => {
    await camp.admin.call(updateUser, { id: camp.admin.id, roles: ['admin', 'medic'] });

    expect(
      await server.db.selectFrom('auditEntries').selectAll().where('orgId', '=', camp.orgId).execute(),
    ).toMatchObject([
      {
        action: 'user.rolesChanged',
        userId: camp.admin.id,
        details: { previousRoles: ['admin'], roles: ['medic', 'admin'] },
      },
    ]);
  });

  test.each(['removeUser', 'signOutUser'])('%s closes the socket and revokes the token', async (routeName) => {
    const { closeCode } = await connectSocket(server, camp.staff);

    await camp.admin.call(accountsRoutes[routeName], { id: camp.staff.id });

    await closeCode;
    expect((await camp.staff.request(getProfile, {})).status).toBe(401);
  });

  test('the last admin cannot be removed, even with another invited', async () => {
    await invitePerson(server, camp.admin, { roles: ['admin'] });

    expect((await camp.admin.request(removeUser, { id: camp.admin.id })).body.code).toBe('last_admin');
  });

  test('of two admins who step down at once, one stays', async () => {
    const admins = [camp.admin, await camp.addUser(['admin'])];

    const responses = await Promise.all(
      admins.map((admin) => admin.request(updateUser, { id: admin.id, roles: ['staff'] })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a child’s guardian keeps the parent role', async () => {
    await camp.addChild();

    expect((await camp.admin.request(updateUser, { id: camp.parent.id, roles: ['staff'] })).body.code).toBe(
      'user_is_guardian',
    );
  });

  test('an admin cannot change the email of someone who has joined', async () => {
    expect((await camp.admin.request(updateUser, { id: camp.parent.id, email: createEmail() })).body.code).toBe(
      'user_has_joined',
    );
  });

  test('removing and inviting someone again does not free their email for a change', async () => {
    await camp.admin.call(removeUser, { id: camp.parent.id });
    await invitePerson(server, camp.admin, { email: camp.parent.email });

    expect((await camp.admin.request(updateUser, { id: camp.parent.id, email: createEmail() })).body.code).toBe(
      'user_has_joined',
    );
  });
});

test('a repeat of an invite that has since been revoked does not restore it', async () => {
  const invite = { id: randomUUID(), email: createEmail(), name: 'Ivy Invitee', roles: ['medic'] };
  const { id } = await camp.admin.call(accountsRoutes.createInvite, invite);
  await camp.admin.call(removeUser, { id });

  expect(await camp.admin.call(accountsRoutes.createInvite, invite)).toMatchObject({ status: 'removed', roles: [] });
});

test('mail that is still queued is not sent to a removed user', async () => {
  await queueMails(server.context, [{ userId: camp.staff.id, content: { subject: 'Absence', paragraphs: [] } }]);

  await camp.admin.call(removeUser, { id: camp.staff.id });

  expect(await readMails(server, camp.staff.email)).toEqual([]);
});

describe('guardians', () => {
  let child;

  const linkUser = ({ email, name }) => camp.admin.request(linkGuardian, { childId: child.id, email, name });
  const getChildStatus = async (user) => (await user.request(registrationRoutes.getChild, { id: child.id })).status;

  beforeEach(async () => {
    child = await camp.addChild();
  });

  test('a linked staff member gains the parent role and sees the child', async () => {
    await linkUser(camp.staff);

    expect((await camp.staff.call(getProfile, {})).user.roles).toEqual(['parent', 'staff']);
    expect(await getChildStatus(camp.staff)).toBe(200);
  });

  test('mail about the child that is still queued is not sent to an unlinked guardian', async () => {
    await linkUser(camp.staff);

    await camp.admin.call(unlinkGuardian, { childId: child.id, userId: camp.parent.id });

    expect(await readMails(server, camp.parent.email)).toEqual([]);
  });

  test('a new guardian gets one invite and the first is told once, however often the request is repeated', async () => {
    const guardian = { email: createEmail(), name: 'Bram Tallowmere' };

    await linkUser(guardian);
    await linkUser(guardian);

    expect(await readMails(server, guardian.email)).toMatchObject([{ subject: 'You’re invited to Test Camp' }]);
    expect(await readMails(server, camp.parent.email)).toMatchObject([
      { subject: `Bram Tallowmere is now a guardian of ${child.name}` },
    ]);
  });

  test('a new guardian replaces an only guardian who was removed', async () => {
    await camp.admin.call(removeUser, { id: camp.parent.id });

    await linkUser(camp.staff);

    expect((await camp.admin.call(listGuardians, { childId: child.id })).items).toMatchObject([
      { id: camp.staff.id, isFirstGuardian: true },
    ]);
  });

  test('an admin cannot link themselves', async () => {
    expect(await linkUser(camp.admin)).toMatchObject({ status: 409, body: { code: 'self_link' } });
  });

  test('a second guardian can neither delete the child nor unlink the first', async () => {
    await linkUser(camp.staff);

    expect((await camp.staff.request(registrationRoutes.deleteChild, { id: child.id })).status).toBe(403);
    expect((await camp.staff.request(unlinkGuardian, { childId: child.id, userId: camp.parent.id })).status).toBe(403);
  });

  test('an unlinked guardian loses access at once', async () => {
    await linkUser(camp.staff);

    await camp.admin.call(unlinkGuardian, { childId: child.id, userId: camp.parent.id });

    expect(await getChildStatus(camp.parent)).toBe(403);
  });

  test('removing the first guardian makes the second the first', async () => {
    await linkUser(camp.staff);

    await camp.admin.call(removeUser, { id: camp.parent.id });

    expect((await camp.admin.call(listGuardians, { childId: child.id })).items).toMatchObject([
      { id: camp.staff.id, isFirstGuardian: true },
    ]);
  });

  test('a child’s only guardian cannot be unlinked', async () => {
    expect((await camp.admin.request(unlinkGuardian, { childId: child.id, userId: camp.parent.id })).body.code).toBe(
      'last_guardian',
    );
  });
});

describe('organisation settings', () => {
  test('a change shows in everyone’s profile', async () => {
    const changes = {
      name: 'Pine Camp',
      currency: 'USD',
      timezone: 'America/Chicago',
      contactPhone: '+1 202 555 0143',
    };

    await camp.admin.call(updateOrganisation, changes);

    expect((await camp.parent.call(getProfile, {})).organisation).toMatchObject(changes);
  });

  test.each([{ timezone: 'Europe/Atlantis' }, { timezone: '+01:00' }, { currency: 'ABC' }])(
    '%j is refused beside its field',
    async (changes) => {
      expect(Object.keys((await camp.admin.request(updateOrganisation, changes)).body.fields)).toEqual(
        Object.keys(changes),
      );
    },
  );

  test('the currency is fixed from the first charge', async () => {
    const { registrationId } = await camp.addChild({ session: await camp.addSession() });
    await server.db
      .insertInto('lineItems')
      .values({ orgId: camp.orgId, registrationId, kind: 'fee', label: 'Fee', amountMinor: 100 })
      .execute();

    expect((await camp.admin.request(updateOrganisation, { currency: 'EUR' })).body.code).toBe('currency_locked');
  });

  test('a fee of 300.00 cannot silently become 30,000 yen', async () => {
    await camp.addSession({ feeMinor: 30_000 });

    expect((await camp.admin.request(updateOrganisation, { currency: 'JPY' })).body.message).toContain('decimals');
  });

  test('the setup steps follow what the organisation has', async () => {
    const session = await camp.addSession({ status: 'draft', feeMinor: 100 });

    expect(await camp.admin.call(getSetup, {})).toMatchObject({
      completedSteps: ['session', 'fees', 'team', 'families'],
      firstSessionId: session.id,
    });
  });
});
