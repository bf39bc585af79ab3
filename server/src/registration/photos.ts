import type { photoRoutes } from '@bunkbell/core/registration/photo-routes';
import { sql, type SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { isGuardianOf } from '../platform/access/resources';
import type { FileDownload, HandlerInput } from '../platform/area';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { resizePhoto } from '../platform/images';
import { notifyGuardians } from '../platform/recipients';
import { IS_VISIBLE_TO_STAFF } from './read-registrations';

const PHOTO_SIZE_PIXELS = 512;

const IS_CHILD_VISIBLE_TO_STAFF = sql<SqlBool>`
  exists (select from registrations where child_id = child_photos.child_id and ${IS_VISIBLE_TO_STAFF})`;

export async function getChildPhoto(context: ActorContext, { id }: { id: string }): Promise<FileDownload> {
  const { jpeg } = await context.db
    .selectFrom('childPhotos')
    .select('jpeg')
    .where('childId', '=', id)
    .where((builder) => builder.or([isGuardianOf(context.actor.userId, 'childId'), IS_CHILD_VISIBLE_TO_STAFF]))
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
