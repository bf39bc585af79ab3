import { photoRoutes } from '@bunkbell/core/registration/photo-routes';
import type { Roster } from '@bunkbell/core/sync/roster';
import { ApiError } from '../api/api-error';
import { cacheApiImage } from '../services/files';
import { queryClient } from '../services/query-client';
import { pruneImageCache } from '../storage/image-cache';
import { useCampStore } from '../store/camp-store';
import { coalesceCalls } from './coalesce-calls';

function getChildIdsByPhotoId(rosters: readonly Roster[]): Map<string, string> {
  const children = rosters.flatMap((roster) => roster.children);
  return new Map(children.flatMap(({ id, photoId }) => (photoId ? [[photoId, id] as const] : [])));
}

/** Deletes the photos that left the rosters. Images that other screens have loaded stay. */
async function prunePhotos(rosters: readonly Roster[], previousRosters: readonly Roster[]): Promise<void> {
  const photoIds = new Set(getChildIdsByPhotoId(rosters).keys());
  const removedIds = [...getChildIdsByPhotoId(previousRosters).keys()].filter((photoId) => !photoIds.has(photoId));
  if (removedIds.length === 0) return;
  for (const photoId of removedIds) queryClient.removeQueries({ queryKey: ['image', photoId] });
  const loadedIds = queryClient.getQueriesData({ queryKey: ['image'] }).map(([queryKey]) => String(queryKey[1]));
  await pruneImageCache(new Set([...photoIds, ...loadedIds]));
}

/** Keeps a copy of every roster photo on the device, so that it shows offline, until `signal` aborts. */
export function startPhotoPrefetch(signal: AbortSignal): void {
  const attemptedIds = new Set<string>();

  // One at a time, which leaves the connection free for marks.
  const prefetchPhotos = coalesceCalls(async () => {
    for (const [photoId, childId] of getChildIdsByPhotoId(useCampStore.getState().rosters)) {
      if (signal.aborted || attemptedIds.has(photoId)) continue;
      try {
        await cacheApiImage(photoId, photoRoutes.getChildPhoto, { id: childId });
        // The photo arrived after a sign-out had emptied the cache.
        if (signal.aborted) await pruneImageCache(new Set());
      } catch (error) {
        // The next catch-up resumes. After any other error, the child's initials show.
        if (error instanceof ApiError && error.isUnreachable) return;
      }
      attemptedIds.add(photoId);
    }
  });

  const unsubscribe = useCampStore.subscribe((camp, previousCamp) => {
    if (camp.rosters !== previousCamp.rosters) void prunePhotos(camp.rosters, previousCamp.rosters);
    if (camp.lastSyncedAt !== previousCamp.lastSyncedAt) void prefetchPhotos();
  });
  signal.addEventListener('abort', unsubscribe);
}
