import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from './PhotoStorage';

// The cache subdirectories of expo-image-picker and expo-image-manipulator on both platforms.
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'report-photos');
}

function getPhotoFile(path: string): File {
  return new File(getPhotoDirectory(), path);
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const nativePhotoStorage: PhotoStorage = {
  writePhoto: async (path, jpeg) => {
    const file = getPhotoFile(path);
    file.create({ intermediates: true });
    file.write(new Uint8Array(jpeg));
  },
  readPhoto: async (path) => {
    const file = getPhotoFile(path);
    return file.exists ? file : null;
  },
  getPhotoUri: async (path) => getPhotoFile(path).uri,
  listPhotoPaths: async () => {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  deletePhoto: async (path) => deleteIfPresent(getPhotoFile(path)),
  deleteTemporaryFiles: async () => {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
};
