import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { setSystemLocale } from '@test/device';
import { advanceTime, renderApp } from '@test/renderApp';

test('the language follows the system by default', async () => {
  setSystemLocale({ languageTags: ['pt-BR'] });

  await renderApp('/settings');

  expect(screen.getByRole('heading', { name: 'Definições' })).toBeOnTheScreen();
});

test('picking a language applies it at once', async () => {
  await renderApp('/settings/language');

  fireEvent.press(screen.getByRole('radio', { name: 'Português' }));

  expect(screen.getByRole('heading', { name: 'Idioma' })).toBeOnTheScreen();
});

test('picking a unit system stores it', async () => {
  await renderApp('/settings');

  fireEvent.press(screen.getByRole('radio', { name: /Imperial/ }));

  expect(useSettingsStore.getState().unitSystem).toBe('imperial');
});

test('the credits name the weather providers', async () => {
  await renderApp('/settings/credits');

  expect(screen.getAllByRole('link', { name: /^(IPMA|Open-Meteo)/ })).toHaveLength(2);
});

test("the privacy page discloses Google's two SDKs", async () => {
  await renderApp('/settings');

  fireEvent.press(screen.getByRole('button', { name: 'Privacy' }));

  expect(screen.getAllByText(/^Google (Maps|ML Kit)$/)).toHaveLength(2);
});

describe('clearing local data', () => {
  async function answerConfirmation(buttonName) {
    useFavouritesStore.setState({ spotIds: ['monsanto'] });
    await renderApp('/settings');
    fireEvent.press(screen.getByRole('button', { name: 'Clear local data' }));
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    await advanceTime();
  }

  test('erases the stored data when confirmed', async () => {
    await answerConfirmation('Clear everything');

    expect(await AsyncStorage.getItem('enxuto.favourites')).not.toContain('monsanto');
  });

  test('keeps the stored data when cancelled', async () => {
    await answerConfirmation('Cancel');

    expect(await AsyncStorage.getItem('enxuto.favourites')).toContain('monsanto');
  });
});
