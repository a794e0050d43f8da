import * as Crypto from 'expo-crypto';
import * as v from 'valibot';

import { createPersistedStore } from '../createPersistedStore';

export const useDeviceStore = createPersistedStore({
  name: 'device',
  schema: v.object({ deviceHash: v.fallback(v.nullable(v.pipe(v.string(), v.uuid())), null) }),
});

/** Returns the random id by which the server rate limits writes, and creates it on first use. */
export function getDeviceHash(): string {
  const deviceHash = useDeviceStore.getState().deviceHash ?? Crypto.randomUUID();
  useDeviceStore.setState({ deviceHash });
  return deviceHash;
}
