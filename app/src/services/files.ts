import type { Route, RouteInput } from '@bunkbell/core/common/route';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchFile } from '../api/client';
import { saveFile } from '../device/save-file';
import { loadCachedImage } from '../storage/image-cache';

type FileRoute = Route & { output: 'file' };

/** Downloads a file in the browser, and opens the share sheet with it on a phone. */
export async function downloadFile<R extends FileRoute>(
  route: R,
  input: RouteInput<R>,
  fileName: string,
): Promise<void> {
  const { bytes, mimeType } = await fetchFile(route, input);
  await saveFile(fileName, bytes, mimeType);
}

/** Stores a JPEG from the API on the device under `imageId`, which must change when the image does. */
export function cacheApiImage<R extends FileRoute>(imageId: string, route: R, input: RouteInput<R>): Promise<string> {
  return loadCachedImage(imageId, async () => (await fetchFile(route, input)).bytes);
}

/** The local URI of a JPEG from the API, once `cacheApiImage` has it. */
export function useApiImage<R extends FileRoute>(imageId: string | null | undefined, route: R, input: RouteInput<R>) {
  return useQuery({
    queryKey: ['image', imageId],
    queryFn: imageId ? () => cacheApiImage(imageId, route, input) : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
  }).data;
}
