import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '@/core/adapters/Adapters';
import { constraints } from '@/core/api/generated/constraints';
import type { Rectangle } from '@/shared/geometry';

import { deleteUnqueuedPhotos } from './photoCleanup';
import { CameraPermissionError, type PhotoSource, pickPhotos } from './photoPicker';
import { blurFaces, type BlurredPhoto, blurRegion } from './photoPipeline';

export const MAX_PHOTO_COUNT = constraints.ReportForm.photos.maxItems;

export type DraftPhoto = BlurredPhoto & {
  /** The photo before its last tapped region was blurred. */
  previousVersion?: DraftPhoto;
};

/** The photos of a report form. Only one action may run at a time, as `isBusy` indicates. */
export type PhotoDraft = {
  photos: DraftPhoto[];
  isBusy: boolean;
  progress: { index: number; photoCount: number } | null;
  /** The index of the photo that is open for review. */
  reviewIndex: number | null;
  pickerFailure: 'cameraDenied' | 'pickerError' | null;
  isLimitExceeded: boolean;
  rejectedCount: number;
  addPhotos: (source: PhotoSource) => Promise<void>;
  blurTappedRegion: (photo: DraftPhoto, region: Rectangle) => Promise<void>;
  undoBlur: (photo: DraftPhoto) => void;
  removePhoto: (photo: DraftPhoto) => void;
  /** Null, or an index past the last photo, closes the review. */
  setReviewIndex: (index: number | null) => void;
  /** Stops processing, and deletes the draft's files unless they were queued. */
  releaseFiles: () => Promise<void>;
};

const NO_FAILURES = { pickerFailure: null, isLimitExceeded: false, rejectedCount: 0 };

export function createPhotoDraftStore(
  adapters: Adapters,
  initialPhotos: BlurredPhoto[],
): StoreApi<PhotoDraft> {
  const { photoStorage } = adapters;
  const writtenPaths = initialPhotos.map((photo) => photo.path);
  let isReleased = false;

  return createStore<PhotoDraft>((set, get) => {
    function setReviewIndex(index: number | null) {
      set({ reviewIndex: index !== null && index < get().photos.length ? index : null });
    }

    function replacePhoto(photo: DraftPhoto, replacement: DraftPhoto | null) {
      set({
        photos: get().photos.flatMap((item) => (item === photo ? (replacement ?? []) : item)),
      });
      setReviewIndex(get().reviewIndex);
    }

    /** Returns null, and counts the photo as rejected, if `blurring` fails. */
    async function awaitBlurredPhoto(blurring: Promise<BlurredPhoto>) {
      try {
        const photo = await blurring;
        writtenPaths.push(photo.path);
        return photo;
      } catch {
        set({ rejectedCount: get().rejectedCount + 1 });
        return null;
      }
    }

    async function runAction(action: () => Promise<void>) {
      // React can run an effect's cleanup, and so `releaseFiles`, without unmounting the form.
      isReleased = false;
      set({ isBusy: true });
      await action();
      await Promise.allSettled([
        photoStorage.deleteTemporaryFiles(),
        isReleased && deleteUnqueuedPhotos(writtenPaths, photoStorage),
      ]);
      set({ isBusy: false, progress: null });
    }

    async function pickWithinLimit(source: PhotoSource): Promise<string[]> {
      const freeCount = MAX_PHOTO_COUNT - get().photos.length;
      set({ ...NO_FAILURES, isLimitExceeded: freeCount === 0 });
      if (freeCount === 0) {
        return [];
      }
      try {
        const uris = await pickPhotos(source, freeCount);
        set({ isLimitExceeded: uris.length > freeCount });
        return uris.slice(0, freeCount);
      } catch (error) {
        const isDenied = error instanceof CameraPermissionError;
        set({ pickerFailure: isDenied ? 'cameraDenied' : 'pickerError' });
        return [];
      }
    }

    async function appendPhotos(originalUris: string[]) {
      const firstNewIndex = get().photos.length;
      for (const [index, uri] of originalUris.entries()) {
        if (isReleased) {
          return;
        }
        set({ progress: { index, photoCount: originalUris.length } });
        const photo = await awaitBlurredPhoto(blurFaces(uri, adapters));
        set({ photos: get().photos.concat(photo ?? []) });
      }
      setReviewIndex(firstNewIndex);
    }

    return {
      ...NO_FAILURES,
      photos: initialPhotos,
      isBusy: false,
      progress: null,
      reviewIndex: null,
      setReviewIndex,
      addPhotos: (source) => runAction(async () => appendPhotos(await pickWithinLimit(source))),
      blurTappedRegion: (photo, region) =>
        runAction(async () => {
          const newVersion = await awaitBlurredPhoto(blurRegion(photo, region, adapters));
          replacePhoto(photo, newVersion && { ...newVersion, previousVersion: photo });
        }),
      undoBlur: (photo) => replacePhoto(photo, photo.previousVersion ?? photo),
      removePhoto: (photo) => {
        set({ isLimitExceeded: false });
        replacePhoto(photo, null);
      },
      releaseFiles: async () => {
        isReleased = true;
        // A running action deletes them when it ends. If it never ends, the stored draft needs them.
        if (!get().isBusy) {
          await deleteUnqueuedPhotos(writtenPaths, photoStorage);
        }
      },
    };
  });
}
