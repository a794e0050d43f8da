import * as Haptics from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MapMarker } from 'react-native-maps';

import { setSystemLocale } from '@test/device';
import { createEstimate, createEstimateWithoutForecast, createSpot } from '@test/factories';
import { adjustTimeSlider, emitMapReady, getPinImageName } from '@test/map';
import { advanceTime, renderApp } from '@test/renderApp';

jest.mock('expo-haptics');

async function renderMap(estimates = [createEstimate({ states: ['soaked', 'dry'] })]) {
  const spots = estimates.map(({ spotId }) => createSpot({ id: spotId }));
  const result = await renderApp('/', {
    routes: { 'GET /spots': spots, 'GET /estimates': estimates },
  });
  emitMapReady();
  return result;
}

function getSlider() {
  return screen.getByRole('adjustable');
}

/** The slider is 260 points wide, so each of its 13 hours takes 20. */
async function dragSlider(x) {
  fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 260 } } });
  await advanceTime();
  act(() => fireGestureHandler(getByGestureTestId('time-slider'), [{ x: 10 }, { x: 10 }, { x }]));
}

test('sliding from a soaked hour to a dry one changes the image of the native marker', async () => {
  await renderMap();
  expect(getPinImageName('monsanto')).toBe('soaked-small');

  await dragSlider(30);

  expect(getPinImageName('monsanto')).toBe('dry-small');
});

test.each([
  [70, '14:00, 1 of 1 dry'],
  [900, '23:00, 1 of 1 dry'],
  [-50, 'Now, 0 of 1 dry'],
])('a drag to x = %d selects "%s"', async (x, expectedText) => {
  await renderMap();

  await dragSlider(x);

  expect(getSlider()).toHaveAccessibilityValue({ text: expectedText });
});

test('hours run from right to left in a right-to-left layout', async () => {
  setSystemLocale({ languageTags: ['ar'] });
  await renderMap();

  await dragSlider(230);

  expect(getSlider()).toHaveAccessibilityValue({ now: 1 });
});

test('a screen reader moves it in both directions', async () => {
  await renderMap();

  ['increment', 'increment', 'decrement'].forEach(adjustTimeSlider);

  expect(getSlider()).toHaveAccessibilityValue({ now: 1 });
});

test('gives haptic feedback only when the hour changes', async () => {
  await renderMap();

  ['decrement', 'increment'].forEach(adjustTimeSlider);

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('a step sends no request', async () => {
  const { api } = await renderMap();
  api.requests = [];

  adjustTimeSlider('increment');
  await advanceTime();

  expect(api.requests).toEqual([]);
});

test.each([50, 500])('a step renders only the 3 changed markers of %d', async (spotCount) => {
  await renderMap(
    Array.from({ length: spotCount }, (_, index) =>
      createEstimate({ spotId: `spot-${index}`, states: index < 3 ? ['damp', 'dry'] : ['damp'] }),
    ),
  );
  const renderMarker = jest.spyOn(MapMarker.prototype, 'render').mockClear();

  adjustTimeSlider('increment');

  expect(renderMarker).toHaveBeenCalledTimes(3);
});

test.each([
  ['Most spots dry at 13:00', createEstimate({ states: ['soaked', 'damp', 'dry'] })],
  ['Driest right now', createEstimate({ states: ['dry', 'damp'] })],
  ['None dry in the next 12 h', createEstimate({ states: ['soaked'] })],
  ['Forecast unavailable', createEstimateWithoutForecast('dry')],
])('summarises the hours as "%s"', async (expectedText, estimate) => {
  await renderMap([estimate]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a dry spot without a forecast is unknown at a later hour', async () => {
  await renderMap([createEstimateWithoutForecast('dry')]);

  adjustTimeSlider('increment');

  expect(getPinImageName('monsanto')).toBe('unknown-small');
});
