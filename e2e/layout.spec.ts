import { expect, test } from '@playwright/test';

import { findLayoutFaults } from './support/findLayoutFaults';
import { runTour } from './support/runTour';
import { installTourData } from './support/tourData';
import { TOURS } from './support/tours';

const SETTINGS = {
  'in German': { language: 'de' },
  'in Finnish': { language: 'fi' },
  'in Arabic': { language: 'ar' },
  'in Japanese': { language: 'ja' },
  'at 200% font size': { language: 'en', fontScale: 2 },
};

test.use({ viewport: { width: 320, height: 568 } });

for (const [settingsName, settings] of Object.entries(SETTINGS)) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`all text of the ${tourName} fits ${settingsName}`, async ({ page }) => {
      test.slow();
      await runTour(page, tour, settings, async (stateName) => {
        await expect.soft.poll(() => page.evaluate(findLayoutFaults), stateName).toEqual([]);
      });
    });
  }
}

for (const [style, expectedFault] of [
  [
    'width: 60px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis',
    'too wide: Dry by tomorrow',
  ],
  ['width: 80px; height: 20px; overflow: hidden', 'truncated: Dry by tomorrow'],
  ['margin-left: 280px; width: 200px', 'too wide: Dry by tomorrow'],
  ['margin-top: -10px', 'overlapping: Dry by tomorrow'],
  ['width: 40px; overflow-wrap: break-word', 'broken word: tomorrow'],
]) {
  test(`findLayoutFaults reports text with ${style}`, async ({ page }) => {
    await page.setContent(
      `<div dir="auto">Damp</div><div dir="auto" style="${style}">Dry by tomorrow</div>`,
    );

    expect(await page.evaluate(findLayoutFaults)).toEqual([expectedFault]);
  });
}

test('a font scale of 2 doubles body text and enlarges a headline by 30%', async ({ page }) => {
  await installTourData(page, { language: 'en', fontScale: 2 });

  await page.goto('/unknown');

  await expect(page.getByText('Open the map')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Open the map')).toHaveCSS('line-height', '44px');
  await expect(page.getByText('Nothing here')).toHaveCSS('font-size', '28.6px');
});

test('choosing Arabic on an English phone mirrors the layout without a reload', async ({
  page,
}) => {
  await page.goto('/settings/language');

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect.poll(() => page.getByRole('button').boundingBox()).toMatchObject({ x: 260 });
  await expect(page.getByText('English', { exact: true })).toHaveCSS('text-align', 'right');
});
