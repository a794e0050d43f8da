import type { Adapters } from '@/core/adapters/Adapters';

import { createMemorySecretStorage } from '../stand-ins/createMemorySecretStorage';
import { PreviewMapView } from '../stand-ins/map/PreviewMapView';

export function createPreviewAdapters(): Adapters {
  return {
    map: { MapView: PreviewMapView },
    secretStorage: createMemorySecretStorage(),
  };
}
