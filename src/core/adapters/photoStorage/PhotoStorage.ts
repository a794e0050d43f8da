/**
 * Stores blurred photos until they are sent. Each `path` is relative, because an app update can
 * move the document directory.
 */
export type PhotoStorage = {
  writePhoto: (path: string, jpeg: ArrayBuffer) => Promise<void>;
  /** Returns a value that `FormData` can upload, or null if the file is missing. */
  readPhoto: (path: string) => Promise<Blob | null>;
  getPhotoUri: (path: string) => Promise<string>;
  listPhotoPaths: () => Promise<string[]>;
  /** Does nothing if the file is missing. */
  deletePhoto: (path: string) => Promise<void>;
  /** Deletes the unblurred copies that the image picker and the image manipulator have written. */
  deleteTemporaryFiles: () => Promise<void>;
};
