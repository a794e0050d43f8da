import type { RawPixelData } from 'react-native-nitro-image';

/** Four bytes a pixel, without row padding. The channel order depends on the platform. */
export type Bitmap = RawPixelData;

export type ImageCodec = {
  decodeImage: (uri: string) => Promise<Bitmap>;
  /** `quality` is from 0 to 100. */
  encodeJpeg: (bitmap: Bitmap, quality: number) => Promise<ArrayBuffer>;
};
