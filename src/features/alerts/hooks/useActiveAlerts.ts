import { type DryAlert, useAlertsStore } from '@/core/storage/stores/alertsStore';
import { useNow } from '@/core/time/useNow';

import { isDelivered } from '../alertScheduling';

export function useActiveAlerts(): DryAlert[] {
  const alerts = useAlertsStore((state) => state.alerts);
  const now = useNow();
  return alerts.filter((alert) => !isDelivered(alert, now));
}
