import { File } from 'expo-file-system';

import { writeCacheFile } from '@test/photos';

import { nativePhotoStorage } from './nativePhotoStorage';

test('reads the bytes that were written', async () => {
  await nativePhotoStorage.writePhoto('a.jpg', Uint8Array.of(1, 2, 3).buffer);

  const photo = await nativePhotoStorage.readPhoto('a.jpg');

  expect([...(await photo.bytes())]).toEqual([1, 2, 3]);
});

test('keeps photos in the document directory, which the system does not purge', async () => {
  expect(await nativePhotoStorage.getPhotoUri('a.jpg')).toBe(
    'file:///mock/document/report-photos/a.jpg',
  );
});

test('reads a missing photo as null', async () => {
  expect(await nativePhotoStorage.readPhoto('missing.jpg')).toBeNull();
});

test('lists no paths before the first write', async () => {
  expect(await nativePhotoStorage.listPhotoPaths()).toEqual([]);
});

test('ignores the deletion of a missing photo', async () => {
  await expect(nativePhotoStorage.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

test("deletes the picker's and manipulator's cache files and no others", async () => {
  const uris = ['ImagePicker', 'ImageManipulator', 'radar'].map((directoryName) =>
    writeCacheFile(directoryName, Uint8Array.of(1)),
  );

  await nativePhotoStorage.deleteTemporaryFiles();

  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, false, true]);
});
