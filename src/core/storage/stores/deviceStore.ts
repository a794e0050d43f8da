import * as Crypto from 'expo-crypto';
import * as z from 'zod';

import { createPersistedStore } from '../createPersistedStore';

export const useDeviceStore = createPersistedStore({
  name: 'device',
  schema: z.object({ deviceHash: z.uuid().nullable().catch(null) }),
});

/** Returns the random id by which the server rate limits writes, and creates it on first use. */
export function getDeviceHash(): string {
  const deviceHash = useDeviceStore.getState().deviceHash ?? Crypto.randomUUID();
  useDeviceStore.setState({ deviceHash });
  return deviceHash;
}
