import type { PhotoStorage } from '@/core/adapters/photoStorage/PhotoStorage';
import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';

/**
 * Deletes each of `paths` that no queued report uses.
 * A file that cannot be deleted remains for `deleteOrphanedPhotos` at the next launch.
 */
export async function deleteUnqueuedPhotos(
  paths: string[],
  photoStorage: PhotoStorage,
): Promise<void> {
  const { queuedReports } = useReportQueueStore.getState();
  const queuedPaths = new Set(queuedReports.flatMap((report) => report.photoPaths));
  const unqueuedPaths = paths.filter((path) => !queuedPaths.has(path));
  await Promise.allSettled(unqueuedPaths.map((path) => photoStorage.deletePhoto(path)));
}

/** Deletes every photo file outside the queue, so no report form may be open. */
export async function deleteOrphanedPhotos(photoStorage: PhotoStorage): Promise<void> {
  await photoStorage.deleteTemporaryFiles();
  await deleteUnqueuedPhotos(await photoStorage.listPhotoPaths(), photoStorage);
}
