import { expect, test } from '@playwright/test';

import { fetchSpots, findModeledSpot } from './support/api';

const USER_POSITION = { latitude: 38.736946, longitude: -9.142685 };

function getPins(page) {
  return page.getByTestId('map').getByRole('button');
}

async function openMap(page) {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: /^\d+ of \d+ dry$/ })).toBeVisible();
}

/** A flat-earth distance in degrees, independent of the app's formula. */
function computeDistance(origin, spot) {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  return Math.hypot(spot.lat - origin.lat, (spot.lon - origin.lon) * lonScale);
}

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: USER_POSITION });

  test(
    'acceptance check 1: without reports, all 50 pins show a model state or grey and none has a ring',
    { tag: '@fresh-database' },
    async ({ page }) => {
      const spots = await fetchSpots();

      await openMap(page);

      await expect(getPins(page)).toHaveCount(50);
      for (const { id, estimate } of spots) {
        expect(estimate.source).toBe('model');
        await expect(page.getByTestId(`pin-${id}`).locator('img')).toHaveAttribute(
          'src',
          new RegExp(`${estimate.state}-small(?!-ring)`),
        );
      }
    },
  );

  test("no request holds the user's coordinates", async ({ page, context }) => {
    const requests = [];
    context.on('request', (request) => requests.push(request));

    await openMap(page);
    await page.getByRole('button', { name: 'Nearest dry' }).click();
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect(page.getByRole('button', { name: /^Nearest dry .* k?m$/i })).toBeVisible();
    await page.getByRole('button', { name: 'Show rain radar' }).click();
    await expect(page.getByTestId('map-overlay')).toBeVisible();
    // The reload repeats every request with the position already stored.
    await page.goto('/spots');
    await expect(page.getByText('Nearest first')).toBeVisible();
    await page
      .getByRole('button', { name: /\d k?m/ })
      .first()
      .click();
    await expect(page.getByText('Getting there')).toBeVisible();

    const requestTexts = await Promise.all(
      requests.map(async (request) =>
        JSON.stringify([request.url(), await request.allHeaders(), request.postData()]),
      ),
    );
    expect(requestTexts).toContainEqual(expect.stringContaining('/estimates'));
    expect(requestTexts.filter((text) => /38[.,]7|-9[.,]1/.test(text))).toEqual([]);
  });
});

test('acceptance check 7: with location denied, Nearest dry asks for a start spot and finds the closest dry one', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  const startSpot = await findModeledSpot('damp');
  const [expectedSpot] = (await fetchSpots())
    .filter(({ estimate }) => estimate.state === 'dry' && !estimate.isReportedClosed)
    .sort(
      (first, second) => computeDistance(startSpot, first) - computeDistance(startSpot, second),
    );
  await openMap(page);

  await page.getByRole('button', { name: 'Nearest dry' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  const picker = page.getByRole('dialog', { name: 'Pick a start spot' });
  await expect(picker.getByText(/^Location is blocked/)).toBeVisible();
  await picker.getByRole('searchbox').fill(startSpot.name);
  await picker.getByText(startSpot.name, { exact: true }).click();
  await page.getByRole('button', { name: `Nearest dry ${expectedSpot.name} Dry` }).click();

  await expect(page).toHaveURL(`/spot/${expectedSpot.id}`);
});

test('on a small phone, every pin starts clear of the controls', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openMap(page);
  const topControl = await page.getByRole('button', { name: 'Suggest spot' }).boundingBox();
  const bottomControl = await page.getByRole('button', { name: 'Nearest dry' }).boundingBox();

  await expect(async () => {
    const boxes = await getPins(page).evaluateAll((pins) =>
      pins.map((pin) => pin.getBoundingClientRect().toJSON()),
    );
    const coveredBoxes = boxes.filter(
      ({ left, right, top, bottom }) =>
        left < 0 ||
        right > 320 ||
        top < topControl.y + topControl.height ||
        bottom > bottomControl.y,
    );
    expect(coveredBoxes).toEqual([]);
  }).toPass();
});

test('dragging the slider to its end shows the forecast for 12 hours ahead', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Forecast time' });
  await openMap(page);

  await slider.dragTo(slider, {
    sourcePosition: { x: 10, y: 40 },
    targetPosition: { x: 320, y: 40 },
    steps: 10,
  });

  await expect(slider).toHaveAttribute('aria-valuenow', '12');
});

test('a long press on the map opens the suggestion form', async ({ page }) => {
  await openMap(page);

  await page.getByTestId('map').hover({ position: { x: 150, y: 160 } });
  await page.mouse.down();

  await expect(page).toHaveURL(/\/suggest\?lat=38\.\d+&lon=-9\.\d+/);
});
