import { expect, test } from '@playwright/test';

import { findModeledSpot } from './support/api';

test("a pinned spot's widget shows the dry time of the spot's page", async ({ page }) => {
  const spot = await findModeledSpot('damp');
  await page.goto(`/spot/${spot.id}`);
  const dryTime = await page
    .getByText(/^Dry (by |~)\d/)
    .first()
    .innerText();

  await page.getByRole('button', { name: 'Pin to widget' }).click();
  await page.getByRole('radio', { name: 'Everything' }).click();

  await expect(page.getByRole('img', { name: `${spot.name}, Damp · ${dryTime}` })).toBeVisible();
});
