import * as ImagePicker from 'expo-image-picker';
import { screen } from 'expo-router/testing-library';

import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { createPendingPromise } from '@test/fakeApi';
import { mockImagePicker } from '@test/photos';
import { advanceTime, renderApp } from '@test/renderApp';
import { fillField, pressControl } from '@test/userActions';

async function fillForm() {
  mockImagePicker();
  await renderApp('/spot/monsanto/report');
  await pressControl(/^Damp/, 'radio');
  await fillField('Add a note', 'Bowl is wet');
  await pressControl('Library');
  await pressControl('Done');
}

async function openCamera() {
  ImagePicker.launchCameraAsync.mockImplementation(createPendingPromise);
  await pressControl('Camera');
}

/** Unmounts the app as Android does when it destroys the activity, and launches it again. */
async function restartApp(delayMinutes = 1) {
  screen.unmount();
  await advanceTime(delayMinutes * 60_000);
  const { adapters } = await renderApp('/', { routes: { 'POST /reports': createPendingPromise } });
  return adapters;
}

test('a form survives a restart behind the camera', async () => {
  await fillForm();
  await openCamera();

  const { photoStorage } = await restartApp();
  await pressControl('Send report');

  const photoPaths = await photoStorage.listPhotoPaths();
  expect(photoPaths).toHaveLength(1);
  expect(useReportQueueStore.getState().queuedReports).toMatchObject([
    { spotId: 'monsanto', state: 'damp', note: 'Bowl is wet', photoPaths },
  ]);
});

test('discarding a restored form deletes its photos', async () => {
  await fillForm();
  await openCamera();
  const { photoStorage } = await restartApp();

  await pressControl('Close');
  await pressControl('Discard');

  expect(await photoStorage.listPhotoPaths()).toEqual([]);
});

test('a form is restored only once', async () => {
  await fillForm();
  await openCamera();
  await restartApp();

  await restartApp();

  expect(screen).toHavePathname('/');
});

test('a draft and its photos are deleted after 15 minutes', async () => {
  await fillForm();
  await openCamera();

  const { photoStorage } = await restartApp(15);

  expect(screen).toHavePathname('/');
  expect(await photoStorage.listPhotoPaths()).toEqual([]);
});

test('no draft remains after the picker has returned', async () => {
  await fillForm();

  await restartApp();

  expect(screen).toHavePathname('/');
});
