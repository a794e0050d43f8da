import { Platform } from 'react-native';

import type { Coordinate } from '@/shared/geography';

/** A URL that opens the system's maps app. It holds the destination and nothing about the user. */
export function getDirectionsUrl({ lat, lon }: Coordinate): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`;
}
