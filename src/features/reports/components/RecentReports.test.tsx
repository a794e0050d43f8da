import { screen } from 'expo-router/testing-library';

import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { MINUTE_MS, NOW } from '@test/factories';
import {
  createEmptyResponse,
  createErrorResponse,
  failWithNetworkError,
  findRequests,
} from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';
import { createPhoto, createReport, storeQueuedReport } from '@test/reports';
import { pressControl } from '@test/userActions';

const LIST_ROUTE = 'GET /spots/monsanto/reports';
const FLAG_ROUTE = 'POST /reports/report-1/flags';
const translatedFields = { note: 'Está seco.', noteLang: 'pt', translatedNote: 'It is dry.' };

function renderReports(items, routes = {}) {
  return renderApp('/spot/monsanto', {
    routes: { [LIST_ROUTE]: { items, nextCursor: null }, ...routes },
  });
}

function createNumberedReports(numbers) {
  return numbers.map((number) => createReport({ id: `report-${number}`, note: `Note ${number}` }));
}

test("shows a report's state, observation age, note and tags", async () => {
  await renderReports([createReport({ note: 'Bring a broom.', tags: ['leaves', 'sand'] })]);

  for (const text of ['Puddles', '3 h ago', 'Bring a broom.', 'Leaves', 'Sand']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('says so when the spot has no reports', async () => {
  await renderReports([]);

  expect(screen.getByText(/^No reports yet/)).toBeOnTheScreen();
});

test('loads the reports on retry after a failure', async () => {
  const { api } = await renderReports([], { [LIST_ROUTE]: failWithNetworkError });
  await advanceTime(5_000);
  api.routes[LIST_ROUTE] = { items: createNumberedReports([1]), nextCursor: null };

  await pressControl('Try again');

  expect(screen.getByText('Note 1')).toBeOnTheScreen();
});

test('shows three reports at first', async () => {
  await renderReports(createNumberedReports([1, 2, 3, 4]));

  expect(screen.getAllByText(/^Note/)).toHaveLength(3);
});

test('"Show more" reveals the loaded page and then appends the next', async () => {
  await renderReports([], {
    [LIST_ROUTE]: ({ url }) =>
      url.includes('cursor=page-2')
        ? { items: createNumberedReports([5]), nextCursor: null }
        : { items: createNumberedReports([1, 2, 3, 4]), nextCursor: 'page-2' },
  });

  await pressControl('Show more');
  await pressControl('Show more');

  expect(screen.getAllByText(/^Note/)).toHaveLength(5);
  expect(screen.queryByText('Show more')).toBeNull();
});

test("requests notes in the app's language", async () => {
  useSettingsStore.setState({ language: 'pt' });

  const { api } = await renderReports([]);

  expect(findRequests(api, LIST_ROUTE)[0].url).toBe(
    'https://api.test/spots/monsanto/reports?lang=pt',
  );
});

test.each([
  ['pt', 'Translated from: Portuguese'],
  ['th', 'Translated'],
])('labels a translation from "%s" as "%s"', async (noteLang, expectedLabel) => {
  await renderReports([createReport({ ...translatedFields, noteLang })]);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('"Show original" replaces the translation', async () => {
  await renderReports([createReport(translatedFields)]);

  await pressControl('Show original');

  expect(screen.getByText('Está seco.')).toBeOnTheScreen();
  expect(screen.queryByText('It is dry.')).toBeNull();
});

test('replaces a photo that expires while the page is open', async () => {
  await renderReports([createReport({ photos: [createPhoto('a', NOW + MINUTE_MS)] })]);

  await advanceTime(MINUTE_MS + 5_000);

  expect(screen.getByText('Photo expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
});

test('the viewer steps from the pressed photo to the next', async () => {
  await renderReports([createReport({ photos: ['a', 'b', 'c'].map((id) => createPhoto(id)) })]);

  await pressControl('Photo 2 of 3');
  await pressControl('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});

test.each([
  ['is accepted', createEmptyResponse],
  ['finds the report deleted', () => createErrorResponse(404, 'not_found')],
])('hides a report when its flag %s', async (_, createResponse) => {
  await renderReports(createNumberedReports([1]), { [FLAG_ROUTE]: createResponse });

  await pressControl('Flag this report');
  await pressControl('Flag and hide');

  expect(screen.queryByText('Note 1')).toBeNull();
});

test('says so when a flag cannot be sent', async () => {
  await renderReports(createNumberedReports([1]), { [FLAG_ROUTE]: failWithNetworkError });

  await pressControl('Flag this report');
  await pressControl('Flag and hide');

  expect(screen.getByText(/^That didn’t go through/)).toBeOnTheScreen();
});

test('shows a report once while it is both queued and stored on the server', async () => {
  await storeQueuedReport({ id: 'report-1', note: 'Note 1' });

  await renderReports(createNumberedReports([1]), { 'POST /reports': failWithNetworkError });

  expect(screen.getAllByText('Note 1')).toHaveLength(1);
});
