import { Images } from 'react-native-nitro-image';

import type { ImageCodec } from './ImageCodec';

export const nativeImageCodec: ImageCodec = {
  decodeImage: async (uri) => {
    const image = await Images.loadFromFileAsync(uri);
    return image.toRawPixelDataAsync();
  },
  encodeJpeg: async (bitmap, quality) => {
    const image = await Images.loadFromRawPixelDataAsync(bitmap);
    const { buffer } = await image.toEncodedImageDataAsync('jpg', quality);
    return buffer;
  },
};
