import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { runTour } from './support/runTour';
import { TOURS } from './support/tours';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'tab'];
// The map's pins and the switch are absent: on a phone, the system draws them.
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  'input[dir]',
  'textarea',
].join();

async function findSeriousViolations(page) {
  // The default mode opens a second page for each run, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`the ${tourName} have no serious axe violation and no target under 44 points`, async ({
    page,
  }) => {
    test.slow();
    await runTour(page, tour, { language: 'en' }, async (stateName) => {
      expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
      expect.soft(await findSmallControls(page), stateName).toEqual([]);
    });
  });
}
