import type { ImageCodec } from '@/core/adapters/imageCodec/ImageCodec';

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

function createCanvasContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
}

export const canvasImageCodec: ImageCodec = {
  decodeImage: async (uri) => {
    const image = await loadImage(uri);
    const { width, height } = image;
    const context = createCanvasContext(width, height);
    context.drawImage(image, 0, 0);
    const { buffer } = context.getImageData(0, 0, width, height).data;
    return { buffer, width, height, pixelFormat: 'RGBA' };
  },
  encodeJpeg: async ({ buffer, width, height }, quality) => {
    const context = createCanvasContext(width, height);
    context.putImageData(new ImageData(new Uint8ClampedArray(buffer), width, height), 0, 0);
    const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return blob.arrayBuffer();
  },
};
