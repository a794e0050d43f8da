import { fireEvent, screen } from 'expo-router/testing-library';

import { useLocationStore } from '@/core/storage/stores/locationStore';
import { setDevicePosition } from '@test/device';
import { createEstimate, createSpot } from '@test/factories';
import { createErrorResponse, createPendingPromise } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

const spots = [
  createSpot({ id: 'geracoes', name: 'Parque das Gerações', area: 'coast', lon: -9.38 }),
  createSpot({ id: 'campolide', name: 'Campolide', covered: 'full', lon: -9.17 }),
  createSpot({ id: 'agua', name: 'Água de Pau', area: 'southBank', lon: -9.0 }),
];
const routes = {
  'GET /spots': spots,
  'GET /estimates': [
    createEstimate({ spotId: 'geracoes', states: ['dry'] }),
    createEstimate({ spotId: 'campolide', states: ['damp', 'damp', 'dry'] }),
    createEstimate({ spotId: 'agua', states: ['soaked'] }),
  ],
};

function getListedNames() {
  return screen
    .queryAllByText(/^(Parque das Gerações|Campolide|Água de Pau)$/)
    .map((element) => element.props.children);
}

test('lists spots alphabetically, with accented letters in their place', async () => {
  await renderApp('/spots', { routes });

  expect(getListedNames()).toEqual(['Água de Pau', 'Campolide', 'Parque das Gerações']);
});

test('lists the nearest spot first when location is on', async () => {
  setDevicePosition({ lat: 38.7215, lon: -9.4 });
  useLocationStore.setState({ preference: 'on' });

  await renderApp('/spots', { routes });

  expect(getListedNames()).toEqual(['Parque das Gerações', 'Campolide', 'Água de Pau']);
});

test('shows the state and dry time in a row', async () => {
  await renderApp('/spots', { routes });

  expect(screen.getByText('Damp · Dry by 13:00')).toBeOnTheScreen();
});

test('describes the hourly strip to screen readers', async () => {
  await renderApp('/spots', { routes });

  expect(screen.getByLabelText(/^Campolide, .*Dry from 13:00$/)).toBeOnTheScreen();
});

test('finds "Gerações" by "geracoes"', async () => {
  await renderApp('/spots', { routes });

  fireEvent.changeText(screen.getByLabelText('Search spots'), 'geracoes');

  expect(getListedNames()).toEqual(['Parque das Gerações']);
});

test.each([
  ['Dry now', 'Parque das Gerações'],
  ['Covered', 'Campolide'],
  ['South bank', 'Água de Pau'],
])('the %s filter keeps only %s', async (filterName, expectedName) => {
  await renderApp('/spots', { routes });

  fireEvent.press(screen.getByRole('checkbox', { name: filterName }));

  expect(getListedNames()).toEqual([expectedName]);
});

test('offers to show all spots when nothing matches', async () => {
  await renderApp('/spots', { routes });
  fireEvent.changeText(screen.getByLabelText('Search spots'), 'porto');

  fireEvent.press(screen.getByRole('button', { name: 'Show all spots' }));

  expect(getListedNames()).toHaveLength(3);
});

test('opens the pressed spot', async () => {
  await renderApp('/spots', { routes });

  fireEvent.press(screen.getByText('Campolide'));

  expect(screen).toHavePathname('/spot/campolide');
});

test('shows a skeleton while the spots load', async () => {
  await renderApp('/spots', { routes: { 'GET /spots': createPendingPromise } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('says so when there are no spots', async () => {
  await renderApp('/spots', { routes: { 'GET /spots': [] } });

  expect(screen.getByText('No spots yet')).toBeOnTheScreen();
});

test('loads the spots on retry after a failure', async () => {
  const { api } = await renderApp('/spots', {
    routes: { 'GET /spots': () => createErrorResponse(503, 'service_unavailable') },
  });
  await advanceTime(5_000);
  api.routes['GET /spots'] = spots;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();

  expect(getListedNames()).toHaveLength(3);
});

test('a double tap on a row opens the spot once', async () => {
  await renderApp('/spots', { routes });
  const row = screen.getByRole('button', { name: /^Campolide/ });

  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime();
  await pressControl('Back');

  expect(screen).toHavePathname('/spots');
});
