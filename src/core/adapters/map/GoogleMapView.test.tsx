import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Overlay } from 'react-native-maps';

import {
  createMapEvent,
  emitCameraChange,
  emitMapReady,
  getPin,
  getPinImageName,
  pressPin,
} from '@test/map';

import { GoogleMapView } from './GoogleMapView';

const camera = { center: { lat: 38.7, lon: -9.1 }, zoom: 12 };
const pin = { id: 'expo', lat: 38.7, lon: -9.1, image: { uri: 'dry.png' }, label: 'Expo, Dry' };

function createMap(props) {
  return <GoogleMapView label="Map" initialCamera={camera} {...props} />;
}

function renderMap(props = {}) {
  render(createMap(props));
}

function renderReadyMap(props = {}) {
  renderMap(props);
  emitMapReady();
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

test("uses Google's provider without the user's location", () => {
  renderMap();

  expect(getMapProps()).toMatchObject({ provider: 'google', showsUserLocation: false });
});

test('shows pins although no tile has loaded', () => {
  renderReadyMap({ pins: [pin] });

  expect(getPin('expo')).toHaveProp('title', 'Expo, Dry');
  expect(getMapProps().loadingEnabled).toBe(false);
});

test('passes the pin image in the prop that the platform draws', () => {
  renderReadyMap({ pins: [pin] });

  const { icon, image } = screen.UNSAFE_getByType(Marker).props;
  expect({ icon, image }).toEqual(
    Platform.select({ ios: { icon: { uri: 'dry.png' } }, android: { image: { uri: 'dry.png' } } }),
  );
});

test('reports the id of a pressed pin', () => {
  const onPinPress = jest.fn();
  renderReadyMap({ pins: [pin], onPinPress });

  pressPin('expo');

  expect(onPinPress).toHaveBeenCalledWith('expo');
});

test('appends a marker when a pin is inserted at the start', () => {
  renderReadyMap({ pins: [pin] });
  const { instance } = screen.UNSAFE_getByType(Marker);

  screen.rerender(createMap({ pins: [{ ...pin, id: 'alges' }, pin] }));

  expect(screen.UNSAFE_getAllByType(Marker).map((marker) => marker.instance === instance)).toEqual([
    true,
    false,
  ]);
});

test('hides the marker of a removed pin instead of unmounting it', () => {
  renderReadyMap({ pins: [pin] });

  screen.rerender(createMap({ pins: [] }));

  expect(screen.queryByTestId('pin-expo')).toBeNull();
  expect(getPinImageName('hidden')).toMatch(/^data:image\/png/);
});

test('applies the padding only after the map is ready', () => {
  renderMap({ padding: { top: 90, bottom: 200 } });
  expect(getMapProps().mapPadding).toBeUndefined();

  emitMapReady();

  expect(getMapProps().mapPadding).toEqual({ top: 90, bottom: 200, left: 0, right: 0 });
});

test('defers a camera move until the map is ready', () => {
  const ref = createRef();
  const setCamera = jest.spyOn(MapView.prototype, 'setCamera');
  renderMap({ ref });
  act(() => ref.current.moveCamera({ ...camera, zoom: 15 }, { isAnimated: false }));
  expect(setCamera).not.toHaveBeenCalled();

  emitMapReady();

  expect(setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 15 }));
});

test('reports the camera when it stops moving', async () => {
  const onCameraChange = jest.fn();
  renderReadyMap({ onCameraChange });

  await emitCameraChange({ lat: 38.6, lon: -9.2, zoom: 14 });

  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 38.6, lon: -9.2 }, zoom: 14 });
});

test.each([
  ['pin-location', 'dragEnd'],
  ['map', 'press'],
])('moves the location pin when %s emits %s', (testId, eventName) => {
  const onMove = jest.fn();
  renderReadyMap({ locationPin: { coordinate: camera.center, label: 'New spot', onMove } });

  fireEvent(screen.getByTestId(testId), eventName, createMapEvent({ lat: 38.6, lon: -9.2 }));

  expect(onMove).toHaveBeenCalledWith({ lat: 38.6, lon: -9.2 });
});

test('orders the overlay bounds north-east, then south-west', () => {
  const bounds = { south: 38, west: -10, north: 39, east: -8 };

  renderReadyMap({ overlay: { uri: 'https://api.test/frame.png', bounds } });

  expect(screen.UNSAFE_getByType(Overlay).props.bounds).toEqual([
    [39, -8],
    [38, -10],
  ]);
});

test('keeps a hidden overlay mounted with an inline image', () => {
  renderReadyMap({ overlay: null });

  expect(screen.UNSAFE_getByType(Overlay).props.image.uri).toMatch(/^data:image\/png/);
});
