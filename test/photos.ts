// Test images are files of raw, square RGBA pixels in expo-file-system's in-memory mock.
import { File } from 'expo-file-system';

export const fakeImageCodec = {
  decodeImage: async (uri) => {
    const { buffer } = (await new File(uri).bytes()).slice();
    const side = Math.sqrt(buffer.byteLength / 4);
    return { buffer, width: side, height: side, pixelFormat: 'RGBA' };
  },
  encodeJpeg: async (bitmap) => bitmap.buffer,
};
