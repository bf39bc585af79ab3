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

const createPhoto = () => sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } });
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
  const photoBytes = await createPhoto().png().toBuffer();
  const { id } = await uploadFile('lake.png', photoBytes);

  const { bytes } = await camp.coordinator.request(downloadAttachment, { id, rendition: 'thumbnail' });

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 480 });
});

test.each(['jpeg', 'png', 'webp'])('a %s photo is downloaded upright and without its location', async (format) => {
  const photoBytes = await createPhoto()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '54/1 27/1 0/1' } })
    .toFormat(format)
    .toBuffer();
  const attachment = await uploadFile(`lake.${format}`, photoBytes);
  await sendToFamily(attachment);

  const { bytes } = await camp.parent.request(downloadAttachment, { id: attachment.id });

  const metadata = await sharp(bytes).metadata();
  expect(metadata.exif).toBeUndefined();
  expect(metadata).toMatchObject({ format, width: 600, height: 900 });
});

test('a photo without metadata is downloaded unchanged', async () => {
  const photoBytes = await createPhoto().jpeg({ quality: 50 }).toBuffer();
  const { id } = await uploadFile('lake.jpg', photoBytes);

  expect((await camp.coordinator.request(downloadAttachment, { id })).bytes).toEqual(photoBytes);
});

test('a HEIC photo is refused, because its location cannot be removed', async () => {
  await expect(uploadFile('lake.heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic')).rejects.toThrow('Choose a JPEG');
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
