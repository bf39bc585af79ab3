import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { messagesRoutes } from '@bunkbell/core/messages/routes';
import { notifyRecipientsJob } from '@bunkbell/server/messages/notify-recipients';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { addManyUsers } from '../support/large-camp';
import { connectSocket } from '../support/socket-client';
import { useTestServer } from '../support/use-test-server';

const { sendMessage, postUpdate, getMessage, getUnreadCount, summariseAudience, listRecipients } = messagesRoutes;
const server = useTestServer();
let camp;
let session;
let sessionAudience;

beforeEach(async () => {
  camp = await createCamp(server);
  session = await camp.addSession();
  sessionAudience = { kind: 'session', id: session.id };
});

const sendToAudience = (audience) =>
  camp.coordinator.call(sendMessage, { audience, subject: 'Kit list', body: 'Bring a torch.' });
const getReadStatus = async (parent, { id }) => (await parent.request(getMessage, { id })).status;

async function addGuardian(child, name) {
  const guardian = await camp.addUser(['parent'], { name });
  await server.db.insertInto('guardians').values({ childId: child.id, userId: guardian.id }).execute();
}

async function listRecipientNames({ id }) {
  return (await camp.coordinator.call(listRecipients, { id })).items.map(({ name }) => name);
}

test.each([
  ['submitted', 200],
  ['accepted', 200],
  ['checkedIn', 200],
  ['checkedOut', 200],
  ['waitlisted', 403],
  ['cancelled', 403],
])('the parent of a %s child gets %i for a session message', async (status, expectedStatus) => {
  await camp.addChild({ session, status });

  expect(await getReadStatus(camp.parent, await sendToAudience(sessionAudience))).toBe(expectedStatus);
});

test('the waitlist can be added to a session', async () => {
  await camp.addChild({ session, status: 'waitlisted' });

  const message = await sendToAudience({ ...sessionAudience, includesWaitlist: true });

  expect(await getReadStatus(camp.parent, message)).toBe(200);
});

test('a group message is forbidden to the rest of the session', async () => {
  const group = await camp.addGroup(session);
  await camp.addChild({ session });

  expect(await getReadStatus(camp.parent, await sendToAudience({ kind: 'group', id: group.id }))).toBe(403);
});

test('all parents includes the invited, but not the removed or the never invited', async () => {
  await camp.addUser(['parent'], { name: 'Invited', passwordHash: null, invitedAt: new Date() });
  await camp.addUser(['parent'], { name: 'Imported', passwordHash: null });
  await camp.addUser(['parent'], { name: 'Removed', removedAt: new Date() });

  expect(await listRecipientNames(await sendToAudience({ kind: 'all' }))).toEqual(['Invited', 'Pat Parent']);
});

test('a family is a parent and the other guardians of their children', async () => {
  await addGuardian(await camp.addChild(), 'Second Guardian');
  await camp.addUser(['parent'], { name: 'Unrelated' });

  const message = await sendToAudience({ kind: 'family', id: camp.parent.id });

  expect(await listRecipientNames(message)).toEqual(['Pat Parent', 'Second Guardian']);
});

test('siblings with two guardians count as one family', async () => {
  const [child] = await camp.addChildren(2, { session });
  await addGuardian(child, 'Second Guardian');

  expect(await camp.coordinator.call(summariseAudience, sessionAudience)).toMatchObject({
    familyCount: 1,
    parentCount: 2,
  });
});

test('a family that joins a session later has its earlier messages, unread', async () => {
  await sendToAudience(sessionAudience);

  await camp.addChildren(2, { session, status: 'submitted' });

  expect(await camp.parent.call(getUnreadCount, {})).toEqual({ unreadCount: 1 });
});

test('a family that joins later counts once among the recipients', async () => {
  await camp.addChild({ session });
  const { id } = await sendToAudience(sessionAudience);

  await camp.addChildren(2, { session, parent: await camp.addUser(['parent']) });

  expect(await camp.coordinator.call(messagesRoutes.getDelivery, { id })).toMatchObject({ recipientCount: 2 });
});

test('a child who passes through a group leaves no access to its earlier messages', async () => {
  const group = await camp.addGroup(session);
  const message = await sendToAudience({ kind: 'group', id: group.id });
  const child = await camp.addChild({ session, groupId: group.id });

  await camp.coordinator.call(allocationRoutes.setAllocation, { id: child.registrationId, groupId: null });

  expect(await getReadStatus(camp.parent, message)).toBe(403);
});

test('a family that cancels keeps what it was sent, and gets no later update', async () => {
  const child = await camp.addChild({ session, status: 'accepted' });
  const { id } = await sendToAudience(sessionAudience);
  await server.db.updateTable('registrations').set({ status: 'cancelled' }).where('childId', '=', child.id).execute();

  await camp.coordinator.call(postUpdate, { messageId: id, body: 'And a hat.' });

  expect((await camp.parent.call(getMessage, { id })).thread).toMatchObject([{ id }]);
});

test.each(['session', 'group', 'family'])('another organisation’s %s is forbidden as an audience', async (kind) => {
  const targetIds = { session: session.id, group: (await camp.addGroup(session)).id, family: camp.parent.id };
  const otherCamp = await createCamp(server);

  const response = await otherCamp.coordinator.request(sendMessage, {
    audience: { kind, id: targetIds[kind] },
    subject: 'Hello',
    body: 'Hello',
  });

  expect(response.status).toBe(403);
});

test('message.new reaches the audience only', async () => {
  await camp.addChild({ session });
  const memberSocket = await connectSocket(server, camp.parent, ['messages']);
  const outsiderSocket = await connectSocket(server, await camp.addUser(['parent']), ['messages']);
  const listMessageIds = ({ events }) =>
    events.filter(({ type }) => type === 'message.new').map(({ messageId }) => messageId);

  const sessionMessage = await sendToAudience(sessionAudience);
  const broadcast = await sendToAudience({ kind: 'all' });
  for (const socket of [memberSocket, outsiderSocket]) {
    await socket.waitForEvent('message.new', ({ messageId }) => messageId === broadcast.id);
  }

  expect(listMessageIds(memberSocket)).toEqual([sessionMessage.id, broadcast.id]);
  expect(listMessageIds(outsiderSocket)).toEqual([broadcast.id]);
});

test('an audience of several batches gets one mail each, even if the job runs twice', async () => {
  await addManyUsers(server.db, camp.orgId, ['parent'], 299);
  const payload = { messageId: (await sendToAudience({ kind: 'all' })).id, isReminder: false };

  await Promise.all([
    notifyRecipientsJob.run(server.context, payload),
    notifyRecipientsJob.run(server.context, payload),
  ]);

  const mails = await server.db.selectFrom('mails').select('userId').where('orgId', '=', camp.orgId).execute();
  expect([mails.length, new Set(mails.map(({ userId }) => userId)).size]).toEqual([300, 300]);
});
