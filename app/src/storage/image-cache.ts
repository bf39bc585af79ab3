import { Directory, File, Paths } from 'expo-file-system';

const cacheDirectory = new Directory(Paths.cache, 'images');

/** Returns a local URI for the image `imageId`, calling `fetchBytes` only if the device has no copy. */
export async function loadCachedImage(imageId: string, fetchBytes: () => Promise<ArrayBuffer>): Promise<string> {
  const file = new File(cacheDirectory, `${imageId}.jpg`);
  if (!file.exists) {
    const bytes = new Uint8Array(await fetchBytes());
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  }
  return file.uri;
}

/** Deletes every cached image except `retainedIds`. */
export function pruneImageCache(retainedIds: ReadonlySet<string>): Promise<void> {
  for (const entry of cacheDirectory.exists ? cacheDirectory.list() : []) {
    if (!retainedIds.has(entry.name.replace('.jpg', ''))) entry.delete();
  }
  return Promise.resolve();
}
