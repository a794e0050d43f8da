import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { createRef } from 'react';
import MapView from 'react-native-maps';

import { emitCameraChange, emitMapReady } from '@test/map';

import { FocusedGoogleMapView } from './FocusedGoogleMapView';

const camera = { center: { lat: 38.7, lon: -9.1 }, zoom: 12 };

function renderMapScreen() {
  const ref = createRef();
  renderRouter({
    _layout: () => <Stack />,
    index: () => <FocusedGoogleMapView ref={ref} label="Map" initialCamera={camera} />,
    spot: () => null,
  });
  emitMapReady();
  return ref;
}

function getInitialCamera() {
  return screen.UNSAFE_getByType(MapView).props.initialCamera;
}

test('unmounts the native map under another screen', () => {
  renderMapScreen();

  act(() => router.push('/spot'));

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test('returns to the camera at which the user left the map', async () => {
  renderMapScreen();
  await emitCameraChange({ lat: 38.6, lon: -9.2, zoom: 14 });

  act(() => router.push('/spot'));
  act(() => router.back());

  expect(getInitialCamera()).toMatchObject({
    center: { latitude: 38.6, longitude: -9.2 },
    zoom: 14,
  });
});

test('applies a camera move that was made under another screen', () => {
  const ref = renderMapScreen();
  act(() => router.push('/spot'));

  act(() => ref.current.moveCamera({ ...camera, zoom: 15 }, { isAnimated: false }));
  act(() => router.back());

  expect(getInitialCamera().zoom).toBe(15);
});
