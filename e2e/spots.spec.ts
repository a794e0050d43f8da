import { expect, test } from '@playwright/test';

import { findModeledSpot } from './support/api';

test('searching "geracoes" finds "Gerações"', async ({ page }) => {
  await page.goto('/spots');

  await page.getByRole('searchbox', { name: 'Search spots' }).fill('geracoes');

  await expect(page.getByRole('button', { name: /Gerações/ })).toBeVisible();
});

test("a wet spot's page shows the dry time that the model computed", async ({ page }) => {
  const spot = await findModeledSpot('damp');
  const expectedTime = new Date(spot.estimate.dryAt).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Lisbon',
    timeStyle: 'short',
  });

  await page.goto(`/spot/${spot.id}`);

  await expect(page.getByText(new RegExp(`^Dry (by |~)${expectedTime}`))).toBeVisible();
});

test("a spot's forecast uses all 191 ensemble members", async ({ page }) => {
  const spot = await findModeledSpot('damp');

  await page.goto(`/spot/${spot.id}`);

  await expect(page.getByText('From 191 forecast scenarios')).toBeVisible();
});
