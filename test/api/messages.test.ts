import { messagesRoutes } from '@bunkbell/core/messages/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { sendMessage, postUpdate, listMessages, getMessage, markMessageRead, getUnreadCount, withdrawMessage } =
  messagesRoutes;
const messageFields = { audience: { kind: 'all' }, subject: 'Kit list', body: 'Bring a torch.' };
const server = useTestServer();
let camp;

beforeEach(async () => {
  camp = await createCamp(server);
});

const sendTestMessage = (fields) => camp.coordinator.call(sendMessage, { ...messageFields, ...fields });
const addUpdate = (message, fields) =>
  camp.coordinator.call(postUpdate, { messageId: message.id, body: 'And a hat.', ...fields });
const fetchInbox = async (input = {}) => (await camp.parent.call(listMessages, input)).items;
const fetchSubjects = async (input) => (await fetchInbox(input)).map(({ subject }) => subject);

test('a message reaches the inbox unread', async () => {
  const { id, sentAt } = await sendTestMessage();

  expect(await fetchInbox()).toMatchObject([
    { ...messageFields, id, sentAt, authorName: 'Cora Coordinator', isUnread: true },
  ]);
});

test('a retried send makes one message', async () => {
  const id = randomUUID();

  await Promise.all([sendTestMessage({ id }), sendTestMessage({ id })]);
  await sendTestMessage({ id });

  expect(await fetchInbox()).toHaveLength(1);
});

test('a send that reuses the id of another organisation’s message is forbidden', async () => {
  const { id } = await sendTestMessage();
  const otherCamp = await createCamp(server);

  expect((await otherCamp.coordinator.request(sendMessage, { ...messageFields, id })).status).toBe(403);
});

test('text over 20,000 characters is refused with the limit', async () => {
  const response = await camp.coordinator.request(sendMessage, { ...messageFields, body: 'a'.repeat(20_001) });

  expect(response).toMatchObject({ status: 400, body: { fields: { body: 'Use at most 20,000 characters' } } });
});

describe('the inbox', () => {
  test('pages newest first', async () => {
    for (const subject of ['First', 'Second', 'Third']) await sendTestMessage({ subject });

    const { nextCursor } = await camp.parent.call(listMessages, { limit: 1 });

    expect(await fetchSubjects({ cursor: nextCursor })).toEqual(['Second', 'First']);
  });

  test('finds a thread by an earlier message, ignoring accents', async () => {
    await addUpdate(await sendTestMessage({ subject: 'Outing', body: 'We stop at the café.' }));
    await sendTestMessage();

    expect(await fetchSubjects({ search: 'CAFE' })).toEqual(['Outing']);
  });

  test('filtered by child leaves out a sibling’s session', async () => {
    const [session, siblingSession] = [await camp.addSession(), await camp.addSession()];
    const child = await camp.addChild({ session });
    await camp.addChild({ session: siblingSession });
    await sendTestMessage({ subject: 'Own', audience: { kind: 'session', id: session.id } });
    await sendTestMessage({ subject: 'Sibling', audience: { kind: 'session', id: siblingSession.id } });
    await sendTestMessage({ subject: 'Everyone' });

    expect(await fetchSubjects({ childId: child.id })).toEqual(['Everyone', 'Own']);
  });

  test('of a parent who is also a coordinator holds only what was sent to them', async () => {
    const user = await camp.addUser(['coordinator', 'parent']);
    await sendTestMessage({ audience: { kind: 'family', id: camp.parent.id } });

    expect((await user.call(listMessages, { mailbox: 'inbox' })).items).toEqual([]);
  });
});

describe('an update', () => {
  test('moves a read thread to the top, unread again', async () => {
    const message = await sendTestMessage();
    await camp.parent.call(markMessageRead, { id: message.id });
    await sendTestMessage({ subject: 'Newer' });

    await addUpdate(message);

    expect(await fetchInbox()).toMatchObject([
      { threadId: message.id, body: 'And a hat.', isUnread: true },
      { subject: 'Newer' },
    ]);
  });

  test('once read, marks the earlier messages read too', async () => {
    const update = await addUpdate(await sendTestMessage());

    expect(await camp.parent.call(markMessageRead, { id: update.id })).toEqual({ unreadCount: 0 });
  });

  test('stays unread when only the earlier message is read', async () => {
    const message = await sendTestMessage();
    await addUpdate(message);

    expect(await camp.parent.call(markMessageRead, { id: message.id })).toEqual({ unreadCount: 1 });
  });

  test('gives a new parent the message that it refers to', async () => {
    const message = await sendTestMessage();
    const newParent = await camp.addUser(['parent']);

    const update = await addUpdate(message);

    expect((await newParent.call(getMessage, { id: update.id })).thread).toMatchObject([
      { id: message.id },
      { id: update.id },
    ]);
  });

  test('to a withdrawn message is refused', async () => {
    const { id } = await sendTestMessage();
    await camp.coordinator.call(withdrawMessage, { id });

    expect((await camp.coordinator.request(postUpdate, { messageId: id, body: 'More' })).status).toBe(409);
  });
});

describe('a scheduled message', () => {
  const schedule = { date: '2031-07-05', time: '09:00' };

  async function runSweepAt(instant) {
    server.clock.setTime(instant);
    await server.runSweep('sendScheduledMessages');
  }

  test('is hidden until its time', async () => {
    const { id } = await sendTestMessage({ schedule });

    await runSweepAt('2031-07-05T07:59:00Z');

    expect((await camp.parent.request(getMessage, { id })).status).toBe(403);
  });

  test('goes out at its time in the camp’s time zone', async () => {
    await sendTestMessage({ schedule });

    await runSweepAt('2031-07-05T08:00:00Z');

    expect(await fetchSubjects()).toEqual(['Kit list']);
  });

  test('is never sent once cancelled', async () => {
    const { id } = await sendTestMessage({ schedule });
    await camp.coordinator.call(withdrawMessage, { id });

    await runSweepAt('2031-07-05T08:00:00Z');

    expect(await fetchInbox()).toEqual([]);
  });

  test('is refused for a time that has passed', async () => {
    const response = await camp.coordinator.request(sendMessage, {
      ...messageFields,
      schedule: { date: '2020-01-01', time: '09:00' },
    });

    expect(response.body.fields).toHaveProperty(['schedule.time']);
  });
});

describe('withdrawing', () => {
  test('the first message removes the whole thread', async () => {
    const message = await sendTestMessage();
    await addUpdate(message);

    await camp.coordinator.call(withdrawMessage, { id: message.id });

    expect(await fetchInbox()).toEqual([]);
    expect(await camp.parent.call(getUnreadCount, {})).toEqual({ unreadCount: 0 });
  });

  test('an update leaves the first message', async () => {
    const message = await sendTestMessage();
    const update = await addUpdate(message);

    await camp.coordinator.call(withdrawMessage, { id: update.id });

    expect((await camp.parent.call(getMessage, { id: message.id })).thread).toMatchObject([{ id: message.id }]);
  });
});
