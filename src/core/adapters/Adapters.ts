import type { MapAdapter } from './map/MapAdapter';
import type { SecretStorage } from './secretStorage/SecretStorage';

/** Everything that cannot run outside a phone. The entry point chooses the implementations. */
export type Adapters = {
  map: MapAdapter;
  secretStorage: SecretStorage;
};
