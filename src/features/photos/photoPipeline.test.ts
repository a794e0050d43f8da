import { createTestAdapters } from '@test/createTestAdapters';
import {
  fakeImageCodec,
  findBlurredArea,
  mockImageManipulator,
  writeOriginalPhoto,
} from '@test/photos';

import { blurFaces, blurRegion } from './photoPipeline';

let adapters;

beforeEach(() => {
  adapters = createTestAdapters();
  mockImageManipulator();
});

async function readBlurredArea({ path }) {
  const uri = await adapters.photoStorage.getPhotoUri(path);
  return findBlurredArea(await fakeImageCodec.decodeImage(uri));
}

test('stores the photo with the padded face blurred', async () => {
  adapters.faceDetector.detectFaces.mockResolvedValue([{ x: 15, y: 10, width: 10, height: 10 }]);

  const photo = await blurFaces(writeOriginalPhoto(), adapters);

  expect(await readBlurredArea(photo)).toEqual({ first: [6, 2], last: [33, 29], pixelCount: 784 });
});

test('blurs every detected face', async () => {
  adapters.faceDetector.detectFaces.mockResolvedValue([
    { x: 4.5, y: 4, width: 5, height: 5 },
    { x: 30.5, y: 30, width: 5, height: 5 },
  ]);

  const photo = await blurFaces(writeOriginalPhoto(), adapters);

  expect(await readBlurredArea(photo)).toEqual({ first: [0, 0], last: [39, 39], pixelCount: 392 });
});

test('detects faces in the upright copy, because a rotated original yields none', async () => {
  await blurFaces(writeOriginalPhoto(), adapters);

  expect(adapters.faceDetector.detectFaces.mock.calls).toEqual([
    [expect.stringContaining('/ImageManipulator/')],
  ]);
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 1600, height: 1200 }]]],
  [{ width: 3024, height: 4032 }, [[{ width: 1200, height: 1600 }]]],
  [{ width: 1600, height: 900 }, []],
])('limits the longer side of %j to 1600 px', async (size, expectedCalls) => {
  const resize = mockImageManipulator(size);

  await blurFaces(writeOriginalPhoto(), adapters);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('stores the highest quality that fits 400 KB', async () => {
  const byteCountsByQuality = { 80: 600_000, 65: 409_601, 50: 409_600, 35: 300_000 };
  adapters.imageCodec.encodeJpeg = async (_, quality) =>
    new ArrayBuffer(byteCountsByQuality[quality]);

  const { path } = await blurFaces(writeOriginalPhoto(), adapters);

  expect((await adapters.photoStorage.readPhoto(path)).size).toBe(409_600);
});

test('rejects a photo that exceeds 400 KB at every quality', async () => {
  adapters.imageCodec.encodeJpeg = async () => new ArrayBuffer(409_601);

  await expect(blurFaces(writeOriginalPhoto(), adapters)).rejects.toThrow('exceeds 409600 bytes');
});

test('stores nothing when face detection fails', async () => {
  adapters.faceDetector.detectFaces.mockRejectedValue(new Error('Detector failed'));

  await expect(blurFaces(writeOriginalPhoto(), adapters)).rejects.toThrow('Detector failed');

  expect(await adapters.photoStorage.listPhotoPaths()).toEqual([]);
});

test('keeps the earlier blur when another region is added', async () => {
  adapters.faceDetector.detectFaces.mockResolvedValue([{ x: 4.5, y: 4, width: 5, height: 5 }]);
  const photo = await blurFaces(writeOriginalPhoto(), adapters);

  const newPhoto = await blurRegion(photo, { x: 20, y: 20, width: 8, height: 8 }, adapters);

  expect(await readBlurredArea(newPhoto)).toEqual({
    first: [0, 0],
    last: [27, 27],
    pixelCount: 260,
  });
});
