import { GoogleMapView } from '@/core/adapters/map/GoogleMapView';

import { createMemorySecretStorage } from '../dev/stand-ins/createMemorySecretStorage';

export function createTestAdapters() {
  return {
    map: { MapView: GoogleMapView },
    secretStorage: createMemorySecretStorage(),
  };
}
