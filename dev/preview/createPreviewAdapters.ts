import type { Adapters } from '@/core/adapters/Adapters';

import { createMemorySecretStorage } from '../stand-ins/createMemorySecretStorage';

export function createPreviewAdapters(): Adapters {
  return {
    secretStorage: createMemorySecretStorage(),
  };
}
