import { createSpot, MINUTE_MS, NOW } from './factories';
import { createEmptyResponse } from './fakeApi';
import { advanceTime, renderApp } from './renderApp';
import { adminSecret } from '../dev/admin-secret.json';
import { createMemorySecretStorage } from '../dev/stand-ins/createMemorySecretStorage';

export { adminSecret };

export const SECRET_STORAGE_KEY = 'enxuto.adminSecret';

export function createSuggestion(overrides = {}) {
  return {
    id: 'ledges',
    name: 'Ledges do Cais do Sodré',
    lat: 38.7055,
    lon: -9.1455,
    surface: 'tile',
    covered: 'partial',
    note: 'Three waxed ledges.',
    status: 'pending',
    createdAt: new Date(NOW - 5 * MINUTE_MS).toISOString(),
    ...overrides,
  };
}

export function createProviderStatus(overrides = {}) {
  return {
    provider: 'radar',
    lastSuccessAt: new Date(NOW - 5 * MINUTE_MS).toISOString(),
    lastErrorAt: null,
    lastErrorMessage: null,
    ...overrides,
  };
}

export const adminRoutes = {
  'GET /admin/session': createEmptyResponse,
  'GET /admin/spots': [createSpot()],
  'GET /admin/suggestions': [createSuggestion()],
  'GET /admin/flagged-reports': [],
  'GET /admin/providers': [createProviderStatus()],
};

/** Renders the app on a phone that has the admin secret saved. */
export async function renderUnlockedApp(url, routes = {}) {
  const secretStorage = createMemorySecretStorage();
  await secretStorage.writeSecret(SECRET_STORAGE_KEY, adminSecret);
  const app = await renderApp(url, {
    routes: { ...adminRoutes, ...routes },
    adapters: { secretStorage },
  });
  // The admin queries start only after the secret is read.
  await advanceTime();
  return app;
}
