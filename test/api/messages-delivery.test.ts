import { messagesRoutes } from '@bunkbell/core/messages/routes';
import { createSmtpMailGateway } from '@bunkbell/server/gateways/smtp-mail-gateway';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { startSmtpServer } from '../support/smtp-server';
import { useTestServer } from '../support/use-test-server';

const { sendMessage, markMessageRead, setMessageSettings, withdrawMessage, sendReminder, getDelivery, listRecipients } =
  messagesRoutes;
const REFUSED_ADDRESS = 'refused@example.org';
let camp;
let smtpServer;
let smtpGateway;
const server = useTestServer({ gateways: { mail: { send: (...mail) => smtpGateway.send(...mail) } } });

beforeEach(async () => {
  camp = await createCamp(server);
  smtpServer = await startSmtpServer({ refusedAddresses: [REFUSED_ADDRESS] });
  smtpGateway = createSmtpMailGateway(smtpServer.url, 'camp@example.org');
});

afterEach(async () => {
  smtpGateway.close();
  await smtpServer.close();
});

async function deliverMessage(fields) {
  const message = await camp.coordinator.call(sendMessage, {
    audience: { kind: 'all' },
    subject: 'Kit list',
    body: 'Bring a torch.',
    ...fields,
  });
  await server.runJobs();
  return message;
}

async function deliverReminder({ id }) {
  await camp.coordinator.call(sendReminder, { id });
  await server.runJobs();
}

function listMailedAddresses(subject = 'Kit list') {
  return smtpServer.mails.filter((mail) => mail.subject === subject).flatMap((mail) => mail.recipients);
}

const findPush = ({ id }) => server.push.notifications.find(({ data }) => data.messageId === id);

test('a parent with two children in the session gets one mail', async () => {
  const session = await camp.addSession();
  await camp.addChildren(2, { session });

  await deliverMessage({ audience: { kind: 'session', id: session.id } });

  expect(listMailedAddresses()).toEqual([camp.parent.email]);
});

test('the text and HTML parts both link to the thread', async () => {
  const { id } = await deliverMessage();

  const containsLink = expect.stringContaining(`${server.url}/app/messages/${id}`);
  expect(smtpServer.mails).toMatchObject([{ text: containsLink, html: containsLink }]);
});

test('no recipient sees another’s address', async () => {
  const otherParent = await camp.addUser(['parent']);

  await deliverMessage();

  const mail = smtpServer.mails.find(({ recipients }) => recipients.includes(camp.parent.email));
  expect(JSON.stringify(mail)).not.toContain(otherParent.email);
});

test('HTML in a subject, body, name or file name stays text in the mail', async () => {
  const markup = '<img src=x onerror=alert(1)>';
  camp.coordinator = await camp.addUser(['coordinator'], { name: markup });
  const file = { fileName: `${markup}.txt`, bytes: Buffer.from('text') };
  const attachment = await camp.coordinator.call(messagesRoutes.uploadAttachment, {}, file);

  await deliverMessage({ subject: markup, body: markup, attachmentIds: [attachment.id] });

  expect(smtpServer.mails[0].html.match(/(<|&lt;)img/g)).toEqual(Array(4).fill('&lt;img'));
});

test('a line break in the subject adds no header', async () => {
  await deliverMessage({ subject: 'Kit list\r\nBcc: other@example.org' });

  expect(smtpServer.mails).toMatchObject([
    { subject: 'Kit list Bcc: other@example.org', recipients: [camp.parent.email] },
  ]);
});

test('every mail arrives once the SMTP server is back', async () => {
  const parents = [camp.parent, await camp.addUser(['parent']), await camp.addUser(['parent'])];
  await smtpServer.close();
  const { id } = await deliverMessage();
  expect(await camp.coordinator.call(getDelivery, { id })).toMatchObject({ mailErrorCount: 3 });

  smtpServer = await startSmtpServer({ port: smtpServer.port });
  await server.runJobs();

  expect(listMailedAddresses().sort()).toEqual(parents.map(({ email }) => email).sort());
  expect(await camp.coordinator.call(getDelivery, { id })).toMatchObject({ mailErrorCount: 0 });
});

test('a refused address is reported with its reason, and delays no other', async () => {
  await camp.addUser(['parent'], { email: REFUSED_ADDRESS });

  const { id } = await deliverMessage();

  expect(listMailedAddresses()).toEqual([camp.parent.email]);
  expect((await camp.coordinator.call(listRecipients, { id, filter: 'mailError' })).items).toMatchObject([
    { email: REFUSED_ADDRESS, mailStatus: 'failed', mailError: expect.stringContaining('No such mailbox') },
  ]);
});

test('withdrawing a message stops the mails that are still queued', async () => {
  await smtpServer.close();
  const { id } = await deliverMessage();

  await camp.coordinator.call(withdrawMessage, { id });
  smtpServer = await startSmtpServer({ port: smtpServer.port });
  await server.runJobs();

  expect(smtpServer.mails).toEqual([]);
});

test('a parent who turned copies off gets the push and no mail', async () => {
  await camp.parent.call(setMessageSettings, { receivesMessageMail: false });

  const message = await deliverMessage();

  expect(smtpServer.mails).toEqual([]);
  expect(findPush(message)).toMatchObject({ userIds: [camp.parent.id], body: 'Kit list' });
});

test('the push for one family leaves out the subject', async () => {
  const message = await deliverMessage({ audience: { kind: 'family', id: camp.parent.id }, subject: 'About Zara' });

  expect(findPush(message).body).toBe('There is a message for your family.');
});

test('the report counts who has read the message', async () => {
  await camp.addUser(['parent']);
  const { id } = await deliverMessage();

  await camp.parent.call(markMessageRead, { id });

  expect(await camp.coordinator.call(getDelivery, { id })).toMatchObject({ recipientCount: 2, readCount: 1 });
});

test('a reminder goes to the unread only, a family that joined later included', async () => {
  const session = await camp.addSession();
  await camp.addChild({ session });
  const message = await deliverMessage({ audience: { kind: 'session', id: session.id } });
  await camp.parent.call(markMessageRead, { id: message.id });
  const laterParent = await camp.addUser(['parent']);
  await camp.addChild({ session, parent: laterParent });

  await deliverReminder(message);

  expect(listMailedAddresses('Reminder: Kit list')).toEqual([laterParent.email]);
});

test('a repeated reminder sends nothing more', async () => {
  const message = await deliverMessage();

  await deliverReminder(message);
  await deliverReminder(message);

  expect(listMailedAddresses('Reminder: Kit list')).toHaveLength(1);
});
