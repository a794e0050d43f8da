import { screen } from 'expo-router/testing-library';

import { createSuggestion, renderUnlockedApp } from '@test/admin';
import { createSpot } from '@test/factories';
import {
  createEmptyResponse,
  createErrorResponse,
  createPendingPromise,
  failWithNetworkError,
  findRequests,
  readRequestBodies,
} from '@test/fakeApi';
import { emitMapReady, getPin } from '@test/map';
import { advanceTime } from '@test/renderApp';
import { fillField, pressControl, returnToForeground } from '@test/userActions';

const LIST_ROUTE = 'GET /admin/suggestions';
const APPROVE_ROUTE = 'POST /admin/suggestions/ledges/approve';
const REJECT_ROUTE = 'POST /admin/suggestions/ledges/reject';

function renderQueue(routes) {
  return renderUnlockedApp('/admin/suggestions', routes);
}

function createAlreadyReviewedResponse() {
  return createErrorResponse(409, 'suggestion_already_reviewed', { fields: ['id'] });
}

async function approveSuggestion() {
  await pressControl('Approve');
  await pressControl('City', 'radio');
  await fillField('Short name for widgets', 'Sodré');
  await fillField('Getting there', 'Behind the ferry terminal.');
  await pressControl('Add to the map');
}

test('shows the selected suggestion on a single map', async () => {
  const ramp = createSuggestion({ id: 'ramp', name: 'Caparica ramp', lat: 38.64, lon: -9.23 });
  await renderQueue({ [LIST_ROUTE]: [createSuggestion(), ramp] });
  emitMapReady();

  await pressControl(/^Caparica ramp/);

  expect(screen.getAllByTestId('map')).toHaveLength(1);
  expect(getPin('location')).toHaveProp('coordinate', { latitude: 38.64, longitude: -9.23 });
});

test('points out a suggestion that is close to an existing spot', async () => {
  await renderQueue({ [LIST_ROUTE]: [createSuggestion({ lat: 38.7217, lon: -9.19002 })] });

  expect(screen.getByText(/^Skatepark de Monsanto is already on the map/)).toBeOnTheScreen();
});

test('shows a skeleton while the queue loads', async () => {
  await renderQueue({ [LIST_ROUTE]: createPendingPromise });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('loads the queue on retry after a failure', async () => {
  const { api } = await renderQueue({ [LIST_ROUTE]: failWithNetworkError });
  await advanceTime(5_000);
  api.routes[LIST_ROUTE] = [createSuggestion()];

  await pressControl('Try again');

  expect(screen.getByText('Three waxed ledges.')).toBeOnTheScreen();
});

test('a failed refetch keeps the queue and shows its age', async () => {
  const { api } = await renderQueue();
  api.routes[LIST_ROUTE] = failWithNetworkError;

  await returnToForeground();
  await advanceTime(5_000);

  expect(screen.getByText('Three waxed ledges.')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 11:10')).toBeOnTheScreen();
});

test("approving sends the suggestion's fields with the completed ones", async () => {
  const { api } = await renderQueue({ [APPROVE_ROUTE]: createSpot({ id: 'sodre' }) });

  await approveSuggestion();

  expect(await readRequestBodies(api, APPROVE_ROUTE)).toEqual([
    {
      name: 'Ledges do Cais do Sodré',
      lat: 38.7055,
      lon: -9.1455,
      surface: 'tile',
      covered: 'partial',
      area: 'city',
      nameShort: 'Sodré',
      access: 'Behind the ferry terminal.',
    },
  ]);
});

test('a name of at most 12 characters prefills the short name', async () => {
  await renderQueue({ [LIST_ROUTE]: [createSuggestion({ name: 'Ledges Sodré' })] });

  await pressControl('Approve');

  expect(screen.getByLabelText('Short name for widgets')).toHaveDisplayValue('Ledges Sodré');
});

test("the approval form shows the suggester's note", async () => {
  await renderUnlockedApp('/admin/suggestions/ledges');

  expect(screen.getByText('Three waxed ledges.')).toBeOnTheScreen();
});

test('an approved suggestion leaves the queue before the refetch ends', async () => {
  const { api } = await renderQueue({ [APPROVE_ROUTE]: createSpot({ id: 'sodre' }) });
  api.routes[LIST_ROUTE] = createPendingPromise;

  await approveSuggestion();

  expect(screen.getByText('No suggestions waiting')).toBeOnTheScreen();
});

test('a refetch without the suggestion keeps the approval form', async () => {
  const { api } = await renderUnlockedApp('/admin/suggestions/ledges');
  await fillField('Getting there', 'By ferry.');
  api.routes[LIST_ROUTE] = [];

  await returnToForeground();
  await advanceTime(5_000);

  expect(screen.getByLabelText('Getting there')).toHaveDisplayValue('By ferry.');
});

test('says so when the suggestion to approve was already rejected', async () => {
  await renderQueue({ [APPROVE_ROUTE]: createAlreadyReviewedResponse });

  await approveSuggestion();

  expect(screen.getByText('This suggestion has already been reviewed.')).toBeOnTheScreen();
});

test('cancelling the rejection sends nothing', async () => {
  const { api } = await renderQueue();
  await pressControl('Reject');

  await pressControl('Cancel');

  expect(findRequests(api, REJECT_ROUTE)).toEqual([]);
});

test('a confirmed rejection removes the suggestion', async () => {
  const { api } = await renderQueue({ [REJECT_ROUTE]: createEmptyResponse });
  api.routes[LIST_ROUTE] = createPendingPromise;
  await pressControl('Reject');

  await pressControl('Reject');

  expect(screen.getByText('No suggestions waiting')).toBeOnTheScreen();
  expect(screen.queryByText('Reject this suggestion?')).not.toBeOnTheScreen();
});

test.each([
  [/^That didn’t go through/, failWithNetworkError],
  [/already been reviewed/, createAlreadyReviewedResponse],
])('a failed rejection shows %s', async (expectedMessage, createResponse) => {
  await renderQueue({ [REJECT_ROUTE]: createResponse });
  await pressControl('Reject');

  await pressControl('Reject');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
