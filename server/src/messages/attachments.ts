import type { attachmentRoutes } from '@bunkbell/core/messages/attachment-routes';
import type { Attachment } from '@bunkbell/core/messages/schemas';
import { addDays } from 'date-fns/addDays';
import { fileTypeFromBuffer } from 'file-type';
import { randomUUID } from 'node:crypto';
import type { FileDownload, HandlerInput } from '../platform/area';
import { getNow, type ActorContext, type Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { BadInputError, ForbiddenError } from '../platform/errors';
import { resizePhoto, stripPhotoMetadata } from '../platform/images';

const UNUSED_ATTACHMENT_LIFETIME_DAYS = 30;
const LARGE_PIXELS = 2048;
const THUMBNAIL_PIXELS = 480;
// HEIC cannot be decoded here. It is listed so that it is refused, and not passed on with its location.
const PHOTO_CONTENT_TYPE = /^image\/(jpeg|png|webp|gif|avif|heic|heif)$/;

// Taken from the bytes, never the name. HTML has no signature, and XML may be SVG, so neither gets a renderable type.
async function detectContentType(bytes: Buffer): Promise<string> {
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return fileType && fileType.ext !== 'xml' ? fileType.mime : 'application/octet-stream';
}

async function createRenditions(bytes: Buffer) {
  const large = await resizePhoto(bytes, LARGE_PIXELS, 'inside');
  const thumbnail = await resizePhoto(large, THUMBNAIL_PIXELS, 'cover');
  return { original: await stripPhotoMetadata(bytes), large, thumbnail };
}

export async function uploadAttachment(
  context: ActorContext,
  { id = randomUUID(), file: { fileName, bytes } }: HandlerInput<typeof attachmentRoutes.uploadAttachment>,
): Promise<Attachment> {
  if (bytes.length === 0) throw new BadInputError('That file is empty.', 'file');
  const { orgId } = context.actor;
  const contentType = await detectContentType(bytes);
  const renditions = PHOTO_CONTENT_TYPE.test(contentType) ? await createRenditions(bytes) : { original: bytes };
  const expiresAt = addDays(context.clock.now(), UNUSED_ATTACHMENT_LIFETIME_DAYS).toISOString();
  await context.db
    .insertInto('attachments')
    .values({ id, orgId, fileName, contentType, ...renditions, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return context.db
    .selectFrom('attachments')
    .select(['id', 'fileName', 'byteCount', 'isPhoto'])
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export async function downloadAttachment(
  context: Context,
  { id, rendition }: HandlerInput<typeof attachmentRoutes.downloadAttachment>,
): Promise<FileDownload> {
  const { fileName, contentType, bytes } = await context.db
    .selectFrom('attachments')
    .select(({ ref }) => ['fileName', 'contentType', ref(rendition).as('bytes')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
  if (!bytes) throw new BadInputError('That file isn’t a photo.', 'rendition');
  return { fileName, bytes, contentType: rendition === 'original' ? contentType : 'image/jpeg' };
}

/** Authorises `attachmentIds`, exempts them from expiry, and resolves to their file names. */
export async function retainAttachments(context: ActorContext, attachmentIds: string[]): Promise<string[]> {
  const attachments = await context.db
    .updateTable('attachments')
    .set({ expiresAt: null })
    .where('id', '=', matchAny(attachmentIds))
    .where('orgId', '=', context.actor.orgId)
    .returning('fileName')
    .execute();
  if (attachments.length !== new Set(attachmentIds).size) {
    throw new ForbiddenError('A file in this draft is no longer available. Remove the files and attach them again.');
  }
  return attachments.map(({ fileName }) => fileName);
}

export async function deleteExpiredAttachments(context: Context): Promise<void> {
  await context.db.deleteFrom('attachments').where('expiresAt', '<=', getNow(context)).execute();
}
