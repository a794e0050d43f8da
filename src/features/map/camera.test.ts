import { fitCamera } from './camera';

// 256 points and the two margins.
const viewport = { width: 296, height: 296 };

test('fits 1/1024 of the equator into 256 points at zoom 10', () => {
  const coordinates = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 360 / 1024 },
  ];

  expect(fitCamera(coordinates, viewport).zoom).toBeCloseTo(10);
});

test('accounts for the Mercator scale of 2 at latitude 60', () => {
  const coordinates = [
    { lat: 60 - 180 / 1024, lon: 0 },
    { lat: 60 + 180 / 1024, lon: 0 },
  ];

  expect(fitCamera(coordinates, viewport).zoom).toBeCloseTo(9);
});

test('limits the zoom for a single spot', () => {
  expect(fitCamera([{ lat: 38.7, lon: -9.2 }], viewport)).toEqual({
    center: { lat: expect.closeTo(38.7), lon: expect.closeTo(-9.2) },
    zoom: 12,
  });
});

test('uses the minimum zoom when the panels leave no room', () => {
  const coordinates = [
    { lat: 38.5, lon: -9.4 },
    { lat: 38.8, lon: -8.9 },
  ];

  expect(fitCamera(coordinates, { width: 320, height: 0 }).zoom).toBe(8);
});
