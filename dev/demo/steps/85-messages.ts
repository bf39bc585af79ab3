import { groupRoutes } from '@bunkbell/core/allocation/group-routes';
import { formatCalendarDate } from '@bunkbell/core/common/date-format';
import { messagesRoutes } from '@bunkbell/core/messages/routes';
import type { Message } from '@bunkbell/core/messages/schemas';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';
import { DEMO_LOGINS } from '../logins';
import { uploadKitList, uploadPictures } from '../message-files';

const { sendMessage, postUpdate, listRecipients, markMessageRead } = messagesRoutes;
const READ_INTERVAL_MS = 4 * 60_000;

/** Has `readShare` of the recipients open the message over the following hours. */
async function seedReadReceipts(
  camp: DemoCamp,
  { id }: Message,
  readShare: number,
  { isReadByDemoParent = true } = {},
) {
  const { items: recipients } = await (await camp.signInAs('coordinator')).call(listRecipients, { id });
  const readers = recipients.filter(({ email }, index) =>
    email === DEMO_LOGINS.parent.email ? isReadByDemoParent : (index % 10) / 10 < readShare,
  );
  for (const { userId } of readers) {
    camp.server.clock.advanceTime(READ_INTERVAL_MS);
    await (await camp.signInUser(userId)).call(markMessageRead, { id });
  }
}

async function seedOfficeMessages(camp: DemoCamp): Promise<void> {
  const admin = await camp.signInAs('admin');
  camp.setTime(-16, '10:05');
  const officeHours = await admin.call(sendMessage, {
    audience: { kind: 'all' },
    subject: 'How to reach us during camp',
    body: 'The office is open from 08:00 to 18:00 every day while camp is running. Outside those hours the same number reaches the coordinator on duty.\n\nDirections and parking: https://larchlake.example/visit',
  });
  await seedReadReceipts(camp, officeHours, 0.7);

  camp.setTime(-6, '16:20');
  const kitList = await admin.call(sendMessage, {
    audience: { kind: 'session', id: DEMO_SESSION_IDS.open },
    subject: 'Kit list for Explorers Week',
    body: 'Please label everything, including the torch.\n\nOld clothes are best, because den building is muddy work. Phones and sweets stay at home.',
    attachmentIds: [await uploadKitList(camp, admin)],
  });
  await seedReadReceipts(camp, kitList, 0.8);

  await admin.call(sendMessage, {
    audience: { kind: 'session', id: DEMO_SESSION_IDS.open },
    subject: 'One week to go',
    body: 'We can’t wait to meet everyone. Arrival is from 14:00 to 16:00 at the main lodge.\n\nPlease check that your child’s medical details are up to date, and bring any medicine in its original box.',
    schedule: { date: camp.getDate(12), time: '09:00' },
  });
}

async function seedRunningSessionMessages(camp: DemoCamp): Promise<void> {
  const coordinator = await camp.signInAs('coordinator');
  const sessionId = DEMO_SESSION_IDS.running;
  camp.setTime(-1, '09:15');
  const goingHome = await coordinator.call(sendMessage, {
    audience: { kind: 'session', id: sessionId },
    subject: `Going home on ${formatCalendarDate(camp.getDate(4), 'weekday')}`,
    body: 'Collection is from 10:00 to 12:00 at the main lodge. Please bring ID.\n\nIf someone else is collecting, add them to your child’s details in the app first. We can only hand a child to a person on that list.',
  });
  camp.setTime(-1, '15:30');
  const gateUpdate = await coordinator.call(postUpdate, {
    messageId: goingHome.id,
    body: 'Mill Lane is closed for roadworks, so please come in by the north gate and allow ten more minutes.\n\nHere is the route: https://larchlake.example/north-gate',
  });
  await seedReadReceipts(camp, gateUpdate, 0.8, { isReadByDemoParent: false });

  camp.setTime(-1, '20:40');
  const { items: groups } = await coordinator.call(groupRoutes.listGroups, { sessionId });
  const canoeDay = await coordinator.call(sendMessage, {
    audience: { kind: 'group', id: groups.find(({ name }) => name === 'Otters')?.id },
    subject: 'Canoe day went swimmingly',
    body: 'The Otters paddled to Heron Island and back. Everyone is dry and fed, and we finished with marshmallows round the fire.',
    attachmentIds: await uploadPictures(coordinator),
  });
  await seedReadReceipts(camp, canoeDay, 0.7, { isReadByDemoParent: false });
}

export default async function seedMessages(camp: DemoCamp): Promise<void> {
  await seedOfficeMessages(camp);
  await seedRunningSessionMessages(camp);
}
