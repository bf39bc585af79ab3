import type { photoRoutes } from '@bunkbell/core/registration/photo-routes';
import { randomUUID } from 'node:crypto';
import type { FileDownload, HandlerInput } from '../platform/area';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { resizePhoto } from '../platform/images';
import { notifyGuardians } from '../platform/recipients';
import { isChildVisible } from './visible-children';

const PHOTO_SIZE_PIXELS = 512;

export async function getChildPhoto(context: ActorContext, { id }: { id: string }): Promise<FileDownload> {
  const { jpeg } = await context.db
    .selectFrom('childPhotos')
    .innerJoin('children', 'children.id', 'childPhotos.childId')
    .select('jpeg')
    .where('childId', '=', id)
    .where(isChildVisible(context))
    .executeTakeFirstOrThrow(() => new ForbiddenError());
  return { fileName: 'photo.jpg', contentType: 'image/jpeg', bytes: jpeg };
}

function replacePhoto(outerContext: Context, childId: string, photo: { id: string; jpeg: Buffer } | null) {
  return runInTransaction(outerContext, async (context) => {
    // This update comes first, because its row lock serialises concurrent uploads.
    await context.db
      .updateTable('children')
      .set({ photoId: photo?.id ?? null })
      .where('id', '=', childId)
      .execute();
    await context.db.deleteFrom('childPhotos').where('childId', '=', childId).execute();
    if (photo) await context.db.insertInto('childPhotos').values({ childId, jpeg: photo.jpeg }).execute();
    await notifyGuardians(context, [{ childId }]);
  });
}

export async function setChildPhoto(context: Context, { id, file }: HandlerInput<typeof photoRoutes.setChildPhoto>) {
  const photo = { id: randomUUID(), jpeg: await resizePhoto(file.bytes, PHOTO_SIZE_PIXELS, 'cover') };
  await replacePhoto(context, id, photo);
  return { photoId: photo.id };
}

export async function deleteChildPhoto(context: Context, { id }: { id: string }) {
  await replacePhoto(context, id, null);
  return {};
}
