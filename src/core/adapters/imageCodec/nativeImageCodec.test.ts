import { Images } from 'react-native-nitro-image';

import { nativeImageCodec } from './nativeImageCodec';

// `Images` is the native object itself.
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn(), loadFromRawPixelDataAsync: jest.fn() },
}));

const bitmap = { buffer: new ArrayBuffer(8), width: 2, height: 1, pixelFormat: 'BGRA' };

test('decodes a file URI to raw pixels', async () => {
  Images.loadFromFileAsync.mockResolvedValue({ toRawPixelDataAsync: async () => bitmap });

  expect(await nativeImageCodec.decodeImage('file:///upright.jpg')).toBe(bitmap);
  expect(Images.loadFromFileAsync).toHaveBeenCalledWith('file:///upright.jpg');
});

test('encodes pixels in their own channel order at the given quality', async () => {
  const jpeg = new ArrayBuffer(3);
  const toEncodedImageDataAsync = jest.fn(async () => ({ buffer: jpeg }));
  Images.loadFromRawPixelDataAsync.mockResolvedValue({ toEncodedImageDataAsync });

  expect(await nativeImageCodec.encodeJpeg(bitmap, 65)).toBe(jpeg);
  expect(Images.loadFromRawPixelDataAsync).toHaveBeenCalledWith(bitmap);
  expect(toEncodedImageDataAsync).toHaveBeenCalledWith('jpg', 65);
});
