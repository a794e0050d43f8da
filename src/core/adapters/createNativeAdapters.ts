import type { Adapters } from './Adapters';
import { GoogleMapView } from './map/GoogleMapView';
import { nativeSecretStorage } from './secretStorage/nativeSecretStorage';

export function createNativeAdapters(): Adapters {
  return {
    map: { MapView: GoogleMapView },
    secretStorage: nativeSecretStorage,
  };
}
