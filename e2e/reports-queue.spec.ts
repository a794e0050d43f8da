import { expect } from '@playwright/test';

import {
  attachPhoto,
  fetchReports,
  GROUND_PHOTO_PATH,
  recordUploads,
  sendReport,
  startDryReport,
  test,
  UPLOAD_URL,
} from './support/reports';

/** Submits the form, and returns the upload's route without letting the request proceed. */
async function interceptUpload(page) {
  let interceptedRoute;
  await page.route(
    UPLOAD_URL,
    (route) => {
      interceptedRoute = route;
    },
    { times: 1 },
  );
  await sendReport(page);
  await expect.poll(() => interceptedRoute !== undefined).toBe(true);
  return interceptedRoute;
}

async function restartApp(page, spot) {
  await page.close();
  const newPage = await page.context().newPage();
  await newPage.goto(`/spot/${spot.id}`);
  return newPage;
}

/** Only a report that has left the queue has a flag button. */
async function waitForSentReport(page) {
  await page.getByRole('button', { name: 'Flag this report' }).waitFor();
  await expect(page.getByText('Not sent yet')).toBeHidden();
}

test('acceptance check 8: an offline report is queued, and uploads once on reconnect', async ({
  page,
  context,
  spot,
}) => {
  const uploads = recordUploads(page);
  await startDryReport(page, spot);
  await context.setOffline(true);
  await sendReport(page);
  await expect(page.getByText('Queued')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('Reported just now')).toBeVisible();
  expect(uploads).toHaveLength(1);
  expect(await fetchReports(spot)).toHaveLength(1);
});

test('a lost response leads to no duplicate', async ({ page, spot }) => {
  const uploads = recordUploads(page);
  await startDryReport(page, spot);
  const route = await interceptUpload(page);
  expect((await route.fetch()).status()).toBe(201);

  await route.abort();

  await waitForSentReport(page);
  expect(uploads).toHaveLength(2);
  expect(await fetchReports(spot)).toHaveLength(1);
});

test('an app killed mid-upload sends the report and its photo once after a restart', async ({
  page,
  spot,
}) => {
  await startDryReport(page, spot);
  await attachPhoto(page, GROUND_PHOTO_PATH);
  await interceptUpload(page);
  const laterUploads = recordUploads(page.context());

  await waitForSentReport(await restartApp(page, spot));

  expect(laterUploads).toHaveLength(1);
  expect(await fetchReports(spot)).toMatchObject([{ state: 'dry', photos: [{}] }]);
});

test('an app killed after the server committed stores no duplicate', async ({ page, spot }) => {
  await startDryReport(page, spot);
  const route = await interceptUpload(page);
  expect((await route.fetch()).status()).toBe(201);

  await waitForSentReport(await restartApp(page, spot));

  expect(await fetchReports(spot)).toHaveLength(1);
});
