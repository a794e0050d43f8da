import { nativePhotoStorage } from '@/core/adapters/photoStorage/nativePhotoStorage';
import type { Report } from '@/core/api/types';
import { type QueuedReport, useReportQueueStore } from '@/core/storage/stores/reportQueueStore';

import { HOUR_MS, NOW } from './factories';
import { findRequests } from './fakeApi';

export function createReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    spotId: 'monsanto',
    state: 'puddles',
    tags: [],
    note: null,
    noteLang: 'en',
    translatedNote: null,
    observedAt: new Date(NOW - 3 * HOUR_MS).toISOString(),
    createdAt: new Date(NOW).toISOString(),
    photos: [],
    ...overrides,
  };
}

export function createPhoto(id, expiresAt = NOW + HOUR_MS) {
  return {
    id,
    url: `/photos/${id}`,
    thumbnailUrl: `/photos/${id}/thumbnail`,
    expiresAt: new Date(expiresAt).toISOString(),
  };
}

/** Puts a report in the queue, and a file at each of its `photoPaths`. */
export async function storeQueuedReport(overrides: Partial<QueuedReport> = {}) {
  const report = {
    id: 'queued-1',
    spotId: 'monsanto',
    spotName: 'Skatepark de Monsanto',
    state: 'soaked',
    tags: [],
    note: '',
    noteLang: 'en',
    photoPaths: [],
    observedAt: NOW,
    failedAttemptCount: 0,
    failure: null,
    ...overrides,
  };
  for (const path of report.photoPaths) {
    await nativePhotoStorage.writePhoto(path, new TextEncoder().encode(`bytes of ${path}`).buffer);
  }
  await useReportQueueStore.setState(({ queuedReports }) => ({
    queuedReports: [...queuedReports, report],
  }));
  return report;
}

export function countUploads(api) {
  return findRequests(api, 'POST /reports').length;
}

/** The fields of each upload that `api` received, each as the list of its values. */
export function readUploads(api) {
  return Promise.all(
    findRequests(api, 'POST /reports').map(async (request) => {
      const formData = await request.formData();
      return Object.fromEntries([...formData.keys()].map((name) => [name, formData.getAll(name)]));
    }),
  );
}
