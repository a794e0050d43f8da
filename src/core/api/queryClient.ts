import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './ApiError';

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request that fails offline shows an error state; a paused one would look like loading.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      staleTime: 60_000,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    mutations: { networkMode: 'always' },
  },
});
