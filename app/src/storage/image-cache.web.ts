const CACHE_NAME = 'bunkbell-images';

export async function loadCachedImage(imageId: string, fetchBytes: () => Promise<ArrayBuffer>): Promise<string> {
  const cache = await caches.open(CACHE_NAME);
  let blob = await (await cache.match(`/${imageId}`))?.blob();
  if (!blob) {
    blob = new Blob([await fetchBytes()], { type: 'image/jpeg' });
    await cache.put(`/${imageId}`, new Response(blob));
  }
  return URL.createObjectURL(blob);
}

export async function pruneImageCache(retainedIds: ReadonlySet<string>): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    if (!retainedIds.has(new URL(request.url).pathname.slice(1))) await cache.delete(request);
  }
}
