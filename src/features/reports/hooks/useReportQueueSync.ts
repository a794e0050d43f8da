import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/core/adapters/useAdapters';
import { subscribeToForeground } from '@/core/network/connectivity';
import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { deleteOrphanedPhotos } from '@/features/photos/photoCleanup';

import { useQueueFlush } from './useQueueFlush';
import { requeueUnreachableReports } from '../reportQueue';

/** Flushes the queue on launch, reconnect and foreground, and deletes orphaned photos on launch. */
export function useReportQueueSync(): void {
  const { photoStorage } = useAdapters();
  const flushQueue = useQueueFlush();

  useEffect(() => {
    // If the stored queue could not be read, its photos would look like orphans.
    if (useReportQueueStore.persist.hasHydrated()) {
      void deleteOrphanedPhotos(photoStorage);
    }
  }, [photoStorage]);

  useEffect(() => {
    function resumeQueue() {
      void requeueUnreachableReports().finally(flushQueue);
    }

    resumeQueue();
    const unsubscribeFromForeground = subscribeToForeground(resumeQueue);
    const unsubscribeFromConnectivity = onlineManager.subscribe(resumeQueue);
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromConnectivity();
    };
  }, [flushQueue]);
}
