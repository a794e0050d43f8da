import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderUnlockedApp } from '@test/admin';
import { createEstimate, createSpot } from '@test/factories';
import {
  createPendingPromise,
  failWithNetworkError,
  findRequests,
  readRequestBodies,
} from '@test/fakeApi';
import { advanceTime } from '@test/renderApp';
import { fillField, pressControl } from '@test/userActions';

const CREATE_ROUTE = 'POST /admin/spots';
const UPDATE_ROUTE = 'PUT /admin/spots/monsanto';

async function echoSpot(request) {
  return createSpot(await request.clone().json());
}

async function fillNewSpot() {
  await fillField('Name', 'Expo ledges');
  await pressControl('City', 'radio');
  await fillField('Short name for widgets', 'Expo');
  await fillField('Getting there', 'Metro to Oriente.');
}

/** Opens the editor from the list. No refetch ends, so only the response can update the lists. */
async function renderEditor(spot = createSpot()) {
  const { api } = await renderUnlockedApp('/admin/spots', {
    'GET /admin/spots': [spot],
    [UPDATE_ROUTE]: echoSpot,
  });
  await pressControl(/^Skatepark de Monsanto/);
  api.routes['GET /admin/spots'] = createPendingPromise;
  api.routes['GET /spots'] = createPendingPromise;
  return { api };
}

async function saveVisibility(isVisible) {
  fireEvent(screen.getByLabelText('Show on the map'), 'valueChange', isVisible);
  await pressControl('Save changes');
}

async function openPublicList() {
  act(() => router.dismissTo('/spots'));
  await advanceTime();
}

test('shows each error beside its field and sends nothing', async () => {
  const { api } = await renderUnlockedApp('/admin/spots/new');
  await fillField('Short name for widgets', 'Thirteen long');

  await pressControl('Add to the map');

  expect(screen.getByHintText('Use at least 3 characters.')).toHaveAccessibleName('Name');
  expect(screen.getByHintText('Use at most 12 characters.')).toHaveAccessibleName(/^Short name/);
  expect(screen.getByHintText('Fill this in.')).toHaveAccessibleName('Getting there');
  expect(screen.getByText('Pick one.')).toBeOnTheScreen();
  expect(findRequests(api, CREATE_ROUTE)).toEqual([]);
});

test('a retry repeats the id and fields of the failed creation', async () => {
  const { api } = await renderUnlockedApp('/admin/spots/new', {
    [CREATE_ROUTE]: failWithNetworkError,
  });
  await fillNewSpot();
  await pressControl('Add to the map');

  await pressControl('Add to the map');

  const [firstBody, secondBody] = await readRequestBodies(api, CREATE_ROUTE);
  expect(firstBody).toMatchObject({ id: expect.any(String), name: 'Expo ledges' });
  expect(secondBody).toEqual(firstBody);
});

test('the public list shows a new spot with its estimate', async () => {
  const { api } = await renderUnlockedApp('/admin/spots/new', {
    [CREATE_ROUTE]: createSpot({ id: 'expo', name: 'Expo ledges' }),
  });
  await fillNewSpot();
  api.routes['GET /spots'] = createPendingPromise;
  api.routes['GET /estimates'] = [createEstimate({ spotId: 'expo', states: ['soaked'] })];

  await pressControl('Add to the map');
  await openPublicList();

  expect(screen.getByLabelText(/^Expo ledges, Soaked/)).toBeOnTheScreen();
});

test('an edit sends the changed field with the unchanged ones', async () => {
  const { api } = await renderEditor();
  await pressControl('Wood', 'radio');

  await pressControl('Save changes');

  expect(await readRequestBodies(api, UPDATE_ROUTE)).toEqual([
    {
      name: 'Skatepark de Monsanto',
      nameShort: 'Monsanto',
      lat: 38.7215,
      lon: -9.19002,
      area: 'city',
      surface: 'wood',
      covered: 'no',
      access: 'In Monsanto forest park.',
      status: 'active',
    },
  ]);
});

test('saving returns to the list, which shows the change', async () => {
  await renderEditor();
  await fillField('Name', 'Monsanto bowl');

  await pressControl('Save changes');

  expect(screen).toHavePathname('/admin/spots');
  expect(screen.getByText('Monsanto bowl')).toBeOnTheScreen();
});

test('a hidden spot stays in the admin list with a badge', async () => {
  await renderEditor();

  await saveVisibility(false);

  expect(screen.getByText('Hidden')).toBeOnTheScreen();
});

test('a hidden spot leaves the public list', async () => {
  await renderEditor();

  await saveVisibility(false);
  await openPublicList();

  expect(screen.getByText('No spots yet')).toBeOnTheScreen();
});

test('restores a hidden spot', async () => {
  const { api } = await renderEditor(createSpot({ status: 'rejected' }));

  await saveVisibility(true);

  expect(await readRequestBodies(api, UPDATE_ROUTE)).toMatchObject([{ status: 'active' }]);
});

test('shows the fitted drying factor', async () => {
  await renderEditor(createSpot({ dryingFactor: 1.2468 }));

  expect(screen.getByText('×1.25')).toBeOnTheScreen();
});

test('does not point out the edited spot as its own duplicate', async () => {
  await renderEditor();

  expect(screen.queryByText(/already on the map/)).not.toBeOnTheScreen();
});

test('closes an unchanged form without a question', async () => {
  await renderEditor();

  await pressControl('Close');

  expect(screen).toHavePathname('/admin/spots');
});

test('asks before closing a changed form', async () => {
  await renderEditor();
  await pressControl('Wood', 'radio');

  await pressControl('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('says so when a link names no spot', async () => {
  await renderUnlockedApp('/admin/spots/unknown');

  expect(screen.getByText('Spot not found')).toBeOnTheScreen();
});
