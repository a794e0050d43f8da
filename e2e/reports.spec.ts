import { expect } from '@playwright/test';

import {
  ageReport,
  fetchReports,
  GROUND_PHOTO_PATH,
  postReport,
  recordUploads,
  sendReport,
  startDryReport,
  test,
} from './support/reports';

test('acceptance check 2: a "dry" report turns a damp spot\'s pin green with a ring', async ({
  page,
  spot,
}) => {
  await startDryReport(page, spot);

  await sendReport(page);

  await expect(page.getByText('Reported just now')).toBeVisible();
  await expect(page.getByRole('article')).toHaveText(/^Dry\s*just now$/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId(`pin-${spot.id}`).locator('img')).toHaveAttribute(
    'src',
    /dry-\w+-ring/,
  );
});

test('acceptance check 3: a second report shows "Wait 10 min" and sends nothing', async ({
  page,
  spot,
}) => {
  const uploads = recordUploads(page);
  await startDryReport(page, spot);
  await sendReport(page);
  await page.getByText('Report sent').waitFor();

  await page.getByRole('button', { name: 'Report conditions' }).click();
  await page.getByRole('radio', { name: /^Soaked/ }).click();
  await sendReport(page);

  await expect(page.getByText('Wait 10 min')).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('article')).toHaveText([/^Dry/]);
  expect(uploads).toHaveLength(1);
});

test('acceptance check 5: a 25-hour-old photo shows "Photo expired"', async ({ page, spot }) => {
  ageReport(await postReport(spot, { photoPath: GROUND_PHOTO_PATH }), 25);

  await page.goto(`/spot/${spot.id}`);

  await expect(page.getByRole('article').getByText('Photo expired')).toBeVisible();
});

test.describe('at a spot that the model calls dry', () => {
  test.use({ modeledState: 'dry' });

  test('acceptance check 6: a 3-hour-old "soaked" report leaves the dry estimate', async ({
    page,
    spot,
  }) => {
    await postReport(spot, { state: 'soaked', ageSeconds: 3 * 3600 + 60 });

    await page.goto(`/spot/${spot.id}`);

    await expect(page.getByRole('article')).toHaveText(/^Soaked\s*3 h ago$/);
    await expect(page.getByText(/^Dry\s*Estimate · .*(now|ago)$/)).toBeVisible();
  });
});

test('acceptance check 12: an English note shows in Portuguese, with its original on request', async ({
  page,
  spot,
}) => {
  await postReport(spot, { note: 'The bowl is dry.' });
  await expect.poll(async () => (await fetchReports(spot, 'pt'))[0].translatedNote).not.toBeNull();
  await page.goto('/settings/language');
  await page.getByRole('radio', { name: /^Português/ }).click();

  await page.goto(`/spot/${spot.id}`);

  await expect(page.getByText('O bowl está seco.')).toBeVisible();
  await page.getByRole('button', { name: 'Ver original' }).click();
  await expect(page.getByText('The bowl is dry.')).toBeVisible();
});

test('a flagged report stays hidden after a restart', async ({ page, spot }) => {
  await postReport(spot, { note: 'Buy cheap decks' });
  await page.goto(`/spot/${spot.id}`);

  await page.getByRole('button', { name: 'Flag this report' }).click();
  await page.getByRole('button', { name: 'Flag and hide' }).click();
  await page.getByText('No reports yet').waitFor();
  await page.reload();

  await expect(page.getByText('No reports yet')).toBeVisible();
});
