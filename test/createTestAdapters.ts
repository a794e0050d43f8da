import { createMemorySecretStorage } from '../dev/stand-ins/createMemorySecretStorage';

export function createTestAdapters() {
  return {
    secretStorage: createMemorySecretStorage(),
  };
}
