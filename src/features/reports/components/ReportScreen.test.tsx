import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { createReportedEstimate, MINUTE_MS, NOW } from '@test/factories';
import { createPendingPromise } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';
import { countUploads, createReport, readUploads } from '@test/reports';
import { fillField, pressControl } from '@test/userActions';

const writeItem = AsyncStorage.setItem.getMockImplementation();

afterEach(() => AsyncStorage.setItem.mockImplementation(writeItem));

function replaceQueueWrite(writeQueue) {
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key === 'enxuto.reportQueue' ? writeQueue() : writeItem(key, value),
  );
}

async function openForm() {
  const { api } = await renderApp('/spot/monsanto', {
    routes: { 'POST /reports': createReport() },
  });
  await pressControl('Report conditions');
  return api;
}

async function submitDryReport() {
  await pressControl(/^Dry/, 'radio');
  await pressControl('Send report');
}

test('sends the state, tags and trimmed note', async () => {
  const api = await openForm();
  await pressControl('Wind', 'checkbox');
  await pressControl('Wet patches', 'checkbox');
  await fillField('Add a note', ' The bowl is dry. ');

  await submitDryReport();

  expect(await readUploads(api)).toMatchObject([
    {
      spotId: ['monsanto'],
      state: ['dry'],
      tags: ['wind', 'wetPatches'],
      note: ['The bowl is dry.'],
      noteLang: ['en'],
    },
  ]);
});

test('returns to the spot without asking about unsaved changes', async () => {
  await openForm();

  await submitDryReport();

  expect(screen).toHavePathname('/spot/monsanto');
});

test('shows the new state and the new report after sending', async () => {
  const api = await openForm();
  api.routes['GET /estimates'] = [createReportedEstimate()];
  api.routes['GET /spots/monsanto/reports'] = {
    items: [createReport({ note: 'New' })],
    nextCursor: null,
  };

  await submitDryReport();

  expect(screen.getByText('Reported just now')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('requires a state', async () => {
  const api = await openForm();

  await pressControl('Send report');

  expect(screen.getByText('Pick how the ground is first.')).toBeOnTheScreen();
  expect(countUploads(api)).toBe(0);
});

test('accepts a note of 280 emoji', async () => {
  const api = await openForm();
  await fillField('Add a note', '🛹'.repeat(280));

  await submitDryReport();

  expect(countUploads(api)).toBe(1);
});

test('refuses a note of 281 characters', async () => {
  const api = await openForm();
  await fillField('Add a note', 'a'.repeat(281));

  await submitDryReport();

  expect(screen.getByText('Use at most 280 characters.')).toBeOnTheScreen();
  expect(countUploads(api)).toBe(0);
});

test('a double press sends one report', async () => {
  const api = await openForm();
  await pressControl(/^Dry/, 'radio');

  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  await pressControl('Send report');

  expect(countUploads(api)).toBe(1);
});

test('shows the remaining wait and sends nothing within 10 minutes of a report', async () => {
  useReportQueueStore.setState({
    sentReports: [{ spotId: 'monsanto', observedAt: NOW - 4 * MINUTE_MS }],
  });
  const api = await openForm();

  await submitDryReport();

  expect(screen.getByText(/^Wait 6 min/)).toBeOnTheScreen();
  expect(countUploads(api)).toBe(0);
});

test('sends nothing until the report is stored', async () => {
  const api = await openForm();
  replaceQueueWrite(createPendingPromise);

  await submitDryReport();
  await advanceTime(5_000);

  expect(countUploads(api)).toBe(0);
});

test('keeps the form open and queues nothing when the report cannot be stored', async () => {
  await openForm();
  replaceQueueWrite(() => Promise.reject(new Error('Disk full')));

  await submitDryReport();

  expect(screen.getByText(/^Couldn’t save your report/)).toBeOnTheScreen();
  expect(useReportQueueStore.getState().queuedReports).toEqual([]);
});

test('closes an untouched form without asking', async () => {
  await openForm();

  await pressControl('Close');

  expect(screen).toHavePathname('/spot/monsanto');
});

test.each([
  ['Keep editing', '/spot/monsanto/report'],
  ['Discard', '/spot/monsanto'],
])('closing a filled form and choosing "%s" shows %s', async (buttonName, expectedPathname) => {
  await openForm();
  await fillField('Add a note', 'Still wet');

  await pressControl('Close');
  await pressControl(buttonName);

  expect(screen).toHavePathname(expectedPathname);
});

test('says so when the spot does not exist', async () => {
  await renderApp('/spot/removed/report');

  expect(screen.getByText('Spot not found')).toBeOnTheScreen();
});

test('returns to the top of the spot page, which shows the new state', async () => {
  await openForm();

  await submitDryReport();

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 0, animated: false }]]);
});
