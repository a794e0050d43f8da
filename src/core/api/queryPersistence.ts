import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

const CACHE_KEY = 'enxuto.queryCache';

/** Increment when a persisted response changes shape; the old cache is then fetched again. */
const CACHE_FORMAT_VERSION = 1;

/** Spread into a query's options to store its data on the phone. No other query is stored. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: CACHE_KEY }),
    buster: String(CACHE_FORMAT_VERSION),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which would erase the cache offline.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: persistedQueryOptions } },
  };
}

export function deletePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}
