import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { operationsRoutes } from '@bunkbell/core/operations/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { buildFamilyConditions } from '@bunkbell/server/operations/export-tables';
import { queueMails } from '@bunkbell/server/platform/mail/queue-mail';
import { camelCase, difference, mapValues } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { readMails } from '../support/account-links';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { listAuditEntries, getServiceStatus, sendTestMail, exportOrganisation, exportFamily } = operationsRoutes;
const server = useTestServer({ gateways: { payments: undefined } });
let camp;

beforeEach(async () => {
  camp = await createCamp(server);
});

describe('a job that a worker has locked', () => {
  async function countMailsAfterSweep(lockedMinuteCount) {
    await queueMails(server.context, [{ userId: camp.parent.id, content: { subject: 'Kit list', paragraphs: [] } }]);
    await server.context.pool.query(
      `update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - make_interval(mins => $2)
       where locked_by is null`,
      [camp.orgId, lockedMinuteCount],
    );
    await server.runSweep('unlockAbandonedJobs');
    return (await readMails(server, camp.parent.email)).length;
  }

  test('runs again once its process has been silent for three minutes', async () => {
    expect(await countMailsAfterSweep(4)).toBe(1);
  });

  test('is left alone while it may still be running', async () => {
    expect(await countMailsAfterSweep(1)).toBe(0);
  });
});

describe('the audit log', () => {
  beforeEach(async () => {
    server.clock.setTime('2027-07-10T23:30:00Z');
    await camp.admin.call(accountsRoutes.updateUser, { id: camp.staff.id, roles: ['medic'] });
    server.clock.setTime('2027-07-12T09:00:00Z');
    await camp.coordinator.call(sessionsRoutes.updateSession, { id: (await camp.addSession()).id, name: 'Week 2' });
  });

  test('names who did what to whom, newest first', async () => {
    expect((await camp.admin.call(listAuditEntries, {})).items).toMatchObject([
      { userName: 'Cora Coordinator', event: 'updated', subjectName: 'Week 2' },
      { userName: 'Ada Admin', event: 'rolesChanged', subjectName: 'Sam Staff', details: { roles: ['medic'] } },
    ]);
  });

  test.each([{ subjectKind: 'user' }, { search: 'ada' }, { date: '2027-07-11' }])('filters by %j', async (filter) => {
    const { items } = await camp.admin.call(listAuditEntries, filter);

    expect(items.map(({ event }) => event)).toEqual(['rolesChanged']);
  });
});

describe('the service status', () => {
  test('tells a missing gateway from one that is untried', async () => {
    expect(await camp.admin.call(getServiceStatus, {})).toMatchObject({
      payments: { state: 'notConfigured' },
      push: { state: 'untried' },
    });
  });

  test('shows mail as working once the test mail has reached the admin', async () => {
    await camp.admin.call(sendTestMail, {});

    expect(server.inbox.mails.at(-1).to).toBe(camp.admin.email);
    expect((await camp.admin.call(getServiceStatus, {})).mail.state).toBe('working');
  });

  test('shows the mail server’s error when the test mail fails', async () => {
    vi.spyOn(server.inbox, 'send').mockRejectedValue(new Error('Invalid login'));

    expect((await camp.admin.request(sendTestMail, {})).status).toBe(409);
    expect((await camp.admin.call(getServiceStatus, {})).mail).toMatchObject({
      state: 'failing',
      lastError: 'Invalid login',
    });
  });
});

describe('exports', () => {
  async function readArchive(user, route) {
    return mapValues(unzipSync((await user.request(route, {})).bytes), (bytes) => strFromU8(bytes));
  }

  beforeEach(async () => {
    const session = await camp.addSession();
    const child = await camp.addChild({ session, firstName: '=Zara', medical: { conditions: 'Asthma' } });
    await server.db.insertInto('releaseRestrictions').values({ childId: child.id, note: 'Restricted' }).execute();
    await camp.addChild({ session, firstName: 'Neighbour', parent: await camp.addUser(['parent']) });
    await (await createCamp(server)).addChild({ firstName: 'Foreign' });
  });

  test('the organisation’s export lists its children, with formulas escaped', async () => {
    const files = await readArchive(camp.admin, exportOrganisation);

    expect(files['children.csv']).toMatch(/,'=Zara,[^]*,Neighbour,/);
  });

  test('the organisation’s export holds no medical text, credential or foreign record', async () => {
    const files = await readArchive(camp.admin, exportOrganisation);

    expect(JSON.stringify(files)).not.toMatch(/Asthma|must_see_medic|password_hash|Foreign/);
  });

  test('the organisation’s export leaves out a family’s reason for cancelling', async () => {
    const { registrationId: id } = await camp.addChild({ session: await camp.addSession(), status: 'accepted' });
    await camp.parent.call(registrationRoutes.cancelRegistration, { id, reason: 'Chickenpox' });

    expect(JSON.stringify(await readArchive(camp.admin, exportOrganisation))).not.toContain('Chickenpox');
  });

  test('a parent’s export leaves out an admin’s note on a stuck payment', async () => {
    const { registrationId } = await camp.addChild({ session: await camp.addSession() });
    const payment = { orgId: camp.orgId, registrationId, amountMinor: 100, status: 'failed' };
    await server.db
      .insertInto('payments')
      .values({ ...payment, resolutionNote: 'Flagged as fraud' })
      .execute();

    expect((await readArchive(camp.parent, exportFamily))['payments.csv']).not.toContain('fraud');
  });

  test('a parent’s export holds their child’s medical record', async () => {
    expect((await readArchive(camp.parent, exportFamily))['medical-profiles.csv']).toContain('Asthma');
  });

  test('a parent’s export holds no other child and no release restriction', async () => {
    expect(JSON.stringify(await readArchive(camp.parent, exportFamily))).not.toMatch(/Neighbour|Foreign|Restricted/);
  });

  test('a parent’s export covers every table about a child, except bookkeeping and the release restriction', async () => {
    const { rows } = await server.context.pool.query(
      `select table_name from information_schema.columns where column_name = 'child_id' order by 1`,
    );

    const omittedTables = difference(
      rows.map((row) => camelCase(row.table_name)),
      [...Object.keys(buildFamilyConditions([])), 'childPhotos'],
    );

    expect(omittedTables).toEqual([
      'absenceAlerts',
      'doseReminders',
      'doseReviews',
      'importedChildren',
      'mails',
      'releaseRestrictions',
    ]);
  });
});
