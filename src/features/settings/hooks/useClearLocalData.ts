import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/core/adapters/useAdapters';
import { deletePersistedQueries } from '@/core/api/queryPersistence';
import { resetPersistedStores } from '@/core/storage/persistedStores';
import { lockAdmin } from '@/features/admin/session';
import { cancelAllAlerts } from '@/features/alerts/alertScheduling';
import { deleteOrphanedPhotos } from '@/features/photos/photoCleanup';

export function useClearLocalData(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await cancelAllAlerts(adapters.notificationScheduler);
      await lockAdmin(adapters.secretStorage);
      await resetPersistedStores();
      await adapters.widgetHost.reloadWidgets();
      // Not awaited: the promise also waits for the refetch of the screens that are mounted.
      void queryClient.resetQueries();
      await deletePersistedQueries();
      await deleteOrphanedPhotos(adapters.photoStorage);
    },
  });
}
