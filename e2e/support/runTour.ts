import { expect } from '@playwright/test';

import { createTranslator } from '@/core/i18n/translator';

import { installTourData } from './tourData';

/** Runs `tour` with `settings` (language, fontScale), and calls `inspectState` in each state. */
export async function runTour(page, tour, settings, inspectState) {
  const spot = await installTourData(page, settings);
  const t = createTranslator(settings.language);
  await page.context().grantPermissions([]);
  await page.emulateMedia({ reducedMotion: 'reduce' });

  function getControl(key, role = 'button') {
    // A sheet can repeat the name of the button that opened it, and renders after it.
    return page.getByRole(role, { name: t(key) }).last();
  }

  function getText(key) {
    return page.getByText(t(key)).filter({ visible: true }).last();
  }

  async function pressControl(key, role) {
    await getControl(key, role).click();
  }

  /** `readyLocator` finds the element that appears last in this state. */
  async function visitState(stateName, readyLocator) {
    await expect(readyLocator).toBeVisible();
    await inspectState(stateName);
  }

  /** Visits the open sheet, then closes it. */
  async function visitSheet(stateName) {
    const sheet = page.getByRole('dialog');
    await visitState(stateName, sheet);
    await sheet.getByLabel(t('common.close'), { exact: true }).click();
  }

  async function navigateBack(key = 'common.back') {
    await page.getByRole('button', { name: t(key), exact: true }).click();
  }

  await tour({
    page,
    spot,
    t,
    getControl,
    getText,
    pressControl,
    visitState,
    visitSheet,
    navigateBack,
  });
}
