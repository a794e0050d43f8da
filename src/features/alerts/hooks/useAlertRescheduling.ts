import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useAlertsStore } from '@/core/storage/stores/alertsStore';
import { estimatesQuery } from '@/features/estimates/queries';
import { spotsQuery } from '@/features/spots/queries';

import { rescheduleAlerts } from '../alertScheduling';

/** Reschedules alerts when estimates or the language change; runs the background task for them. */
export function useAlertRescheduling(): void {
  const { backgroundTask, notificationScheduler } = useAdapters();
  const localizer = useLocalizer();
  const { data: spots } = useQuery(spotsQuery);
  const { data: estimates } = useQuery(estimatesQuery);
  const hasAlerts = useAlertsStore((state) => state.alerts.length > 0);

  useEffect(() => {
    if (spots && estimates) {
      void rescheduleAlerts(notificationScheduler, spots);
    }
  }, [notificationScheduler, spots, estimates, localizer]);

  useEffect(() => {
    void backgroundTask.setTaskEnabled(hasAlerts);
  }, [backgroundTask, hasAlerts]);
}
