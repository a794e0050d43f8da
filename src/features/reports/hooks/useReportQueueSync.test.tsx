import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';

import { nativePhotoStorage } from '@/core/adapters/photoStorage/nativePhotoStorage';
import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { emitConnectivity } from '@test/device';
import { createErrorResponse, createPendingPromise, failWithNetworkError } from '@test/fakeApi';
import { listTemporaryFiles, writeOriginalPhoto } from '@test/photos';
import { advanceTime, renderApp } from '@test/renderApp';
import { countUploads, createReport, readUploads, storeQueuedReport } from '@test/reports';
import { returnToForeground } from '@test/userActions';

const ALL_RETRIES_MS = 16_000;

async function launchApp(uploadRoute = createReport()) {
  return (await renderApp('/spot/monsanto', { routes: { 'POST /reports': uploadRoute } })).api;
}

async function setConnectivity(isConnected) {
  act(() => emitConnectivity(isConnected));
  await advanceTime();
}

test('sends the stored reports at launch, oldest first', async () => {
  await storeQueuedReport({ id: 'older' });
  await storeQueuedReport({ id: 'newer' });

  const api = await launchApp();

  expect(await readUploads(api)).toMatchObject([{ id: ['older'] }, { id: ['newer'] }]);
});

test('sends a report of format version 1 that is stored beside a corrupt one', async () => {
  await AsyncStorage.setItem(
    'enxuto.reportQueue',
    `{"version":1,"state":{"sentReports":[],"queuedReports":[{"id":7},{"id":"a","spotId":"monsanto",
      "spotName":"Monsanto","state":"damp","tags":["sand"],"note":"Húmido","noteLang":"pt",
      "photoPaths":[],"observedAt":1815214200000,"failedAttemptCount":1,"failure":null}]}}`,
  );
  await useReportQueueStore.persist.rehydrate();

  const api = await launchApp();

  expect(await readUploads(api)).toMatchObject([
    { id: ['a'], state: ['damp'], tags: ['sand'], note: ['Húmido'], noteLang: ['pt'] },
  ]);
});

test('deletes a sent report and its photos', async () => {
  await storeQueuedReport({ photoPaths: ['a.jpg'] });

  await launchApp();

  expect(useReportQueueStore.getState().queuedReports).toEqual([]);
  expect(await nativePhotoStorage.listPhotoPaths()).toEqual([]);
});

test('keeps the report in storage while its upload is in progress', async () => {
  await storeQueuedReport({ id: 'uploading' });

  await launchApp(createPendingPromise);

  const { state } = JSON.parse(await AsyncStorage.getItem('enxuto.reportQueue'));
  expect(state.queuedReports).toMatchObject([{ id: 'uploading', failure: null }]);
});

test('starts no second upload while one is in progress', async () => {
  await storeQueuedReport();
  const api = await launchApp(createPendingPromise);

  await returnToForeground();
  await setConnectivity(false);
  await setConnectivity(true);

  expect(countUploads(api)).toBe(1);
});

test.each([
  [2_500, 1],
  [3_500, 2],
  [14_500, 2],
  [15_500, 3],
  [90_000, 3],
])(
  'backs off: %i ms after the first failure the attempt count is %i',
  async (elapsedMs, expectedCount) => {
    await storeQueuedReport();
    const api = await launchApp(failWithNetworkError);

    await advanceTime(elapsedMs);

    expect(countUploads(api)).toBe(expectedCount);
  },
);

test.each([
  ['a lost response', failWithNetworkError],
  ['status 503', () => createErrorResponse(503, 'service_unavailable')],
  ["a proxy's error page", () => new Response('Bad Gateway', { status: 502 })],
  ["a captive portal's page", () => new Response('<html>Sign in</html>')],
])('resends the same id after %s', async (_, createResponse) => {
  await storeQueuedReport({ id: 'same' });
  const api = await launchApp(createResponse);
  api.routes['POST /reports'] = createReport();

  await advanceTime(ALL_RETRIES_MS);

  expect(await readUploads(api)).toMatchObject([{ id: ['same'] }, { id: ['same'] }]);
});

test('makes no attempt while offline', async () => {
  await storeQueuedReport();
  const api = await launchApp(failWithNetworkError);

  await setConnectivity(false);
  await advanceTime(ALL_RETRIES_MS);

  expect(countUploads(api)).toBe(1);
  expect(screen.getByText(/^Queued/)).toBeOnTheScreen();
});

test('does not count an upload that fails because the phone went offline', async () => {
  await storeQueuedReport();
  await launchApp(() => new Promise((_, reject) => setTimeout(reject, 1_000, new TypeError())));

  await setConnectivity(false);
  await advanceTime(1_000);

  expect(useReportQueueStore.getState().queuedReports).toMatchObject([{ failedAttemptCount: 0 }]);
});

test('sends on reconnect', async () => {
  const api = await launchApp();
  await setConnectivity(false);
  await act(() => storeQueuedReport());

  await setConnectivity(true);

  expect(countUploads(api)).toBe(1);
});

test('gives an unanswered report one more attempt on foreground', async () => {
  await storeQueuedReport();
  const api = await launchApp(failWithNetworkError);
  await advanceTime(ALL_RETRIES_MS);

  await returnToForeground();
  await advanceTime(ALL_RETRIES_MS);

  expect(countUploads(api)).toBe(4);
});

test('skips a refused report and sends the next', async () => {
  await storeQueuedReport({ id: 'refused', failure: 'photoRejected' });
  await storeQueuedReport({ id: 'pending' });

  const api = await launchApp();

  expect(await readUploads(api)).toMatchObject([{ id: ['pending'] }]);
});

test('deletes orphaned photos at launch and keeps the queued ones', async () => {
  await storeQueuedReport({ photoPaths: ['queued.jpg'] });
  await nativePhotoStorage.writePhoto('orphan.jpg', new ArrayBuffer(1));

  await launchApp(createPendingPromise);

  expect(await nativePhotoStorage.listPhotoPaths()).toEqual(['queued.jpg']);
});

test('deletes the unblurred copies that a killed app left behind', async () => {
  writeOriginalPhoto();

  await launchApp();

  expect(listTemporaryFiles()).toEqual([]);
});
