import type { PhotoStorage } from '@/core/adapters/photoStorage/PhotoStorage';
import { useReportDraftStore } from '@/core/storage/stores/reportDraftStore';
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

/** Deletes every photo file outside the queue and the stored draft, so no report form may be open. */
export async function deleteOrphanedPhotos(photoStorage: PhotoStorage): Promise<void> {
  // Read before the first await: a restored form deletes the stored draft when it mounts.
  const draftPaths = new Set(useReportDraftStore.getState().draft?.photos.map(({ path }) => path));
  await photoStorage.deleteTemporaryFiles();
  const paths = (await photoStorage.listPhotoPaths()).filter((path) => !draftPaths.has(path));
  await deleteUnqueuedPhotos(paths, photoStorage);
}
