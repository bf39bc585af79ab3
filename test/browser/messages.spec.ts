import { LIMITS } from '@bunkbell/core/common/limits';
import { messagesRoutes } from '@bunkbell/core/messages/routes';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';

const kitListFile = {
  name: 'Kit list.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(50_000)]),
};

function sendToAllParents(camp, fields) {
  return camp.coordinator.call(messagesRoutes.sendMessage, {
    audience: { kind: 'all' },
    subject: 'What to pack',
    body: 'Bring a torch.',
    ...fields,
  });
}

async function fillDraft(page) {
  await page.getByRole('tab', { name: 'All parents' }).click();
  await getField(page, 'Subject').fill('What to pack');
  await getField(page, 'Message').fill('Bring a torch.');
}

async function attachFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Attach a file/).click();
  await (await fileChooser).setFiles(file);
}

async function sendDraft(page) {
  await getButton(page, 'Send to 1 family').click();
  await getButton(page, 'Send now').click();
}

test('a composed message reaches the parent live, and its attachment downloads with the same bytes', async ({
  camp,
  openApp,
}) => {
  const parentPage = await openApp(camp.parent, '/messages');
  const coordinatorPage = await openApp(camp.coordinator, '/compose');
  await fillDraft(coordinatorPage);
  await attachFile(coordinatorPage, kitListFile);
  await expect(getVisibleText(coordinatorPage, '49 KB')).toBeVisible();
  await sendDraft(coordinatorPage);

  await getButton(parentPage, /What to pack/).click();
  const download = parentPage.waitForEvent('download');
  await getButton(parentPage, /^Kit list.pdf/).click();

  expect((await readFile(await (await download).path())).equals(kitListFile.buffer)).toBe(true);
  await expect(getVisibleText(coordinatorPage, 'Every parent has read it')).toBeVisible();
});

test('the unread count follows a new message, and a read on another device', async ({ camp, openApp }) => {
  const page = await openApp(camp.parent, '/home');
  const messagesTab = page.getByRole('tab', { name: /Messages/ });
  await expect(getVisibleText(page, 'No unread messages')).toBeVisible();

  const { id } = await sendToAllParents(camp);
  await expect(getVisibleText(page, '1 unread message')).toBeVisible();
  await expect(messagesTab).toContainText('1');
  await camp.parent.call(messagesRoutes.markMessageRead, { id });

  await expect(messagesTab).not.toContainText('1');
});

test('a file over the limit is refused, and the draft survives that and a restart', async ({ camp, openApp }) => {
  const page = await openApp(camp.coordinator, '/compose');
  await fillDraft(page);

  await attachFile(page, {
    name: 'video.mov',
    mimeType: 'video/quicktime',
    buffer: Buffer.alloc(LIMITS.attachmentBytes + 1),
  });
  await expect(getVisibleText(page, 'video.mov is over the limit of 10 MB.')).toBeVisible();
  await page.reload();

  await expect(getField(page, 'Message')).toHaveValue('Bring a torch.');
});

test('a failed upload can be retried', async ({ camp, openApp }) => {
  const page = await openApp(camp.coordinator, '/compose');
  await page.route('**/attachments', (route) => route.abort());
  await attachFile(page, kitListFile);
  await expect(getButton(page, 'Retry Kit list.pdf')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Retry Kit list.pdf').click();

  await expect(getVisibleText(page, '49 KB')).toBeVisible();
});

test('sending again after a lost reply and a restart makes one message', async ({ camp, openApp }) => {
  const page = await openApp(camp.coordinator, '/compose');
  await fillDraft(page);
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()));
  await sendDraft(page);
  await expect(page.getByTestId('toast')).toContainText('can’t be reached');
  await page.unrouteAll();
  await page.reload();

  await sendDraft(page);

  await expect(getButton(page, 'Post an update')).toBeVisible();
  expect((await camp.parent.call(messagesRoutes.listMessages, {})).items).toHaveLength(1);
});

test('markup in a message stays text, and only its web address becomes a link', async ({ camp, openApp }) => {
  const body = '<b>Bold</b> javascript:alert(1)\nSee https://camp.example/kit.';
  const { id } = await sendToAllParents(camp, { subject: '<i>Hello</i>', body });

  const page = await openApp(camp.parent, `/messages/${id}`);

  await expect(page.getByRole('heading', { name: '<i>Hello</i>' })).toBeVisible();
  await expect(getVisibleText(page, body).getByRole('link')).toHaveAttribute('href', 'https://camp.example/kit');
});

test('a withdrawn message disappears from a parent who has it open', async ({ camp, openApp }) => {
  const { id } = await sendToAllParents(camp);
  const parentPage = await openApp(camp.parent, `/messages/${id}`);
  await expect(getVisibleText(parentPage, 'Bring a torch.')).toBeVisible();
  const coordinatorPage = await openApp(camp.coordinator, `/sent-messages/${id}`);

  await getButton(coordinatorPage, 'Withdraw').click();
  await getButton(coordinatorPage.getByRole('dialog'), 'Withdraw').click();

  await expect(getVisibleText(parentPage, 'This message isn’t available')).toBeVisible();
});
