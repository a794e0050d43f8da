import { expect, test } from '@playwright/test';

import { findModeledSpot } from './support/api';

test('an alert set on a wet spot is listed on the favourites tab after a restart', async ({
  page,
}) => {
  const spot = await findModeledSpot('damp');
  await page.goto(`/spot/${spot.id}`);
  await page.getByRole('button', { name: 'Tell me when it’s dry' }).click();
  await page.getByRole('button', { name: 'Cancel alert' }).waitFor();

  await page.goto('/favourites');

  await expect(page.getByRole('button', { name: `Cancel alert, ${spot.name}` })).toBeVisible();
});

test("the fake gateway's test message is shown and opens a spot", async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();

  await page.evaluate('emitTestMessage()');
  await page.getByRole('button', { name: /Test message/ }).click();

  await expect(page).toHaveURL(/\/spot\//);
});
