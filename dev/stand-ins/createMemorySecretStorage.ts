import type { SecretStorage } from '@/core/adapters/secretStorage/SecretStorage';

export function createMemorySecretStorage(): SecretStorage {
  const secrets = new Map<string, string>();
  return {
    readSecret: async (key) => secrets.get(key) ?? null,
    writeSecret: async (key, value) => {
      secrets.set(key, value);
    },
    deleteSecret: async (key) => {
      secrets.delete(key);
    },
  };
}
