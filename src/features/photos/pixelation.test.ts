import { createCheckerboard, findBlurredArea } from '@test/photos';

import { pixelateRegion } from './pixelation';

test('changes every pixel inside the region and none outside it', () => {
  const bitmap = createCheckerboard(40);

  pixelateRegion(bitmap, { x: 8, y: 4, width: 16, height: 24 });

  expect(findBlurredArea(bitmap)).toEqual({ first: [8, 4], last: [23, 27], pixelCount: 384 });
});

test('averages each channel separately', () => {
  const bytes = Uint8Array.of(0, 10, 200, 255, 100, 20, 250, 255);

  pixelateRegion(
    { buffer: bytes.buffer, width: 2, height: 1 },
    { x: 0, y: 0, width: 2, height: 1 },
  );

  expect([...bytes]).toEqual([50, 15, 225, 255, 50, 15, 225, 255]);
});

test('leaves 16 colours in a region that fills a full-size photo', () => {
  const pixels = new Uint32Array(1600 * 1600).map((_, index) => index);
  const size = { width: 1600, height: 1600 };

  pixelateRegion({ buffer: pixels.buffer, ...size }, { x: 0, y: 0, ...size });

  expect(new Set(pixels).size).toBe(16);
});

test.each([
  ['top left', { x: -8, y: -8 }, { first: [0, 0], last: [7, 7], pixelCount: 64 }],
  ['right', { x: 32, y: 0 }, { first: [32, 0], last: [39, 15], pixelCount: 128 }],
  ['bottom', { x: 0, y: 32 }, { first: [0, 32], last: [15, 39], pixelCount: 128 }],
])('clips a region at the %s edge', (_, position, expectedArea) => {
  const bitmap = createCheckerboard(40);

  pixelateRegion(bitmap, { ...position, width: 16, height: 16 });

  expect(findBlurredArea(bitmap)).toEqual(expectedArea);
});

test('rounds a fractional region outwards', () => {
  const bitmap = createCheckerboard(40);

  pixelateRegion(bitmap, { x: 4.6, y: 4.6, width: 14.6, height: 14.6 });

  expect(findBlurredArea(bitmap)).toEqual({ first: [4, 4], last: [19, 19], pixelCount: 256 });
});

test('throws for a buffer with padded rows, in which the blur would be misplaced', () => {
  const bitmap = { buffer: new ArrayBuffer(32), width: 3, height: 2 };

  expect(() => pixelateRegion(bitmap, { x: 0, y: 0, width: 2, height: 2 })).toThrow(
    'buffer must have 4 bytes for each of 3x2 pixels, got 32',
  );
});
