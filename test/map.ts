// Drives the real map adapter through the events that the native map emits.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeAirMapsModule from 'react-native-maps/src/specs/NativeAirMapsModule';

export function createMapEvent({ lat, lon }) {
  return { nativeEvent: { coordinate: { latitude: lat, longitude: lon } } };
}

/** A map renders its pins only after this event. */
export function emitMapReady() {
  for (const map of screen.getAllByTestId('map')) {
    fireEvent(map, 'mapReady', { nativeEvent: {} });
  }
}

export async function emitCameraChange({ lat, lon, zoom }) {
  NativeAirMapsModule.getCamera.mockResolvedValue({
    center: { latitude: lat, longitude: lon },
    zoom,
  });
  await act(async () =>
    screen.getByTestId('map').props.onRegionChangeComplete({ nativeEvent: {} }),
  );
}

/** `pinId` is a spot's id, or "location" for the location pin. */
export function getPin(pinId) {
  return screen.getByTestId(`pin-${pinId}`);
}

export function pressPin(pinId) {
  fireEvent.press(getPin(pinId), { stopPropagation: () => {} });
}

/** The name of the image that the native marker receives, such as "dry-small-ring". */
export function getPinImageName(pinId) {
  const { icon, image } = getPin(pinId).props;
  return Platform.OS === 'ios' ? icon : image.uri;
}

/** Moves the time slider by one hour, as a screen reader does. */
export function adjustTimeSlider(actionName) {
  fireEvent(screen.getByLabelText('Forecast time'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
