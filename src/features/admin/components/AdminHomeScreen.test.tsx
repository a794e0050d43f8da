import { screen } from 'expo-router/testing-library';

import { createProviderStatus, createSuggestion, renderUnlockedApp } from '@test/admin';
import { MINUTE_MS } from '@test/factories';
import { failWithNetworkError } from '@test/fakeApi';
import { advanceTime } from '@test/renderApp';
import { pressControl } from '@test/userActions';

const outageRoutes = {
  'GET /admin/providers': [
    createProviderStatus({ provider: 'stations' }),
    createProviderStatus({
      provider: 'radar',
      lastSuccessAt: '2027-07-10T07:00:00Z',
      lastErrorAt: '2027-07-10T10:08:00Z',
      lastErrorMessage: 'imgs-radar.json timed out',
    }),
  ],
};

test('counts the pending suggestions', async () => {
  await renderUnlockedApp('/admin', {
    'GET /admin/suggestions': [createSuggestion(), createSuggestion({ id: 'ramp' })],
  });

  expect(screen.getByRole('button', { name: /^Suggestions/ })).toHaveTextContent('Suggestions2');
});

test('says so when all providers work', async () => {
  await renderUnlockedApp('/admin');

  expect(screen.getByText('All working')).toBeOnTheScreen();
});

test('names only the providers with an outage', async () => {
  await renderUnlockedApp('/admin', outageRoutes);

  expect(screen.getByRole('button', { name: /attention/ })).toHaveTextContent(
    '1 needs attentionRadarFailing',
  );
});

test("opens a provider's last success and last error, in Lisbon time", async () => {
  await renderUnlockedApp('/admin', outageRoutes);

  await pressControl(/attention/);

  expect(screen.getByText('3 h ago · 08:00')).toBeOnTheScreen();
  expect(screen.getByText('2 min ago · 11:08')).toBeOnTheScreen();
  expect(screen.getByText('imgs-radar.json timed out')).toBeOnTheScreen();
});

test('withdraws "All working" when the server stops answering', async () => {
  const { api } = await renderUnlockedApp('/admin');
  api.routes['GET /admin/providers'] = failWithNetworkError;

  await advanceTime(1.5 * MINUTE_MS);

  expect(screen.queryByText('All working')).not.toBeOnTheScreen();
  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
});
