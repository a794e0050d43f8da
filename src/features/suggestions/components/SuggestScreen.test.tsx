import { fireEvent, screen } from 'expo-router/testing-library';

import { createSuggestion } from '@test/admin';
import {
  createErrorResponse,
  createPendingPromise,
  failWithNetworkError,
  findRequests,
  readRequestBodies,
} from '@test/fakeApi';
import { createMapEvent, emitMapReady, getPin } from '@test/map';
import { advanceTime, renderApp } from '@test/renderApp';
import { fillField, pressControl } from '@test/userActions';

const ROUTE = 'POST /suggestions';
const OUTSIDE_REGION_MESSAGE = 'That’s outside the Lisbon area that our weather data covers.';

async function renderFilledForm(response = createSuggestion()) {
  const app = await renderApp('/suggest?lat=38.7055&lon=-9.1455', {
    routes: { [ROUTE]: response },
  });
  emitMapReady();
  await fillField('Name', 'Cais do Sodré');
  return app;
}

async function tapMap(position) {
  fireEvent(screen.getByTestId('map'), 'press', createMapEvent(position));
  await advanceTime();
}

test('sends the fields with the position from the link', async () => {
  const { api } = await renderFilledForm();
  await pressControl('Tile', 'radio');
  await pressControl('Partly covered', 'radio');
  await fillField('Note (optional)', 'Three waxed ledges.');

  await pressControl('Send suggestion');

  expect(await readRequestBodies(api, ROUTE)).toEqual([
    {
      id: expect.any(String),
      name: 'Cais do Sodré',
      lat: 38.7055,
      lon: -9.1455,
      surface: 'tile',
      covered: 'partial',
      note: 'Three waxed ledges.',
    },
  ]);
  expect(screen.getByText('Sent for review')).toBeOnTheScreen();
});

test.each(['/suggest', '/suggest?lat=north&lon='])('%s starts in central Lisbon', async (url) => {
  await renderApp(url);

  expect(screen.getByLabelText('Latitude, longitude')).toHaveDisplayValue('38.72230, -9.13930');
});

test('a tap on the map sets the position', async () => {
  await renderFilledForm();

  await tapMap({ lat: 38.6, lon: -9.2 });

  expect(screen.getByLabelText('Latitude, longitude')).toHaveDisplayValue('38.60000, -9.20000');
});

test('typed coordinates move the pin', async () => {
  await renderFilledForm();

  await fillField('Latitude, longitude', '38.6, -9.2');

  expect(getPin('location')).toHaveProp('coordinate', { latitude: 38.6, longitude: -9.2 });
});

test('points out an existing spot within 100 m', async () => {
  await renderFilledForm();

  await tapMap({ lat: 38.722, lon: -9.19002 });

  expect(
    screen.getByText('Skatepark de Monsanto is already on the map, 60 m from this pin.'),
  ).toBeOnTheScreen();
});

test('shows the error as soon as the pin leaves the region', async () => {
  await renderFilledForm();

  await tapMap({ lat: 41.15, lon: -8.61 });

  expect(screen.getByText(OUTSIDE_REGION_MESSAGE)).toBeOnTheScreen();
});

test('sends nothing for a position outside the region', async () => {
  const { api } = await renderFilledForm();
  await fillField('Latitude, longitude', '41.15, -8.61');

  await pressControl('Send suggestion');

  expect(findRequests(api, ROUTE)).toEqual([]);
  expect(screen.getByText(OUTSIDE_REGION_MESSAGE)).toBeOnTheScreen();
});

test('a failed send keeps the form', async () => {
  await renderFilledForm(failWithNetworkError);

  await pressControl('Send suggestion');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That didn’t go through/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cais do Sodré');
});

test('a retry repeats the id of the failed send', async () => {
  const { api } = await renderFilledForm(failWithNetworkError);
  await pressControl('Send suggestion');

  await pressControl('Send suggestion');

  const [firstBody, secondBody] = await readRequestBodies(api, ROUTE);
  expect(secondBody.id).toBe(firstBody.id);
});

test('says when the rate limit ends', async () => {
  await renderFilledForm(() =>
    createErrorResponse(429, 'rate_limited', { headers: { 'Retry-After': '82770' } }),
  );

  await pressControl('Send suggestion');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That’s the limit for now. Try again after 10:10 tomorrow.',
  );
});

test("shows the server's refusal of the latitude beside the position", async () => {
  await renderFilledForm(() => createErrorResponse(422, 'invalid_request', { fields: ['lat'] }));

  await pressControl('Send suggestion');

  expect(screen.getByHintText('This wasn’t accepted. Check it.')).toHaveAccessibleName(
    'Latitude, longitude',
  );
});

test('disables the button while sending', async () => {
  await renderFilledForm(createPendingPromise);

  await pressControl('Send suggestion');

  expect(screen.getByRole('button', { name: 'Send suggestion' })).toBeDisabled();
});

test('asks before closing a filled form', async () => {
  await renderFilledForm();

  await pressControl('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('returns to the map without a question after sending', async () => {
  await renderFilledForm();
  await pressControl('Send suggestion');

  await pressControl('Done');

  expect(screen).toHavePathname('/');
});

test.each([
  ['17', 17],
  ['9.5', 11],
  ['near', 11],
])('a link with the zoom %s opens the map at zoom %i', async (zoom, expectedZoom) => {
  await renderApp(`/suggest?zoom=${zoom}`);

  expect(screen.getByTestId('map').props.initialCamera.zoom).toBe(expectedZoom);
});
