import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Bounds } from '@/core/adapters/map/MapAdapter';
import { apiClient, createTimeoutFetch, unwrapResponse } from '@/core/api/client';
import { resolveApiUrl } from '@/core/config/apiUrl';
import { encodeImageDataUri } from '@/shared/dataUri';

const IMAGE_TIMEOUT_MS = 10_000;

/** `time` is in epoch milliseconds, and `uri` is a data URI. */
export type RadarFrame = { time: number; uri: string; bounds: Bounds; hasRain: boolean };

async function fetchImageDataUri(path: string): Promise<string> {
  const response = await createTimeoutFetch(IMAGE_TIMEOUT_MS)(new Request(resolveApiUrl(path)));
  if (!response.ok) {
    throw new Error(`GET ${path} returned status ${response.status}`);
  }
  return encodeImageDataUri(await response.arrayBuffer(), 'png');
}

function createImageQuery(path: string) {
  return queryOptions({
    queryKey: ['radar', 'image', path],
    queryFn: () => fetchImageDataUri(path),
    staleTime: Infinity,
    gcTime: millisecondsInHour,
  });
}

/** Downloads the images first, so the map shows them in order. Skips a frame whose image fails. */
async function fetchFrames(client: QueryClient): Promise<RadarFrame[]> {
  const { bounds, frames } = await unwrapResponse(apiClient.GET('/radar/frames'));
  const results = await Promise.allSettled(
    frames.map(async ({ time, url, hasRain }) => ({
      time: Date.parse(time),
      uri: await client.fetchQuery(createImageQuery(url)),
      bounds,
      hasRain,
    })),
  );
  const downloads = results.filter((result) => result.status === 'fulfilled');
  if (frames.length > 0 && downloads.length === 0) {
    throw new Error(`All ${frames.length} radar images failed to download`);
  }
  return downloads.map((download) => download.value);
}

/** The frames of the past hour, oldest first. */
export const radarFramesQuery = queryOptions({
  queryKey: ['radar', 'frames'],
  queryFn: ({ client }) => fetchFrames(client),
  refetchInterval: 2 * millisecondsInMinute,
});
