import { useAdapters } from '@/core/adapters/useAdapters';

import { useActiveAlerts } from './useActiveAlerts';
import { cancelAlert } from '../alertScheduling';

/** Returns a function that cancels the alert of `spotId`, if there is one. */
export function useAlertCancellation(spotId: string): () => void {
  const { notificationScheduler } = useAdapters();
  const alert = useActiveAlerts().find((candidate) => candidate.spotId === spotId);
  return () => {
    if (alert) {
      void cancelAlert(notificationScheduler, alert);
    }
  };
}
