import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { queryClient } from '@/core/api/queryClient';
import { adminRoutes, adminSecret, renderUnlockedApp, SECRET_STORAGE_KEY } from '@test/admin';
import { createErrorResponse, failWithNetworkError, findRequests } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';
import { fillField, pressControl } from '@test/userActions';

function refuseSecret() {
  return createErrorResponse(401, 'unauthorized');
}

function renderLockedApp(url, routes = {}) {
  return renderApp(url, { routes: { ...adminRoutes, ...routes } });
}

async function submitSecret(secret) {
  await fillField('Admin secret', secret);
  await pressControl('Unlock');
  await advanceTime();
}

function readSavedSecret(adapters) {
  return adapters.secretStorage.readSecret(SECRET_STORAGE_KEY);
}

function getCachedAdminData() {
  return queryClient.getQueriesData({ queryKey: ['admin'] }).flatMap(([, data]) => data ?? []);
}

test('saves the trimmed secret after the server accepts it', async () => {
  const { api, adapters } = await renderLockedApp('/settings');
  await pressControl(/^Curator tools/);

  await submitSecret(` ${adminSecret}\n`);

  const [request] = findRequests(api, 'GET /admin/session');
  expect(request.headers.get('Authorization')).toBe(`Bearer ${adminSecret}`);
  expect(await readSavedSecret(adapters)).toBe(adminSecret);
  expect(screen.getByRole('heading', { name: 'Curator' })).toBeOnTheScreen();
});

test.each([
  ['That’s not the admin secret.', refuseSecret],
  ['That didn’t go through. Check your connection and try again.', failWithNetworkError],
  [
    'That’s the limit for now. Try again after 11:25.',
    () => createErrorResponse(429, 'rate_limited', { headers: { 'Retry-After': '870' } }),
  ],
])('saves no secret when the check ends in "%s"', async (expectedMessage, createResponse) => {
  const { adapters } = await renderLockedApp('/admin', { 'GET /admin/session': createResponse });

  await submitSecret('guess');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await readSavedSecret(adapters)).toBeNull();
});

test('refuses a non-ASCII secret without a request', async () => {
  const { api } = await renderLockedApp('/admin');

  await submitSecret('ação🛹');

  expect(screen.getByRole('alert')).toHaveTextContent('That’s not the admin secret.');
  expect(findRequests(api, 'GET /admin/session')).toEqual([]);
});

test('stays locked when the secret storage fails', async () => {
  const { adapters } = await renderLockedApp('/admin');
  adapters.secretStorage.writeSecret = () => Promise.reject(new Error('Keychain unavailable'));

  await submitSecret(adminSecret);

  expect(screen.getByRole('alert')).toHaveTextContent(/secure storage/);
});

test.each([
  '/admin',
  '/admin/providers',
  '/admin/reports',
  '/admin/spots',
  '/admin/spots/new',
  '/admin/spots/monsanto',
  '/admin/suggestions',
  '/admin/suggestions/ledges',
])('a link to %s shows Unlock and requests no admin data while locked', async (url) => {
  const { api } = await renderLockedApp(url);

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(api.requests.filter((request) => request.url.includes('/admin'))).toEqual([]);
});

test("opens the link's screen after unlocking", async () => {
  await renderLockedApp('/admin/suggestions');

  await submitSecret(adminSecret);

  expect(screen.getByText('Ledges do Cais do Sodré')).toBeOnTheScreen();
});

test('sends the saved secret to admin routes only', async () => {
  const { api } = await renderUnlockedApp('/admin/suggestions');

  const authorizedPaths = api.requests
    .filter(({ headers }) => headers.get('Authorization') === `Bearer ${adminSecret}`)
    .map(({ url }) => new URL(url).pathname);
  expect(new Set(authorizedPaths)).toEqual(
    new Set(['/admin/flagged-reports', '/admin/providers', '/admin/spots', '/admin/suggestions']),
  );
});

test('Lock erases the secret and the cached admin data', async () => {
  const { adapters } = await renderUnlockedApp('/admin');
  expect(getCachedAdminData()).toHaveLength(3);

  await pressControl(/^Lock/);

  expect(await readSavedSecret(adapters)).toBeNull();
  expect(getCachedAdminData()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('a 401 on a query erases the secret and the cached admin data', async () => {
  const { adapters } = await renderUnlockedApp('/admin', { 'GET /admin/spots': refuseSecret });
  await advanceTime();

  expect(await readSavedSecret(adapters)).toBeNull();
  expect(getCachedAdminData()).toEqual([]);
  expect(screen.getByText(/^The saved secret no longer works/)).toBeOnTheScreen();
});

test('a 401 on a mutation erases the secret and the cached admin data', async () => {
  const { adapters } = await renderUnlockedApp('/admin/spots/monsanto', {
    'PUT /admin/spots/monsanto': refuseSecret,
  });

  await pressControl('Save changes');

  expect(await readSavedSecret(adapters)).toBeNull();
  expect(getCachedAdminData()).toEqual([]);
});

test('the Unlock screen can be left after a 401 closed a filled form', async () => {
  await renderUnlockedApp('/admin/spots/monsanto', { 'PUT /admin/spots/monsanto': refuseSecret });
  await fillField('Name', 'Monsanto bowl');
  await pressControl('Save changes');

  await pressControl('Back');

  expect(screen).toHavePathname('/');
});

test('clearing local data erases the secret and the cached admin data', async () => {
  const { adapters } = await renderUnlockedApp('/settings');
  await pressControl(/^Curator tools/);
  await pressControl('Back');

  await pressControl('Clear local data');
  await pressControl('Clear everything');

  expect(await readSavedSecret(adapters)).toBeNull();
  expect(getCachedAdminData()).toEqual([]);
  expect(screen.getByText('Locked')).toBeOnTheScreen();
});

test('neither the secret nor admin data enters the persisted cache', async () => {
  await renderLockedApp('/admin/suggestions');
  await submitSecret(adminSecret);

  await advanceTime(5_000);

  const entries = Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const storedText = JSON.stringify(entries);
  expect(entries['enxuto.queryCache']).toContain('Skatepark de Monsanto');
  expect(storedText).not.toContain(adminSecret);
  expect(storedText).not.toMatch(/admin|Cais do Sodré/i);
});
