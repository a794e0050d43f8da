import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { createPendingPromise } from '@test/fakeApi';
import { fakeImageCodec, findBlurredArea, listTemporaryFiles, mockImagePicker } from '@test/photos';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

const REJECTION_MESSAGE = '1 photo couldn’t be blurred, so it was left out.';

async function renderForm(pickerOptions) {
  mockImagePicker(pickerOptions);
  const routes = { 'POST /reports': createPendingPromise };
  return (await renderApp('/spot/monsanto/report', { routes })).adapters;
}

async function throwNativeError() {
  throw new Error('Native call failed');
}

/** Taps the centre of the 40 px photo, which blurs 8 x 8 pixels. */
async function tapPhoto() {
  const tapArea = screen.getByRole('img', { name: 'Tap anyone who isn’t blurred yet.' });
  fireEvent(tapArea, 'layout', { nativeEvent: { layout: { width: 360, height: 360 } } });
  fireEvent(tapArea, 'responderRelease', { nativeEvent: { locationX: 180, locationY: 180 } });
  await advanceTime();
}

async function submitAndReadBlurredArea({ photoStorage }) {
  await pressControl('Done');
  await pressControl(/^Dry/, 'radio');
  await pressControl('Send report');
  const [path] = useReportQueueStore.getState().queuedReports[0].photoPaths;
  return findBlurredArea(await fakeImageCodec.decodeImage(await photoStorage.getPhotoUri(path)));
}

test('shows progress and disables sending while a photo is blurred', async () => {
  const { faceDetector } = await renderForm({ photoCount: 2 });
  faceDetector.detectFaces.mockResolvedValueOnce([]).mockImplementation(createPendingPromise);

  await pressControl('Library');

  expect(
    screen.getByRole('progressbar', { name: 'Blurring faces in photo 2 of 2' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('starts the review at the first new photo', async () => {
  await renderForm();
  await pressControl('Camera');
  await pressControl('Done');
  mockImagePicker({ photoCount: 2 });

  await pressControl('Library');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
});

test('queues the photo with the tapped region blurred', async () => {
  const adapters = await renderForm();
  await pressControl('Library');

  await tapPhoto();

  expect(await submitAndReadBlurredArea(adapters)).toEqual({
    first: [16, 16],
    last: [23, 23],
    pixelCount: 64,
  });
});

test('undo restores the photo as it was before the tap', async () => {
  const adapters = await renderForm();
  await pressControl('Library');
  await tapPhoto();

  await pressControl('Undo blur');

  expect(await submitAndReadBlurredArea(adapters)).toBeNull();
});

test('deletes the version without the tapped blur once the report is queued', async () => {
  const adapters = await renderForm();
  await pressControl('Library');
  await tapPhoto();

  await submitAndReadBlurredArea(adapters);

  expect(await adapters.photoStorage.listPhotoPaths()).toHaveLength(1);
});

test('rejects a photo whose tapped region cannot be blurred', async () => {
  const { imageCodec } = await renderForm();
  await pressControl('Library');
  imageCodec.encodeJpeg = throwNativeError;

  await tapPhoto();

  expect(screen.getByText(REJECTION_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Photos · 0 of 10' })).toBeOnTheScreen();
});

test.each([
  ['faceDetector', 'detectFaces'],
  ['imageCodec', 'decodeImage'],
  ['imageCodec', 'encodeJpeg'],
  ['photoStorage', 'writePhoto'],
])('rejects the photo and deletes its copies when %s.%s fails', async (adapterName, methodName) => {
  const adapters = await renderForm();
  adapters[adapterName][methodName] = throwNativeError;

  await pressControl('Library');

  expect(screen.getByText(REJECTION_MESSAGE)).toBeOnTheScreen();
  expect(listTemporaryFiles()).toEqual([]);
});

test('keeps the other photos when one is rejected', async () => {
  const { faceDetector } = await renderForm({ photoCount: 3 });
  faceDetector.detectFaces.mockImplementationOnce(throwNativeError);

  await pressControl('Library');

  expect(screen.getByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
});

test('deletes the unblurred copies after blurring', async () => {
  await renderForm({ photoCount: 2 });

  await pressControl('Library');

  expect(listTemporaryFiles()).toEqual([]);
});

test('refuses an 11th photo without opening the camera', async () => {
  await renderForm({ photoCount: 10 });
  await pressControl('Library');
  await pressControl('Close');

  await pressControl('Camera');

  expect(screen.getByText('A report takes up to 10 photos.')).toBeOnTheScreen();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('removes the photo under review', async () => {
  await renderForm();
  await pressControl('Library');

  await pressControl('Remove photo');

  expect(screen.getByRole('heading', { name: 'Photos · 0 of 10' })).toBeOnTheScreen();
});

test('the back button closes the review and keeps the form', async () => {
  await renderForm();
  await pressControl('Library');

  act(() => router.back());
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Photos · 1 of 10' })).toBeOnTheScreen();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
});

test('deletes the photos of a discarded form', async () => {
  const { photoStorage } = await renderForm();
  await pressControl('Library');
  await pressControl('Done');

  await pressControl('Close');
  await pressControl('Discard');

  expect(await photoStorage.listPhotoPaths()).toEqual([]);
});

test('deletes a photo whose blurring ends after the form was discarded', async () => {
  const { faceDetector, photoStorage } = await renderForm();
  faceDetector.detectFaces.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 5_000, [])),
  );
  await pressControl('Library');
  await pressControl('Close');
  await pressControl('Discard');

  await advanceTime(5_000);

  expect(await photoStorage.listPhotoPaths()).toEqual([]);
});

test("offers the phone's settings when camera permission is denied", async () => {
  await renderForm({ isCameraGranted: false });

  await pressControl('Camera');

  expect(screen.getByText(/^Enxuto can’t use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('says so when the picker fails', async () => {
  await renderForm();
  ImagePicker.launchImageLibraryAsync.mockImplementation(throwNativeError);

  await pressControl('Library');

  expect(screen.getByText('Couldn’t get the photo. Try again.')).toBeOnTheScreen();
});

test('shows no error when the picker is cancelled', async () => {
  await renderForm();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await pressControl('Library');

  expect(screen.queryByRole('alert')).toBeNull();
});
