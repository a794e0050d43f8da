import type { Adapters } from './Adapters';
import { nativeSecretStorage } from './secretStorage/nativeSecretStorage';

export function createNativeAdapters(): Adapters {
  return {
    secretStorage: nativeSecretStorage,
  };
}
