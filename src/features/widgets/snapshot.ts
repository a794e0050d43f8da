import type { WidgetImage } from '@/core/adapters/widgetHost/WidgetDrawing';
import { hasErrorCode } from '@/core/api/ApiError';
import { apiClient, createTimeoutFetch, unwrapResponse } from '@/core/api/client';
import type { Schemas } from '@/core/api/types';
import { encodeImageDataUri } from '@/shared/dataUri';

/** What a widget needs to draw a spot at any later time. `timeline` is null for a removed spot. */
export type WidgetSnapshot = {
  timeline: Schemas['WidgetTimeline'] | null;
  image: WidgetImage | null;
};

// Android stops a widget task after 30 s, and one update makes up to two requests.
const fetchWithTimeout = createTimeoutFetch(10_000);

async function fetchImage({ id, aspectRatio }: Schemas['WidgetPhoto']): Promise<WidgetImage> {
  const jpeg = await unwrapResponse(
    apiClient.GET('/photos/{id}/thumbnail', {
      params: { path: { id } },
      parseAs: 'arrayBuffer',
      fetch: fetchWithTimeout,
    }),
  );
  return { dataUri: encodeImageDataUri(jpeg, 'jpeg'), aspectRatio };
}

async function fetchTimeline(spotId: string): Promise<WidgetSnapshot['timeline']> {
  try {
    return await unwrapResponse(
      apiClient.GET('/spots/{id}/widget-timeline', {
        params: { path: { id: spotId } },
        fetch: fetchWithTimeout,
      }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'spot_not_found')) {
      return null;
    }
    throw error;
  }
}

/** Reuses the image of `previous` while the photo is the same. A failed download leaves it out. */
export async function fetchSnapshot(
  spotId: string,
  previous?: WidgetSnapshot | null,
): Promise<WidgetSnapshot> {
  const timeline = await fetchTimeline(spotId);
  if (!timeline?.photo) {
    return { timeline, image: null };
  }
  const knownImage = previous?.timeline?.photo?.id === timeline.photo.id ? previous.image : null;
  return { timeline, image: knownImage ?? (await fetchImage(timeline.photo).catch(() => null)) };
}
