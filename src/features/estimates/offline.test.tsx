import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { queryClient } from '@/core/api/queryClient';
import { emitConnectivity } from '@test/device';
import { createEstimate, HOUR_MS, MINUTE_MS, NOW } from '@test/factories';
import { createPendingPromise, failWithNetworkError } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';

const PERSIST_DELAY_MS = 5_000;

const routes = { 'GET /estimates': [createEstimate({ states: ['damp', 'damp', 'dry'] })] };
const failingRoutes = {
  'GET /spots': failWithNetworkError,
  'GET /estimates': failWithNetworkError,
};
const pendingRoutes = {
  'GET /spots': createPendingPromise,
  'GET /estimates': createPendingPromise,
};

async function restartApp(nextRoutes, elapsedMs = 5 * MINUTE_MS) {
  await advanceTime(PERSIST_DELAY_MS);
  screen.unmount();
  queryClient.clear();
  jest.setSystemTime(NOW + elapsedMs);
  await renderApp('/spots', { routes: nextRoutes });
}

function emitAppState(status) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status));
}

test('a cold start draws the cached spots before any request returns', async () => {
  await renderApp('/spots', { routes });

  await restartApp(pendingRoutes);

  expect(screen.getByText('Damp · Dry by 13:00')).toBeOnTheScreen();
});

test('the cache survives a start on which every request fails', async () => {
  await renderApp('/spots', { routes });
  await restartApp(failingRoutes);

  await restartApp(failingRoutes, 10 * MINUTE_MS);

  expect(screen.getByText('Damp · Dry by 13:00')).toBeOnTheScreen();
});

test.each([
  ['slow', pendingRoutes],
  ['failed', failingRoutes],
])('a %s request shows the time of the cached estimates', async (_, nextRoutes) => {
  await renderApp('/spots', { routes });
  await restartApp(nextRoutes);

  await advanceTime(3_000);

  expect(screen.getByText('Last updated 11:10')).toBeOnTheScreen();
});

test('the update time names the day when it is not today', async () => {
  await renderApp('/spots', { routes });

  await restartApp(pendingRoutes, 24 * HOUR_MS);

  expect(screen.getByText('Last updated 11:10 yesterday')).toBeOnTheScreen();
});

test('up-to-date estimates show no update time', async () => {
  await renderApp('/spots', { routes });

  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('losing the connection shows the update time', async () => {
  await renderApp('/spots', { routes });

  act(() => emitConnectivity(false));

  expect(screen.getByText('Offline · Last updated 11:10')).toBeOnTheScreen();
});

test('an open screen advances with the clock while requests fail', async () => {
  const { api } = await renderApp('/spots', { routes });
  api.routes = failingRoutes;

  jest.setSystemTime(NOW + 2 * HOUR_MS);
  await advanceTime(5_000);

  expect(screen.getByText('Dry · Stays dry')).toBeOnTheScreen();
});

test.each([
  ['on reconnect', () => [false, true].forEach(emitConnectivity)],
  ['on foreground', () => ['background', 'active'].forEach(emitAppState)],
  ['every two minutes', () => jest.advanceTimersByTime(2 * MINUTE_MS)],
])('estimates refresh %s', async (_, triggerRefresh) => {
  const { api } = await renderApp('/spots', { routes });
  api.routes['GET /estimates'] = [createEstimate({ states: ['soaked'] })];

  act(triggerRefresh);
  await advanceTime();

  expect(screen.getByText('Soaked · Not within 48 h')).toBeOnTheScreen();
});

test('a truncated cache does not stop the app', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  await AsyncStorage.setItem('enxuto.queryCache', '{"buster":"1","clientSt');

  await renderApp('/spots', { routes });

  expect(screen.getByText('Damp · Dry by 13:00')).toBeOnTheScreen();
});

test('a response that cannot be rendered is dropped on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { api } = await renderApp('/spots', {
    routes: { 'GET /estimates': [{ spotId: 'monsanto' }] },
  });
  Object.assign(api.routes, routes);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});
