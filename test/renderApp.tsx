import { act, renderRouter } from 'expo-router/testing-library';

import { AdaptersContext } from '@/core/adapters/useAdapters';

import { createTestAdapters } from './createTestAdapters';
import { installFakeApi } from './fakeApi';

/** Advances the fake clock, and lets the timers, promises and renders that it triggers finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at `url` against a fake API, and waits for its first requests. */
export async function renderApp(url, { routes = {}, adapters: adapterOverrides = {} } = {}) {
  const api = installFakeApi(routes);
  const adapters = { ...createTestAdapters(), ...adapterOverrides };
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  // React commits the hydrated app after the first step, and the responses after the second.
  await advanceTime();
  await advanceTime();
  return { api, adapters };
}
