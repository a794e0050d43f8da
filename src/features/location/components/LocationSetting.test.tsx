import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { fireEvent, screen } from 'expo-router/testing-library';

import { useLocationStore } from '@/core/storage/stores/locationStore';
import { setDevicePosition, setLocationPermission } from '@test/device';
import { createPendingPromise } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';

const POSITION = { lat: 38.7123, lon: -9.1456 };

async function setSwitch(value) {
  fireEvent(screen.getByLabelText('Use my location'), 'valueChange', value);
  await advanceTime();
}

test('a fresh install does not ask for location', async () => {
  await renderApp('/spots');

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('turning location on stores the position', async () => {
  setDevicePosition(POSITION);
  await renderApp('/settings');

  await setSwitch(true);

  expect(useLocationStore.getState()).toEqual({ preference: 'on', lastPosition: POSITION });
});

test('turning location off erases the stored position', async () => {
  setDevicePosition(POSITION);
  useLocationStore.setState({ preference: 'on', lastPosition: POSITION });
  await renderApp('/settings');

  await setSwitch(false);

  expect(await AsyncStorage.getItem('enxuto.location')).not.toContain('38.7123');
});

test('a revoked permission erases the stored position at launch', async () => {
  useLocationStore.setState({ preference: 'on', lastPosition: POSITION });

  await renderApp('/settings');

  expect(useLocationStore.getState().lastPosition).toBeNull();
});

test('a denied permission leads to the phone settings', async () => {
  await renderApp('/settings');

  await setSwitch(true);

  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('a position that never arrives times out with a message', async () => {
  setLocationPermission(true);
  Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
  await renderApp('/settings');

  await setSwitch(true);
  await advanceTime(8_000);

  expect(screen.getByText(/^Couldn’t find you/)).toBeOnTheScreen();
});
