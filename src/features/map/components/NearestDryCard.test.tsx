import * as Location from 'expo-location';
import { act, screen } from 'expo-router/testing-library';
import MapView from 'react-native-maps';

import { useLocationStore } from '@/core/storage/stores/locationStore';
import { disableLocation } from '@/features/location/position';
import { setDevicePosition, setLocationPermission } from '@test/device';
import { createEstimate, createSpot } from '@test/factories';
import { createPendingPromise } from '@test/fakeApi';
import { adjustTimeSlider, emitMapReady, getPinImageName } from '@test/map';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

const spots = [
  createSpot({ id: 'belem', name: 'Belém', nameShort: 'Belém', lat: 38.7, lon: -9.2 }),
  createSpot({ id: 'almada', name: 'Almada', area: 'southBank', lat: 38.66, lon: -9.2 }),
];

async function renderMap({ belemStates = ['damp', 'dry'], almadaStates = ['dry'] } = {}) {
  const estimates = [
    createEstimate({ spotId: 'belem', states: belemStates }),
    createEstimate({ spotId: 'almada', states: almadaStates }),
  ];
  await renderApp('/', { routes: { 'GET /spots': spots, 'GET /estimates': estimates } });
  emitMapReady();
}

async function searchFromPosition(states) {
  setDevicePosition({ lat: 38.71, lon: -9.2 });
  await renderMap(states);
  await pressControl('Nearest dry');
  await pressControl('Use my location');
}

describe('start point', () => {
  test('gives the reason before it asks for location', async () => {
    await renderMap();

    await pressControl('Nearest dry');

    expect(screen.getByText(/It never leaves your phone/)).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('needs one tap when location is on', async () => {
    setDevicePosition({ lat: 38.71, lon: -9.2 });
    useLocationStore.setState({ preference: 'on' });
    await renderMap();

    await pressControl('Nearest dry');

    expect(screen.getByText('Almada')).toBeOnTheScreen();
  });

  test('opens the picker without a permission request when location is off', async () => {
    useLocationStore.setState({ preference: 'off' });
    await renderMap();

    await pressControl('Nearest dry');

    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('opens the picker when location is denied', async () => {
    await renderMap();
    await pressControl('Nearest dry');

    await pressControl('Use my location');

    expect(screen.getByRole('heading', { name: 'Pick a start spot' })).toBeOnTheScreen();
    expect(screen.getByText(/^Location is blocked/)).toBeOnTheScreen();
  });

  test('opens the picker when the position times out', async () => {
    setLocationPermission(true);
    Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
    await renderMap();
    await pressControl('Nearest dry');
    await pressControl('Use my location');

    await advanceTime(8_000);

    expect(screen.getByText(/^Couldn’t find you/)).toBeOnTheScreen();
  });

  test('can be a picked spot', async () => {
    await renderMap();
    await pressControl('Nearest dry');
    await pressControl('Pick a start spot');

    await pressControl(/Belém/);

    expect(screen.getByText('Dry · South bank · 4.4 km from Belém')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('names the area and the distance', async () => {
    await searchFromPosition();

    expect(screen.getByText('Dry · South bank · 5.6 km')).toBeOnTheScreen();
  });

  test('moves the camera to the spot and never to the user', async () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');

    await searchFromPosition();

    expect(animateCamera.mock.calls.map(([camera]) => camera.center)).toEqual([
      { latitude: 38.66, longitude: -9.2 },
    ]);
  });

  test('has an enlarged pin', async () => {
    await searchFromPosition();

    expect(getPinImageName('almada')).toBe('dry-selected');
  });

  test('opens the spot', async () => {
    await searchFromPosition();

    await pressControl(/Almada/);

    expect(screen).toHavePathname('/spot/almada');
  });

  test("follows the slider's hour", async () => {
    await searchFromPosition();

    adjustTimeSlider('increment');

    expect(screen.getByText('Dry · City · 1.1 km')).toBeOnTheScreen();
  });

  test('is the spot that dries first when none is dry', async () => {
    await searchFromPosition({ belemStates: ['soaked'], almadaStates: ['damp', 'damp', 'dry'] });

    expect(screen.getByText('NONE DRY. FIRST TO DRY')).toBeOnTheScreen();
    expect(screen.getByText('Damp · Dry by 13:00 · South bank · 5.6 km')).toBeOnTheScreen();
  });

  test('says so when no spot dries', async () => {
    await searchFromPosition({ belemStates: ['soaked'], almadaStates: ['soaked'] });

    expect(screen.getByText('None dries before the forecast ends.')).toBeOnTheScreen();
  });

  test('can be closed', async () => {
    await searchFromPosition();

    await pressControl('Close');

    expect(screen.queryByText('Almada')).toBeNull();
  });

  test('is removed when location is turned off', async () => {
    await searchFromPosition();

    act(() => disableLocation());

    expect(screen.queryByText('Almada')).toBeNull();
  });
});
