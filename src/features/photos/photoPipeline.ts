import * as Crypto from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Adapters } from '@/core/adapters/Adapters';
import type { Bitmap, ImageCodec } from '@/core/adapters/imageCodec/ImageCodec';
import { constraints } from '@/core/api/generated/constraints';
import type { Rectangle, Size } from '@/shared/geometry';

import { pixelateRegion } from './pixelation';
import { padFaceRegion } from './regions';

const { 'x-maxBytes': MAX_BYTES, 'x-maxSidePx': MAX_SIDE_PX } = constraints.ReportForm.photos;
const JPEG_QUALITIES = [80, 65, 50, 35, 20, 10];

type PhotoAdapters = Pick<Adapters, 'faceDetector' | 'imageCodec' | 'photoStorage'>;

/** A file in PhotoStorage. */
export type BlurredPhoto = Size & { path: string };

/** Writes a temporary copy with the EXIF orientation applied and no side over MAX_SIDE_PX. */
async function createUprightCopy(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's dimensions can be zero or unrotated, so they are read from the decoded image.
    const fullImage = await context.renderAsync();
    const { width, height } = fullImage;
    fullImage.release();
    if (Math.max(width, height) > MAX_SIDE_PX) {
      const scale = MAX_SIDE_PX / Math.max(width, height);
      context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
    }
    const image = await context.renderAsync();
    const copy = await image.saveAsync({ format: SaveFormat.JPEG }).finally(() => image.release());
    return copy.uri;
  } finally {
    context.release();
  }
}

async function encodeWithinLimit(bitmap: Bitmap, imageCodec: ImageCodec): Promise<ArrayBuffer> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await imageCodec.encodeJpeg(bitmap, quality);
    if (jpeg.byteLength <= MAX_BYTES) {
      return jpeg;
    }
  }
  throw new Error(`JPEG exceeds ${MAX_BYTES} bytes at quality ${JPEG_QUALITIES.at(-1)}`);
}

async function storeBlurredCopy(
  uri: string,
  regions: Rectangle[],
  { imageCodec, photoStorage }: PhotoAdapters,
): Promise<BlurredPhoto> {
  const bitmap = await imageCodec.decodeImage(uri);
  for (const region of regions) {
    pixelateRegion(bitmap, region);
  }
  const path = `${Crypto.randomUUID()}.jpg`;
  await photoStorage.writePhoto(path, await encodeWithinLimit(bitmap, imageCodec));
  return { path, width: bitmap.width, height: bitmap.height };
}

/** Stores an upright copy of `originalUri` with its faces blurred. Throws if any step fails. */
export async function blurFaces(
  originalUri: string,
  adapters: PhotoAdapters,
): Promise<BlurredPhoto> {
  const uprightUri = await createUprightCopy(originalUri);
  const faces = await adapters.faceDetector.detectFaces(uprightUri);
  return storeBlurredCopy(uprightUri, faces.map(padFaceRegion), adapters);
}

/** Stores a copy of `photo` in which `region` is blurred too. */
export async function blurRegion(
  photo: BlurredPhoto,
  region: Rectangle,
  adapters: PhotoAdapters,
): Promise<BlurredPhoto> {
  return storeBlurredCopy(await adapters.photoStorage.getPhotoUri(photo.path), [region], adapters);
}
