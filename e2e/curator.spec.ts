import { expect } from '@playwright/test';

import { test } from './support/isolatedServer';
import { adminSecret } from '../dev/admin-secret.json';

async function clickButton(page, name) {
  await page.getByRole('button', { name }).click();
}

function getPins(page, name) {
  return page.getByTestId('map').getByRole('button', { name });
}

async function unlockFromSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Curator tools');
  await page.getByLabel('Admin secret').fill(adminSecret);
  await clickButton(page, 'Unlock');
}

async function returnToMap(page) {
  await expect(page).toHaveURL('/admin');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Map' }).click();
}

async function completeSpotForm(page) {
  await page.getByRole('radio', { name: 'City' }).click();
  await page.getByLabel('Short name for widgets').fill('Ledges');
  await page.getByLabel('Getting there').fill('Behind the ferry terminal.');
  await clickButton(page, 'Add to the map');
}

async function toggleSpotVisibility(page, spotName) {
  await clickButton(page, 'All spots');
  await page.getByRole('searchbox').fill(spotName);
  await clickButton(page, spotName);
  await page.getByRole('switch', { name: 'Show on the map' }).click();
  await clickButton(page, 'Save changes');
  await expect(page).toHaveURL('/admin/spots');
  await clickButton(page, 'Back');
  await returnToMap(page);
}

test('acceptance check 11: a suggestion appears in the queue, and approving it adds a pin', async ({
  page,
}) => {
  await page.goto('/');
  await expect(getPins(page)).toHaveCount(50);
  await clickButton(page, 'Suggest spot');
  await page.getByLabel('Latitude, longitude').fill('38.7055, -9.1455');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ferry terminal ledges');
  await page.getByLabel('Note (optional)').fill('Three waxed ledges.');
  await clickButton(page, 'Send suggestion');
  await expect(page.getByText('Sent for review')).toBeVisible();
  await clickButton(page, 'Done');

  await unlockFromSettings(page);
  await clickButton(page, 'Suggestions');
  await expect(page.getByText('Three waxed ledges.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Ferry terminal ledges' })).toBeInViewport();
  await clickButton(page, 'Approve');
  await completeSpotForm(page);
  await expect(page.getByText('No suggestions waiting')).toBeVisible();
  await clickButton(page, 'Back');
  await returnToMap(page);

  await expect(getPins(page, /^Ferry terminal ledges, (Dry|Damp|Puddles|Soaked)$/)).toBeVisible();
  await expect(getPins(page)).toHaveCount(51);
});

test('hiding a spot removes its pin, and restoring it brings the pin back', async ({ page }) => {
  await page.goto('/');
  await unlockFromSettings(page);

  await toggleSpotVisibility(page, 'Parque das Gerações');
  await expect(getPins(page)).toHaveCount(49);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Curator tools');
  await toggleSpotVisibility(page, 'Parque das Gerações');
  await expect(getPins(page, /^Parque das Gerações, (Dry|Damp|Puddles|Soaked)$/)).toBeVisible();
});

test.describe('with an empty database', () => {
  test.use({ hasLaunchSpots: false });

  test('the curator creates the first pin through the app alone', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('No spots yet')).toBeVisible();

    await unlockFromSettings(page);
    await clickButton(page, 'Add a spot');
    await page.getByRole('group', { name: 'Map' }).click({ position: { x: 60, y: 60 } });
    await expect(page.getByLabel('Latitude, longitude')).not.toHaveValue('38.72230, -9.13930');
    await page.getByLabel('Name', { exact: true }).fill('First ledges');
    await completeSpotForm(page);
    await returnToMap(page);

    await expect(getPins(page)).toHaveCount(1);
    await getPins(page, /^First ledges, (Dry|Damp|Puddles|Soaked)$/).click();
    await expect(page.getByText('Behind the ferry terminal.')).toBeVisible();
  });
});
