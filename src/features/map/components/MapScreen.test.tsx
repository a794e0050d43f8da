import { act, fireEvent, screen } from 'expo-router/testing-library';
import MapView from 'react-native-maps';

import { emitConnectivity } from '@test/device';
import { createEstimate, createReportedEstimate, createSpot } from '@test/factories';
import { createErrorResponse, createPendingPromise } from '@test/fakeApi';
import {
  adjustTimeSlider,
  createMapEvent,
  emitCameraChange,
  emitMapReady,
  getPin,
  getPinImageName,
  pressPin,
} from '@test/map';
import { advanceTime, renderApp } from '@test/renderApp';

// Expo and Pump are 20 m apart.
const spots = [
  createSpot({ id: 'expo', name: 'Expo', lat: 38.78, lon: -9.1 }),
  createSpot({ id: 'pump', name: 'Pump', lat: 38.78018, lon: -9.1 }),
  createSpot({ id: 'cascais', name: 'Cascais', lat: 38.7, lon: -9.4 }),
];
const estimates = [
  createReportedEstimate({ spotId: 'expo', states: ['soaked'] }),
  createEstimate({ spotId: 'pump', states: ['damp'] }),
  createEstimate({ spotId: 'cascais', states: ['dry'] }),
];

async function renderMap(routes = {}) {
  const result = await renderApp('/', {
    routes: { 'GET /spots': spots, 'GET /estimates': estimates, ...routes },
  });
  emitMapReady();
  return result;
}

function emitViewportLayout(layout) {
  fireEvent(screen.getByTestId('map-viewport'), 'layout', { nativeEvent: { layout } });
}

describe('pins', () => {
  test('show the state, with a ring for a fresh report', async () => {
    await renderMap();

    expect(['expo', 'pump', 'cascais'].map(getPinImageName)).toEqual([
      'soaked-small-ring',
      'damp-small',
      'dry-small',
    ]);
  });

  test('have no ring at a forecast hour', async () => {
    await renderMap();

    adjustTimeSlider('increment');

    expect(getPinImageName('expo')).toBe('soaked-small');
  });

  test('name the spot, state and report to screen readers', async () => {
    await renderMap();

    expect(getPin('expo')).toHaveProp('title', 'Expo, Soaked, Reported');
  });

  test('grow when the map is zoomed in', async () => {
    await renderMap();

    await emitCameraChange({ lat: 38.7, lon: -9.4, zoom: 13 });

    expect(getPinImageName('cascais')).toBe('dry-large');
  });

  test('open their spot on a tap', async () => {
    await renderMap();

    pressPin('cascais');

    expect(screen).toHavePathname('/spot/cascais');
  });

  test.each([
    ['Expo', '/spot/expo'],
    ['Pump', '/spot/pump'],
  ])('20 m apart open a sheet that leads to %s', async (name, expectedPathname) => {
    await renderMap();
    pressPin('expo');

    fireEvent.press(screen.getByText(name));

    expect(screen).toHavePathname(expectedPathname);
    expect(screen.queryByText('Spots here', { includeHiddenElements: true })).toBeNull();
  });
});

describe('camera', () => {
  test('is centred on the spots when they load', async () => {
    const setCamera = jest.spyOn(MapView.prototype, 'setCamera');
    await renderMap();

    emitViewportLayout({ width: 390, height: 400 });

    expect(setCamera.mock.lastCall[0].center).toEqual({
      latitude: expect.closeTo(38.74),
      longitude: expect.closeTo(-9.25),
    });
  });

  test('stays in position when the panels change size', async () => {
    const setCamera = jest.spyOn(MapView.prototype, 'setCamera');
    await renderMap();
    emitViewportLayout({ width: 390, height: 400 });

    emitViewportLayout({ width: 390, height: 350 });

    expect(setCamera).toHaveBeenCalledTimes(1);
  });
});

describe('suggesting a spot with an empty database', () => {
  const emptyRoutes = { 'GET /spots': [], 'GET /estimates': [] };

  test.each([
    ['icon button', () => screen.getByLabelText('Suggest spot')],
    ['empty state', () => screen.getByText('Suggest spot')],
  ])('starts at the map centre from the %s', async (_, getButton) => {
    await renderMap(emptyRoutes);
    await emitCameraChange({ lat: 38.65, lon: -9.05, zoom: 14 });

    fireEvent.press(getButton());
    await advanceTime();

    expect(screen).toHavePathnameWithParams('/suggest?lat=38.65000&lon=-9.05000&zoom=14.0');
  });

  test('starts at a long press', async () => {
    await renderMap(emptyRoutes);
    await emitCameraChange({ lat: 38.65, lon: -9.05, zoom: 14 });

    fireEvent(screen.getByTestId('map'), 'longPress', createMapEvent({ lat: 38.6, lon: -9.2 }));
    await advanceTime();

    expect(screen).toHavePathnameWithParams('/suggest?lat=38.60000&lon=-9.20000&zoom=14.0');
  });
});

test('counts the dry spots', async () => {
  await renderMap();

  expect(screen.getByRole('heading', { name: '1 of 3 dry' })).toBeOnTheScreen();
});

test('shows missing estimates as unknown instead of counting them as wet', async () => {
  await renderMap({ 'GET /estimates': [] });

  expect(getPinImageName('cascais')).toBe('unknown-small');
  expect(screen.getByText('Unknown')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No recent data' })).toBeOnTheScreen();
});

test('shows a skeleton while the spots load', async () => {
  await renderMap({ 'GET /spots': createPendingPromise });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('says so when there are no spots', async () => {
  await renderMap({ 'GET /spots': [] });

  expect(screen.getByText('No spots yet')).toBeOnTheScreen();
});

test('loads the pins on retry after a failure', async () => {
  const { api } = await renderMap({
    'GET /spots': () => createErrorResponse(503, 'service_unavailable'),
  });
  await advanceTime(5_000);
  api.routes['GET /spots'] = spots;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();

  expect(getPinImageName('cascais')).toBe('dry-small');
});

test('shows the time of the last update while offline', async () => {
  await renderMap();

  act(() => emitConnectivity(false));

  expect(screen.getByText('Offline · Last updated 11:10')).toBeOnTheScreen();
});
