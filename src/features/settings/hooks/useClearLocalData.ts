import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { persistOptions } from '@/core/api/queryPersistence';
import { resetPersistedStores } from '@/core/storage/persistedStores';

export function useClearLocalData(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await resetPersistedStores();
      // Not awaited: the promise also waits for the refetch of the screens that are mounted.
      void queryClient.resetQueries();
      await persistOptions.persister.removeClient();
    },
  });
}
