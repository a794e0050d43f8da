import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { API_URL } from './support/environment';
import {
  attachPhoto,
  fetchReports,
  GROUND_PHOTO_PATH,
  pickPhotos,
  PORTRAIT_PATH,
  postReport,
  sendReport,
  startDryReport,
  test,
} from './support/reports';

// Fractions of the upright portrait.
const FACE_REGION = { x: 0.41, y: 0.17, width: 0.18, height: 0.15 };
const BADGE_REGION = { x: 0.3, y: 0.64, width: 0.1, height: 0.08 };
// The share of adjacent pixels that differ is above this in a sharp region of the portrait.
const SHARP_DETAIL_THRESHOLD = 0.3;

/** The size of `jpeg`, and the share of pixels in `region` that differ from the one before. */
function measurePhoto(page, jpeg, region) {
  return page.evaluate(
    async ([base64, { x, y, width, height }]) => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(300, 400).getContext('2d');
      context.drawImage(image, 0, 0, 300, 400);
      const { data } = context.getImageData(x * 300, y * 400, width * 300, height * 400);
      const greens = data.filter((_, index) => index % 4 === 1);
      const edges = greens.filter((green, index) => Math.abs(green - greens[index - 1]) > 3);
      return { size: [image.width, image.height], detail: edges.length / greens.length };
    },
    [jpeg.toString('base64'), region],
  );
}

async function fetchStoredPhoto(page, spot) {
  await page.getByText('Report sent').waitFor();
  const [report] = await fetchReports(spot);
  return (await page.request.get(`${API_URL}${report.photos[0].url}`)).body();
}

/** Copies each upload's body to `window.uploadBody`: Playwright omits the bytes of file parts. */
async function recordUploadBody(page) {
  await page.addInitScript(() => {
    const sendRequest = window.fetch;
    window.fetch = (request, options) => {
      if (request.method === 'POST') {
        window.uploadBody = request.clone().text();
      }
      return sendRequest(request, options);
    };
  });
}

test('acceptance check 4: the 11th photo is refused with a message', async ({ page, spot }) => {
  test.slow();
  await startDryReport(page, spot);

  await pickPhotos(page, Array(11).fill(GROUND_PHOTO_PATH));
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(page.getByText('A report takes up to 10 photos.')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Photo \d+ of 10$/ })).toHaveCount(10);
});

test('a rotated photo arrives upright, at 1600 px, with its face blurred', async ({
  page,
  spot,
}) => {
  await startDryReport(page, spot);
  await attachPhoto(page, PORTRAIT_PATH);

  await sendReport(page);

  const stored = await measurePhoto(page, await fetchStoredPhoto(page, spot), FACE_REGION);
  const original = await measurePhoto(page, readFileSync(PORTRAIT_PATH), FACE_REGION);
  expect(stored.size).toEqual([1200, 1600]);
  expect(original.detail).toBeGreaterThan(SHARP_DETAIL_THRESHOLD);
  expect(stored.detail).toBeLessThan(SHARP_DETAIL_THRESHOLD / 2);
});

test("a geotagged photo's EXIF is in neither the request nor the stored file", async ({
  page,
  spot,
}) => {
  const exifPattern = /Exif\0\0|FixtureCamera/;
  await recordUploadBody(page);
  await startDryReport(page, spot);
  await attachPhoto(page, PORTRAIT_PATH);

  await sendReport(page);

  const storedPhoto = await fetchStoredPhoto(page, spot);
  const uploadBody = await page.evaluate(() => window.uploadBody);
  expect(readFileSync(PORTRAIT_PATH, 'latin1')).toMatch(exifPattern);
  expect(uploadBody).toContain('JFIF');
  expect(uploadBody).not.toMatch(exifPattern);
  expect(storedPhoto.toString('latin1')).not.toMatch(exifPattern);
});

test('a tap in the review blurs that region of the sent photo', async ({ page, spot }) => {
  await startDryReport(page, spot);
  await pickPhotos(page, [PORTRAIT_PATH]);
  const tapArea = page.getByRole('img', { name: /^Tap anyone/ });
  const { width, height } = await tapArea.boundingBox();
  const imageHeight = (width * 4) / 3;

  await tapArea.tap({ position: { x: 0.35 * width, y: height / 2 + 0.18 * imageHeight } });
  await expect(page.getByRole('button', { name: 'Undo blur' })).toBeEnabled();
  await page.getByRole('button', { name: 'Done' }).click();
  await sendReport(page);

  const stored = await measurePhoto(page, await fetchStoredPhoto(page, spot), BADGE_REGION);
  const original = await measurePhoto(page, readFileSync(PORTRAIT_PATH), BADGE_REGION);
  expect(original.detail).toBeGreaterThan(SHARP_DETAIL_THRESHOLD);
  expect(stored.detail).toBeLessThan(SHARP_DETAIL_THRESHOLD / 2);
});

test('a thumbnail opens the full-screen viewer', async ({ page, spot }) => {
  const { photos } = await postReport(spot, { photoPath: GROUND_PHOTO_PATH });
  await page.goto(`/spot/${spot.id}`);

  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();

  await expect(page.getByRole('dialog').locator(`img[src$="${photos[0].url}"]`)).toBeVisible();
});
