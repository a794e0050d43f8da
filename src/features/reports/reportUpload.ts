import { millisecondsInSecond } from 'date-fns/constants';

import type { PhotoStorage } from '@/core/adapters/photoStorage/PhotoStorage';
import { ApiError } from '@/core/api/ApiError';
import { apiClient, createTimeoutFetch, unwrapResponse } from '@/core/api/client';
import type { Schemas } from '@/core/api/types';
import { getDeviceHash } from '@/core/storage/stores/deviceStore';
import type { QueuedReport } from '@/core/storage/stores/reportQueueStore';

const BASE_TIMEOUT_MS = 20_000;
// A photo of the maximum size takes this long at about 110 kbit/s.
const TIMEOUT_PER_PHOTO_MS = 30_000;

async function readQueuedPhoto(path: string, photoStorage: PhotoStorage): Promise<Blob> {
  const photo = await photoStorage.readPhoto(path);
  if (!photo) {
    throw new ApiError('photo_rejected', `Photo file ${path} is missing`);
  }
  return photo;
}

function createFormData(fields: Schemas['ReportForm'], photos: Blob[]): FormData {
  const formData = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      formData.append(name, String(value));
    }
  }
  for (const photo of photos) {
    formData.append('photos', photo);
  }
  return formData;
}

/** Sends `report` once. The server answers a repeated id with success, so resending is safe. */
export async function uploadReport(
  { id, spotId, state, tags, note, noteLang, observedAt, photoPaths }: QueuedReport,
  photoStorage: PhotoStorage,
): Promise<void> {
  const photos = await Promise.all(photoPaths.map((path) => readQueuedPhoto(path, photoStorage)));
  const ageSeconds = Math.max(0, Date.now() - observedAt) / millisecondsInSecond;
  await unwrapResponse(
    apiClient.POST('/reports', {
      params: { header: { 'X-Device-Hash': getDeviceHash() } },
      body: { id, spotId, state, tags, note, noteLang, ageSeconds },
      bodySerializer: (fields) => createFormData(fields, photos),
      fetch: createTimeoutFetch(BASE_TIMEOUT_MS + photos.length * TIMEOUT_PER_PHOTO_MS),
    }),
  );
}
