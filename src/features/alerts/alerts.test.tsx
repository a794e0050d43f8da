import { registerTaskAsync } from 'expo-background-task';
import { requestPermissionsAsync } from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';

import { queryClient } from '@/core/api/queryClient';
import { useAlertsStore } from '@/core/storage/stores/alertsStore';
import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { estimatesQuery } from '@/features/estimates/queries';
import { registerHeadlessTasks } from '@/registerHeadlessTasks';
import { createTestAdapters } from '@test/createTestAdapters';
import { createEstimate, HOUR_MS, MINUTE_MS, NOW } from '@test/factories';
import { createPendingPromise, failWithNetworkError, installFakeApi } from '@test/fakeApi';
import { notificationCenter } from '@test/fakeNotifications';
import { advanceTime, renderApp } from '@test/renderApp';
import { createReport } from '@test/reports';
import { pressControl } from '@test/userActions';

const NOON = Date.parse('2027-07-10T12:00+01:00');
const dryAtNoon = {
  'GET /estimates': [createEstimate({ states: ['damp', 'dry', 'dry', 'damp'] })],
};
const dryAtOne = { 'GET /estimates': [createEstimate({ states: ['damp', 'damp', 'dry'] })] };
const notification = {
  request: { identifier: 'monsanto', content: { title: 'Dry in Monsanto', body: 'Go.' } },
};

async function renderWithAlert(url) {
  useAlertsStore.setState({ alerts: [{ spotId: 'monsanto', notifyAt: NOON }] });
  return renderApp(url, { routes: dryAtNoon });
}

async function receiveRoutes(api, routes) {
  Object.assign(api.routes, routes);
  await advanceTime(10 * MINUTE_MS);
  await advanceTime();
}

describe('creating an alert', () => {
  test('schedules a notification, worded as a forecast, for the dry time', async () => {
    await renderApp('/spot/monsanto', { routes: dryAtNoon });

    await pressControl('Tell me when it’s dry');

    expect(notificationCenter.pendingRequests.monsanto).toMatchObject({
      trigger: { type: 'date', date: NOON },
      content: {
        title: 'Skatepark de Monsanto should be dry by now',
        body: 'The forecast has it dry until about 14:00.',
      },
    });
  });

  test('sends no request', async () => {
    const { api } = await renderApp('/spot/monsanto', { routes: dryAtNoon });
    await advanceTime();
    api.requests.length = 0;

    await pressControl('Tell me when it’s dry');

    expect(api.requests).toEqual([]);
  });

  test('is the first time that permission is requested', async () => {
    await renderApp('/spot/monsanto', { routes: dryAtNoon });

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('explains a denied permission and schedules nothing', async () => {
    notificationCenter.isPermissionGranted = false;
    await renderApp('/spot/monsanto', { routes: dryAtNoon });

    await pressControl('Tell me when it’s dry');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(notificationCenter.pendingRequests).toEqual({});
  });

  test('is not offered on a dry spot', async () => {
    await renderApp('/spot/monsanto');

    expect(screen.queryByText('Tell me when it’s dry')).toBeNull();
  });
});

describe('an active alert', () => {
  test('is listed on the favourites tab', async () => {
    await renderWithAlert('/favourites');

    expect(screen.getByText('We’ll tell you around 12:00')).toBeOnTheScreen();
  });

  test('is cancelled from the list', async () => {
    await renderWithAlert('/favourites');

    await pressControl('Cancel alert, Skatepark de Monsanto');

    expect(notificationCenter.pendingRequests).toEqual({});
  });

  test('is cancelled by clearing local data', async () => {
    await renderWithAlert('/settings');

    await pressControl('Clear local data');
    await pressControl('Clear everything');

    expect(notificationCenter.pendingRequests).toEqual({});
  });

  test('moves when fresh estimates change the dry time', async () => {
    const { api } = await renderWithAlert('/favourites');

    await receiveRoutes(api, dryAtOne);

    expect(notificationCenter.pendingRequests.monsanto.trigger.date).toBe(
      Date.parse('2027-07-10T13:00+01:00'),
    );
  });

  test('waits without a notification when the dry window disappears', async () => {
    const { api } = await renderWithAlert('/favourites');

    await receiveRoutes(api, { 'GET /estimates': [createEstimate({ states: ['soaked'] })] });

    expect(notificationCenter.pendingRequests).toEqual({});
    expect(screen.getByText('Waiting for two dry hours in the forecast')).toBeOnTheScreen();
  });

  test.each([
    [/^Dry/, []],
    [/^Puddles/, ['monsanto']],
  ])("after the user's own report of %s, leaves %j scheduled", async (stateName, expectedIds) => {
    const { api } = await renderWithAlert('/spot/monsanto/report');
    api.routes['POST /reports'] = createReport();

    await pressControl(stateName, 'radio');
    await pressControl('Send report');

    expect(Object.keys(notificationCenter.pendingRequests)).toEqual(expectedIds);
  });

  test('leaves the list at once when the spot is already dry', async () => {
    useAlertsStore.setState({ alerts: [{ spotId: 'monsanto', notifyAt: NOON }] });

    await renderApp('/favourites');

    expect(screen.queryByText(/^We’ll tell you/)).toBeNull();
  });

  test.each([
    [['damp', 'dry', 'damp', 'dry'], 1],
    [['damp', 'dry'], 0],
  ])('with the states %j shows %i note on skipped windows', async (states, expectedCount) => {
    await renderApp('/spot/monsanto', {
      routes: { 'GET /estimates': [createEstimate({ states })] },
    });

    await pressControl('Tell me when it’s dry');

    expect(screen.queryAllByText(/^No alerts at night/)).toHaveLength(expectedCount);
  });

  test('is cancelled when its spot is removed', async () => {
    const { api } = await renderWithAlert('/favourites');

    await receiveRoutes(api, { 'GET /spots': [] });

    expect(notificationCenter.pendingRequests).toEqual({});
  });

  test('is reworded when the language changes', async () => {
    await renderWithAlert('/favourites');

    await act(() => useSettingsStore.setState({ language: 'pt' }));
    await advanceTime();

    expect(notificationCenter.pendingRequests.monsanto.content.title).toBe(
      'Skatepark de Monsanto: o piso já deve estar seco',
    );
  });

  test('is not scheduled again after delivery', async () => {
    useAlertsStore.setState({ alerts: [{ spotId: 'monsanto', notifyAt: NOW - MINUTE_MS }] });

    await renderApp('/favourites');

    expect(notificationCenter.pendingRequests).toEqual({});
  });

  test('registers the background task', async () => {
    await renderWithAlert('/favourites');

    expect(registerTaskAsync).toHaveBeenCalledWith('enxuto.refresh', { minimumInterval: 30 });
  });
});

describe('the background task', () => {
  function runBackgroundTask(routes) {
    useAlertsStore.setState({ alerts: [{ spotId: 'monsanto', notifyAt: NOON }] });
    installFakeApi(routes);
    registerHeadlessTasks(createTestAdapters());
    const [, executeTask] = defineTask.mock.lastCall;
    return executeTask();
  }

  test('reschedules an alert without rendering the app', async () => {
    await runBackgroundTask(dryAtOne);

    expect(notificationCenter.pendingRequests.monsanto.trigger.date).toBe(
      Date.parse('2027-07-10T13:00+01:00'),
    );
  });

  test('is not undone by an older estimate that the app has cached', async () => {
    const olderEstimate = createEstimate({ states: ['damp', 'dry'], computedAt: NOW - HOUR_MS });
    await runBackgroundTask(dryAtOne);
    queryClient.setQueryData(estimatesQuery.queryKey, [olderEstimate]);

    await renderApp('/spots', { routes: { 'GET /estimates': createPendingPromise } });

    expect(notificationCenter.pendingRequests.monsanto.trigger.date).toBe(
      Date.parse('2027-07-10T13:00+01:00'),
    );
  });

  test('keeps the alert when the request fails', async () => {
    await runBackgroundTask({ 'GET /estimates': failWithNetworkError });

    expect(useAlertsStore.getState().alerts).toEqual([{ spotId: 'monsanto', notifyAt: NOON }]);
  });
});

describe('a notification', () => {
  test('opens its spot when tapped', async () => {
    await renderApp('/spots');

    act(() => notificationCenter.emitResponse({ notification }));

    expect(screen).toHavePathname('/spot/monsanto');
  });

  test('opens its spot when the tap launched the app', async () => {
    notificationCenter.lastResponse = { notification };

    await renderApp('/spots');

    expect(screen).toHavePathname('/spot/monsanto');
  });

  test('stops covering the header after 12 seconds', async () => {
    await renderApp('/spots');
    act(() => notificationCenter.emitReceived(notification));

    await advanceTime(12_000);

    expect(screen.queryByText('Dry in Monsanto')).toBeNull();
  });

  test('appears as a banner in the foreground, which opens its spot', async () => {
    await renderApp('/spots');
    act(() => notificationCenter.emitReceived(notification));

    await pressControl(/Dry in Monsanto/);

    expect(screen).toHavePathname('/spot/monsanto');
  });
});
