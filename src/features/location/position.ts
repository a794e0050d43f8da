import * as Location from 'expo-location';

import { useLocationStore } from '@/core/storage/stores/locationStore';
import type { Coordinate } from '@/shared/geography';

const POSITION_TIMEOUT_MS = 8_000;

type PositionResult =
  { status: 'located'; position: Coordinate } | { status: 'denied' } | { status: 'unavailable' };

/** Resolves to null when location services are off or no fix arrives before the timeout. */
function readPosition(): Promise<Coordinate | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

async function updateStoredPosition(): Promise<PositionResult> {
  const position = await readPosition();
  // The user can turn location off while the fix is pending.
  if (!position || useLocationStore.getState().preference !== 'on') {
    return { status: 'unavailable' };
  }
  useLocationStore.setState({ lastPosition: position });
  return { status: 'located', position };
}

/** Shows the system's permission prompt if it is needed, then turns location on and reads it. */
export async function enableLocation(): Promise<PositionResult> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) {
    disableLocation();
    return { status: 'denied' };
  }
  useLocationStore.setState({ preference: 'on' });
  return updateStoredPosition();
}

export function disableLocation(): void {
  useLocationStore.setState({ preference: 'off', lastPosition: null });
}

/** Updates the stored position while location is on. Never shows a prompt. */
export async function refreshPosition(): Promise<void> {
  if (useLocationStore.getState().preference !== 'on') {
    return;
  }
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (granted) {
    await updateStoredPosition();
  } else {
    // A one-time permission has lapsed, or the user revoked it in the system settings.
    useLocationStore.setState({ preference: 'unset', lastPosition: null });
  }
}
