import { getTappedRegion, padFaceRegion } from './regions';

const viewSize = { width: 400, height: 600 };

test('pads a face to cover the hair and shoulders', () => {
  const region = padFaceRegion({ x: 200, y: 200, width: 100, height: 100 });

  expect(region).toEqual({ x: 110, y: 120, width: 280, height: 280 });
});

test('maps a tap to the pixels of an image with margins above and below', () => {
  const region = getTappedRegion({ x: 100, y: 200 }, viewSize, { width: 1600, height: 1200 });

  expect(region).toEqual({ x: 256, y: 56, width: 288, height: 288 });
});

test('maps a tap to the pixels of an image with margins at its sides', () => {
  const region = getTappedRegion({ x: 150, y: 100 }, viewSize, { width: 400, height: 1200 });

  expect(region).toEqual({ x: 28, y: 128, width: 144, height: 144 });
});

test('ignores a tap in the margin', () => {
  expect(getTappedRegion({ x: 100, y: 100 }, viewSize, { width: 1600, height: 1200 })).toBeNull();
});
