import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { renderUnlockedApp } from '@test/admin';
import { createEstimate } from '@test/factories';
import {
  createEmptyResponse,
  createErrorResponse,
  createPendingPromise,
  failWithNetworkError,
  findRequests,
} from '@test/fakeApi';
import { advanceTime } from '@test/renderApp';
import { pressControl } from '@test/userActions';

const LIST_ROUTE = 'GET /admin/flagged-reports';
const DISMISS_ROUTE = 'DELETE /admin/reports/spam/flags';
const DELETE_ROUTE = 'DELETE /admin/reports/spam';

const flaggedReport = {
  id: 'spam',
  spotId: 'monsanto',
  spotName: 'Skatepark de Monsanto',
  state: 'dry',
  tags: [],
  note: 'Cheap decks at my shop',
  noteLang: 'en',
  translatedNote: null,
  observedAt: '2027-07-10T10:00:00Z',
  photos: [],
  flagCount: 3,
};

/** No refetch of the list ends, so only a mutation's result can update it. */
async function renderFlaggedReport(routes = {}) {
  const { api } = await renderUnlockedApp('/admin/reports', {
    [LIST_ROUTE]: [flaggedReport],
    ...routes,
  });
  api.routes[LIST_ROUTE] = createPendingPromise;
  return { api };
}

test("shows a report's note, spot and flag count", async () => {
  await renderFlaggedReport();

  expect(screen.getByText('Cheap decks at my shop')).toBeOnTheScreen();
  expect(screen.getByText('Skatepark de Monsanto')).toBeOnTheScreen();
  expect(screen.getByText('3 flags')).toBeOnTheScreen();
});

test.each([
  ['204', createEmptyResponse],
  ['404', () => createErrorResponse(404, 'not_found')],
])(
  'a dismissal with status %s removes the report from the list',
  async (_status, createResponse) => {
    const { api } = await renderFlaggedReport({ [DISMISS_ROUTE]: createResponse });

    await pressControl('Dismiss flag');

    expect(findRequests(api, DISMISS_ROUTE)).toHaveLength(1);
    expect(screen.getByText('Nothing flagged')).toBeOnTheScreen();
  },
);

test('a failed dismissal keeps the report and shows the error', async () => {
  await renderFlaggedReport({ [DISMISS_ROUTE]: failWithNetworkError });

  await pressControl('Dismiss flag');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That didn’t go through/);
  expect(screen.getByText('Cheap decks at my shop')).toBeOnTheScreen();
});

test('cancelling the deletion sends nothing', async () => {
  const { api } = await renderFlaggedReport();
  await pressControl('Delete');

  await pressControl('Cancel');

  expect(findRequests(api, DELETE_ROUTE)).toEqual([]);
});

test('a confirmed deletion removes the report from the list', async () => {
  const { api } = await renderFlaggedReport({ [DELETE_ROUTE]: createEmptyResponse });
  await pressControl('Delete');

  await pressControl('Delete');

  expect(findRequests(api, DELETE_ROUTE)).toHaveLength(1);
  expect(screen.getByText('Nothing flagged')).toBeOnTheScreen();
});

test("a deletion refreshes the spot's public state", async () => {
  const { api } = await renderFlaggedReport({ [DELETE_ROUTE]: createEmptyResponse });
  api.routes['GET /estimates'] = [createEstimate({ states: ['soaked'] })];
  await pressControl('Delete');
  await pressControl('Delete');

  act(() => router.dismissTo('/spots'));
  await advanceTime();

  expect(screen.getByLabelText(/^Skatepark de Monsanto, Soaked/)).toBeOnTheScreen();
});
