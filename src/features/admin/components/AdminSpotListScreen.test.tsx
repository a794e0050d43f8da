import { screen } from 'expo-router/testing-library';

import { renderUnlockedApp } from '@test/admin';
import { createSpot } from '@test/factories';
import { fillField, pressControl } from '@test/userActions';

test('the search keeps only matching spots', async () => {
  await renderUnlockedApp('/admin/spots', {
    'GET /admin/spots': [createSpot(), createSpot({ id: 'geracoes', name: 'Parque das Gerações' })],
  });

  await fillField('Search spots', 'geracoes');

  expect(screen.getByText('Parque das Gerações')).toBeOnTheScreen();
  expect(screen.queryByText('Skatepark de Monsanto')).not.toBeOnTheScreen();
});

test('an empty list leads to the form for the first spot', async () => {
  await renderUnlockedApp('/admin/spots', { 'GET /admin/spots': [] });
  expect(screen.getByText('No spots yet')).toBeOnTheScreen();

  await pressControl('Add a spot');

  expect(screen).toHavePathname('/admin/spots/new');
});
