import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { advanceTime, renderApp } from '@test/renderApp';

test('the heart on the spot page adds the spot with its live state', async () => {
  await renderApp('/spot/monsanto');

  fireEvent.press(screen.getByRole('button', { name: 'Add to favourites' }));
  act(() => router.dismissTo('/favourites'));
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Skatepark de Monsanto, Dry/ })).toBeOnTheScreen();
});

test('the heart removes a favourite', async () => {
  useFavouritesStore.setState({ spotIds: ['monsanto', 'expo'] });
  await renderApp('/spot/monsanto');

  fireEvent.press(screen.getByRole('button', { name: 'Remove from favourites' }));

  expect(useFavouritesStore.getState().spotIds).toEqual(['expo']);
});

test('the empty state leads to the spot list', async () => {
  await renderApp('/favourites');

  fireEvent.press(screen.getByRole('button', { name: 'Browse spots' }));
  await advanceTime();

  expect(screen).toHavePathname('/spots');
});

test('a favourite whose spot was removed is left out', async () => {
  useFavouritesStore.setState({ spotIds: ['removed'] });

  await renderApp('/favourites');

  expect(screen.getByText('Your spots, at a glance')).toBeOnTheScreen();
});
