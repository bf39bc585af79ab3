import { extractLinkToken } from '@bunkbell/core/accounts/link-token';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { createSmtpMailGateway } from '@bunkbell/server/gateways/smtp-mail-gateway';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getDatabaseUrl } from '../../dev/server/databases';
import { createEmail, PASSWORD } from '../support/account-links';
import { createCamp } from '../support/camp';
import { startSmtpServer } from '../support/smtp-server';
import { useTestServer } from '../support/use-test-server';

const REFUSED_INVITEE = 'no-mailbox@example.org';
const REFUSED_ADMIN = 'no-admin-mailbox@example.org';
const MAIL_FROM = 'Camp <office@example.org>';
const smtpServer = await startSmtpServer({ refusedAddresses: [REFUSED_INVITEE, REFUSED_ADMIN] });
const mailGateway = createSmtpMailGateway(smtpServer.url, MAIL_FROM);
const server = useTestServer({ gateways: { mail: mailGateway } });
let camp;

const listMails = (email) => smtpServer.mails.filter(({ recipients }) => recipients.includes(email));
const redeemLink = (route, text) => server.anonymous.call(route, { token: extractLinkToken(text), password: PASSWORD });

async function sendInvite(email, name = 'Łucja <b>Díaz</b>') {
  const person = await camp.admin.call(accountsRoutes.createInvite, { email, name, roles: ['parent'] });
  await server.runJobs();
  return person;
}

beforeAll(async () => {
  camp = await createCamp(server);
});

afterAll(async () => {
  mailGateway.close();
  await smtpServer.close();
});

test('an invite arrives by SMTP with a link that works', async () => {
  const { id, email } = await sendInvite(createEmail());

  const [mail] = listMails(email);
  expect(mail).toMatchObject({
    subject: 'You’re invited to Test Camp',
    text: expect.stringContaining(`${server.url}/app/invite?token=`),
  });
  expect((await redeemLink(accountsRoutes.acceptInvite, mail.text)).user.id).toBe(id);
});

test('a name stays text in the invite’s HTML', async () => {
  const { email } = await sendInvite(createEmail());

  expect(listMails(email)[0].html).toContain('Łucja &lt;b&gt;Díaz&lt;/b&gt;');
});

test('a reset mail arrives by SMTP with a link that works', async () => {
  await server.anonymous.call(accountsRoutes.requestPasswordReset, { email: camp.staff.email });
  await server.runJobs();

  const [mail] = listMails(camp.staff.email);
  expect(mail.text).toContain(`${server.url}/app/reset-password?token=`);
  expect((await redeemLink(accountsRoutes.resetPassword, mail.text)).user.id).toBe(camp.staff.id);
});

test('an invite that the mail server refuses shows as undelivered', async () => {
  const { id } = await sendInvite(REFUSED_INVITEE);

  expect((await camp.admin.call(accountsRoutes.getUser, { id })).inviteProblem).toBe('undelivered');
});

describe.concurrent('create-organisation', () => {
  function runCreateOrganisation(adminEmail) {
    const options = `--name Pine --currency GBP --timezone Europe/London --admin-name Ada --admin-email ${adminEmail}`;
    const settings = {
      DATABASE_URL: getDatabaseUrl(server.databaseName),
      PUBLIC_URL: server.url,
      SMTP_URL: smtpServer.url,
      MAIL_FROM,
    };
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/admin.ts', 'create-organisation', ...options.split(' ')],
      {
        env: { ...process.env, ...settings },
      },
    );
  }

  test('it prints and mails a link that makes an admin and coordinator', async () => {
    const email = createEmail();

    const { stdout } = await runCreateOrganisation(email);

    expect(listMails(email).map(({ text }) => extractLinkToken(text))).toEqual([extractLinkToken(stdout)]);
    expect((await redeemLink(accountsRoutes.acceptInvite, stdout)).roles).toEqual(['coordinator', 'admin']);
  });

  test('it still prints the link when the mail is refused', async () => {
    expect(await runCreateOrganisation(REFUSED_ADMIN)).toEqual({
      stdout: expect.stringContaining('/app/invite?token='),
      stderr: expect.stringContaining('could not be mailed'),
    });
  });
});
