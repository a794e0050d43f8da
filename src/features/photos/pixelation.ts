import type { Bitmap } from '@/core/adapters/imageCodec/ImageCodec';
import type { Rectangle } from '@/shared/geometry';

const BYTES_PER_PIXEL = 4;
const BLOCKS_PER_SIDE = 4;
// Hermes has no JIT, so a block's colour comes from a bounded sample instead of every pixel.
const MAX_SAMPLES_PER_SIDE = 8;

/** Whole pixels inside the bitmap; `right` and `bottom` are exclusive. */
type Block = { left: number; top: number; right: number; bottom: number };

function computeMeanColor(pixels: Uint32Array, rowLength: number, block: Block): number {
  const { left, top, right, bottom } = block;
  const step = Math.ceil(Math.max(right - left, bottom - top) / MAX_SAMPLES_PER_SIDE);
  const samples: number[] = [];
  for (let y = top; y < bottom; y += step) {
    for (let x = left; x < right; x += step) {
      samples.push(pixels[y * rowLength + x]!);
    }
  }
  let color = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const channelSum = samples.reduce((sum, sample) => sum + ((sample >>> shift) & 0xff), 0);
    color |= Math.round(channelSum / samples.length) << shift;
  }
  return color;
}

function averageBlock(pixels: Uint32Array, rowLength: number, block: Block): void {
  const color = computeMeanColor(pixels, rowLength, block);
  for (let y = block.top; y < block.bottom; y += 1) {
    pixels.fill(color, y * rowLength + block.left, y * rowLength + block.right);
  }
}

/** Replaces the part of `region` inside `bitmap` with single-colour blocks, in place. */
export function pixelateRegion({ buffer, width, height }: Bitmap, region: Rectangle): void {
  if (buffer.byteLength !== width * height * BYTES_PER_PIXEL) {
    throw new Error(
      `buffer must have ${BYTES_PER_PIXEL} bytes for each of ${width}x${height} pixels, got ${buffer.byteLength}`,
    );
  }
  const pixels = new Uint32Array(buffer);
  const blockSize = Math.max(2, Math.ceil(Math.max(region.width, region.height) / BLOCKS_PER_SIDE));
  const regionRight = Math.min(width, Math.ceil(region.x + region.width));
  const regionBottom = Math.min(height, Math.ceil(region.y + region.height));

  for (let top = Math.max(0, Math.floor(region.y)); top < regionBottom; top += blockSize) {
    const bottom = Math.min(regionBottom, top + blockSize);
    for (let left = Math.max(0, Math.floor(region.x)); left < regionRight; left += blockSize) {
      const right = Math.min(regionRight, left + blockSize);
      averageBlock(pixels, width, { left, top, right, bottom });
    }
  }
}
