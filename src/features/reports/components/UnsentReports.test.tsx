import { screen } from 'expo-router/testing-library';

import { nativePhotoStorage } from '@/core/adapters/photoStorage/nativePhotoStorage';
import { MINUTE_MS, NOW } from '@test/factories';
import { createErrorResponse, failWithNetworkError } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';
import { countUploads, createReport, readUploads, storeQueuedReport } from '@test/reports';
import { pressControl } from '@test/userActions';

const routes = { 'POST /reports': createReport() };

function getActionLabels() {
  return screen
    .getAllByText(/^(Retry|Send without photos|Discard)$/)
    .map((element) => element.props.children);
}

async function renderRejectedReport(url) {
  await storeQueuedReport({ photoPaths: ['a.jpg'], failure: 'photoRejected' });
  return (await renderApp(url, { routes })).api;
}

test.each([
  [422, 'photo_rejected', /^A photo couldn’t be sent/, ['Retry', 'Send without photos', 'Discard']],
  [413, 'body_too_large', /^A photo couldn’t be sent/, ['Retry', 'Send without photos', 'Discard']],
  [429, 'report_too_soon', /^Wait 10 min/, ['Retry', 'Discard']],
  [429, 'rate_limited', /^Wait 10 min/, ['Retry', 'Discard']],
  [422, 'invalid_request', /^Enxuto couldn’t accept/, ['Retry', 'Discard']],
  [422, 'report_too_old', /over 24 hours old/, ['Discard']],
  [404, 'spot_not_found', /no longer on the map/, ['Discard']],
])(
  'explains %i %s and offers its actions',
  async (status, code, expectedMessage, expectedLabels) => {
    await storeQueuedReport({ photoPaths: ['a.jpg'] });

    await renderApp('/spot/monsanto', {
      routes: { 'POST /reports': () => createErrorResponse(status, code) },
    });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getActionLabels()).toEqual(expectedLabels);
  },
);

test('"Retry" sends a report that used its three attempts', async () => {
  await storeQueuedReport();
  const { api } = await renderApp('/spot/monsanto', {
    routes: { 'POST /reports': failWithNetworkError },
  });
  await advanceTime(16_000);
  Object.assign(api.routes, routes);

  await pressControl('Retry');

  expect(countUploads(api)).toBe(4);
  expect(screen.queryByText(/^Not sent yet$/i)).toBeNull();
});

test('"Retry" moves the observation of a too early report past the limit', async () => {
  await storeQueuedReport({ failure: 'tooSoon', observedAt: NOW - 15 * MINUTE_MS });
  const { api } = await renderApp('/spot/monsanto', { routes });

  await pressControl('Retry');

  const [{ ageSeconds }] = await readUploads(api);
  expect(Math.floor(ageSeconds[0])).toBe(300);
});

test('treats a missing photo file as a rejected photo', async () => {
  await storeQueuedReport({ photoPaths: ['a.jpg'] });
  await nativePhotoStorage.deletePhoto('a.jpg');

  await renderApp('/spot/monsanto', { routes });

  expect(screen.getByText('A photo couldn’t be sent.')).toBeOnTheScreen();
});

test('"Send without photos" uploads no photo and deletes the files', async () => {
  const api = await renderRejectedReport('/spot/monsanto');

  await pressControl('Send without photos');

  expect(await readUploads(api)).toEqual([
    expect.not.objectContaining({ photos: expect.anything() }),
  ]);
  expect(await nativePhotoStorage.listPhotoPaths()).toEqual([]);
});

test('a confirmed "Discard" deletes the report and its photos', async () => {
  await renderRejectedReport('/spot/monsanto');

  await pressControl('Discard');
  await pressControl('Discard');

  expect(screen.queryByText(/^Not sent yet$/i)).toBeNull();
  expect(await nativePhotoStorage.listPhotoPaths()).toEqual([]);
});

test("the spot's footer says that a report is unsent", async () => {
  await renderRejectedReport('/spot/monsanto');

  expect(screen.getByRole('status', { name: 'Not sent yet' })).toBeOnTheScreen();
});

test("a spot's page omits another spot's unsent report", async () => {
  await storeQueuedReport({ spotId: 'campolide', failure: 'tooOld' });

  await renderApp('/spot/monsanto');

  expect(screen.queryByText(/^Not sent yet$/i)).toBeNull();
});

test('the settings list the unsent report of a removed spot', async () => {
  await storeQueuedReport({ spotId: 'removed', spotName: 'Old Bowl', failure: 'spotRemoved' });

  await renderApp('/settings');

  expect(screen.getByText('Old Bowl')).toBeOnTheScreen();
});

test('"Clear local data" warns of unsent reports', async () => {
  await renderRejectedReport('/settings');

  await pressControl('Clear local data');

  expect(screen.getByText('1 unsent report will be lost.')).toBeOnTheScreen();
});

test('"Clear local data" deletes unsent reports and their photos', async () => {
  await renderRejectedReport('/settings');

  await pressControl('Clear local data');
  await pressControl('Clear everything');

  expect(screen.queryByText(/^Not sent yet$/i)).toBeNull();
  expect(await nativePhotoStorage.listPhotoPaths()).toEqual([]);
});
