// Test images are files of raw, square RGBA pixels in expo-file-system's in-memory mock.
import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const fakeImageCodec = {
  decodeImage: async (uri) => {
    const { buffer } = (await new File(uri).bytes()).slice();
    const side = Math.sqrt(buffer.byteLength / 4);
    return { buffer, width: side, height: side, pixelFormat: 'RGBA' };
  },
  encodeJpeg: async (bitmap) => bitmap.buffer,
};

/** Alternating black and white pixels, so that every blurred pixel is grey. */
export function createCheckerboard(side) {
  const pixels = Uint32Array.from({ length: side * side }, (_, index) =>
    ((index % side) + Math.floor(index / side)) % 2 === 0 ? 0xff000000 : 0xffffffff,
  );
  return { buffer: pixels.buffer, width: side, height: side, pixelFormat: 'RGBA' };
}

/** The bounding box of a checkerboard's grey pixels and their count, or null if there are none. */
export function findBlurredArea({ buffer, width }) {
  const indexes = [...new Uint32Array(buffer)].flatMap((pixel, index) =>
    pixel === 0xff000000 || pixel === 0xffffffff ? [] : [index],
  );
  if (indexes.length === 0) {
    return null;
  }
  const getPoint = (index) => [index % width, Math.floor(index / width)];
  return {
    first: getPoint(indexes[0]),
    last: getPoint(indexes.at(-1)),
    pixelCount: indexes.length,
  };
}

export function writeCacheFile(directoryName, bytes) {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function listTemporaryFiles() {
  return ['ImagePicker', 'ImageManipulator']
    .map((name) => new Directory(Paths.cache, name))
    .flatMap((directory) => (directory.exists ? directory.list() : []));
}

/** Writes a 40 x 40 checkerboard where the image picker would, and returns its URI. */
export function writeOriginalPhoto() {
  return writeCacheFile('ImagePicker', new Uint8Array(createCheckerboard(40).buffer));
}

/** Makes the image manipulator report `size` and copy its input. Returns its `resize` mock. */
export function mockImageManipulator(size = { width: 40, height: 40 }) {
  const resize = jest.fn();
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    release: () => {},
    renderAsync: async () => ({
      ...size,
      release: () => {},
      saveAsync: async () => ({
        uri: writeCacheFile('ImageManipulator', await new File(uri).bytes()),
      }),
    }),
  }));
  return resize;
}

/** Makes the camera and the library return `photoCount` photos. */
export function mockImagePicker({ photoCount = 1, isCameraGranted = true } = {}) {
  const createResult = async () => ({
    assets: Array.from({ length: photoCount }, () => ({ uri: writeOriginalPhoto() })),
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: isCameraGranted });
  ImagePicker.launchCameraAsync.mockImplementation(createResult);
  ImagePicker.launchImageLibraryAsync.mockImplementation(createResult);
  mockImageManipulator();
}
