// These tests use the FormData, Request and multipart encoder that the app has on a phone.
import { normalizeBodyInitAsync } from 'expo/src/winter/fetch/RequestUtils';
import { Directory, Paths } from 'expo-file-system';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';

import { nativePhotoStorage } from '@/core/adapters/photoStorage/nativePhotoStorage';
import { MINUTE_MS, NOW } from '@test/factories';
import { storeQueuedReport } from '@test/reports';

/** Like the phone's Request, it passes its body to `fetch` unchanged. */
class UnencodedRequest {
  constructor(url, options) {
    Object.assign(this, { url, ...options });
  }
}

let uploadReport;
let upload;

beforeAll(() => {
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  global.FormData = installFormDataPatch(ReactNativeFormData);
  global.Request = UnencodedRequest;
  // The API client captures Request when it is created.
  jest.isolateModules(() => {
    ({ uploadReport } = jest.requireActual('./reportUpload'));
  });
});

beforeEach(() => {
  global.fetch = async (request) => {
    const { body, overriddenHeaders } = await normalizeBodyInitAsync(request.body);
    const formData = await new Response(body, { headers: overriddenHeaders }).formData();
    upload = { formData, headers: request.headers };
    return Response.json({});
  };
});

test('encodes each photo as a file part', async () => {
  const report = await storeQueuedReport({ photoPaths: ['a.jpg', 'b.jpg'] });

  await uploadReport(report, nativePhotoStorage);

  const photos = upload.formData.getAll('photos');
  expect(await Promise.all(photos.map(async (photo) => [photo.name, await photo.text()]))).toEqual([
    ['a.jpg', 'bytes of a.jpg'],
    ['b.jpg', 'bytes of b.jpg'],
  ]);
});

test('keeps accents, emoji and line breaks in the note', async () => {
  const report = await storeQueuedReport({ note: 'Água 🛹\n"seco"' });

  await uploadReport(report, nativePhotoStorage);

  expect(upload.formData.get('note')).toBe('Água 🛹\n"seco"');
});

test.each([
  ['the time since the observation', NOW - 5 * MINUTE_MS, '300'],
  ['zero after the clock was set back', NOW + 5 * MINUTE_MS, '0'],
])('ageSeconds is %s', async (_, observedAt, expectedAge) => {
  await uploadReport(await storeQueuedReport({ observedAt }), nativePhotoStorage);

  expect(upload.formData.get('ageSeconds')).toBe(expectedAge);
});

test('sends a random device hash', async () => {
  await uploadReport(await storeQueuedReport(), nativePhotoStorage);

  expect(upload.headers.get('X-Device-Hash')).toMatch(/^[0-9a-f-]{36}$/);
});

test('extends the timeout by 30 s for each photo', async () => {
  const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout');
  const report = await storeQueuedReport({ photoPaths: ['a.jpg', 'b.jpg'] });

  await uploadReport(report, nativePhotoStorage);

  expect(createTimeoutSignal).toHaveBeenCalledWith(80_000);
});

test('finds a queued photo after an update has moved the document directory', async () => {
  const report = await storeQueuedReport({ photoPaths: ['a.jpg'] });
  const newDirectory = new Directory('file:///mock/updated-document');
  newDirectory.create({ intermediates: true });
  await new Directory(Paths.document, 'report-photos').move(newDirectory);
  const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDirectory);

  await uploadReport(report, nativePhotoStorage).finally(() => documentGetter.mockRestore());

  expect(await upload.formData.get('photos').text()).toBe('bytes of a.jpg');
});
