import { LIMITS } from '@bunkbell/core/common/limits';
import { messagesRoutes } from '@bunkbell/core/messages/routes';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { uploadAttachment, downloadAttachment, sendMessage, withdrawMessage } = messagesRoutes;
const SVG_SOURCE = '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>';
const server = useTestServer();
let camp;

beforeEach(async () => {
  camp = await createCamp(server);
});

function uploadFile(fileName = 'notes.txt', content = 'Bring a torch.') {
  return camp.coordinator.call(uploadAttachment, {}, { fileName, bytes: Buffer.from(content) });
}

function sendToFamily(attachment) {
  const audience = { kind: 'family', id: camp.parent.id };
  return camp.coordinator.call(sendMessage, {
    audience,
    subject: 'File',
    body: 'Attached.',
    attachmentIds: [attachment.id],
  });
}

const getDownloadStatus = async (user, { id }) => (await user.request(downloadAttachment, { id })).status;

test('an attachment is forbidden to a parent outside the audience', async () => {
  const attachment = await uploadFile();
  const outsider = await camp.addUser(['parent']);

  await sendToFamily(attachment);

  expect(await getDownloadStatus(camp.parent, attachment)).toBe(200);
  expect(await getDownloadStatus(outsider, attachment)).toBe(403);
});

test('the attachment of a withdrawn message is forbidden', async () => {
  const attachment = await uploadFile();
  const { id } = await sendToFamily(attachment);

  await camp.coordinator.call(withdrawMessage, { id });

  expect(await getDownloadStatus(camp.parent, attachment)).toBe(403);
});

test('another organisation’s attachment cannot be sent', async () => {
  const attachment = await uploadFile();
  camp = await createCamp(server);

  await expect(sendToFamily(attachment)).rejects.toThrow('403');
});

test.each([
  ['page.html', '<!doctype html><script>alert(1)</script>'],
  ['drawing.svg', `<?xml version="1.0"?>${SVG_SOURCE}`],
  ['renamed.png', SVG_SOURCE],
])('%s is only ever a download', async (fileName, content) => {
  const { id, isPhoto } = await uploadFile(fileName, content);

  const { headers } = await camp.coordinator.request(downloadAttachment, { id });

  expect(isPhoto).toBe(false);
  expect(headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment;/),
    'x-content-type-options': 'nosniff',
  });
});

test('a photo gets a square JPEG thumbnail', async () => {
  const photoBytes = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { id } = await uploadFile('lake.png', photoBytes);

  const { bytes } = await camp.coordinator.request(downloadAttachment, { id, rendition: 'thumbnail' });

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 480 });
});

test('a file over the limit is refused with the limit', async () => {
  const file = { fileName: 'video.mov', bytes: Buffer.alloc(LIMITS.attachmentBytes + 1) };

  const { status, body } = await camp.coordinator.request(uploadAttachment, {}, file);

  expect([status, body.message]).toEqual([413, 'The file is over the limit of 10 MB.']);
});

test('after 30 days, only the uploads that no message uses are deleted', async () => {
  const [sentAttachment, unusedAttachment] = [await uploadFile(), await uploadFile()];
  await sendToFamily(sentAttachment);

  server.clock.setTime(camp.getDate(32));
  await server.runSweep('deleteExpiredAttachments');

  expect(await getDownloadStatus(camp.coordinator, sentAttachment)).toBe(200);
  expect(await getDownloadStatus(camp.coordinator, unusedAttachment)).toBe(403);
});
