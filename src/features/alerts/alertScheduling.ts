import type { NotificationScheduler } from '@/core/adapters/notifications/NotificationScheduler';
import type { PushMessage } from '@/core/adapters/notifications/PushGateway';
import { queryClient } from '@/core/api/queryClient';
import type { Spot } from '@/core/api/types';
import { getCurrentLocalizer } from '@/core/i18n/localizer';
import { hydratePersistedStores } from '@/core/storage/persistedStores';
import { type DryAlert, useAlertsStore } from '@/core/storage/stores/alertsStore';
import { getStartOfMinute } from '@/core/time/useNow';
import { estimatesQuery } from '@/features/estimates/queries';
import { spotsQuery } from '@/features/spots/queries';

import { type AlertWindow, findAlertWindow } from './alertWindow';

let lastOperation: Promise<unknown> = Promise.resolve();

/** Serialises changes, so that a reschedule cannot restore an alert that was just cancelled. */
function runExclusively(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

export function isDelivered({ notifyAt }: DryAlert, now: number): boolean {
  return notifyAt !== null && notifyAt <= now;
}

function getOtherAlerts(spotId: string): DryAlert[] {
  return useAlertsStore.getState().alerts.filter((alert) => alert.spotId !== spotId);
}

function createMessage(spot: Spot, { notifyAt, dryUntil }: AlertWindow): PushMessage {
  const { t, formatDayTime } = getCurrentLocalizer();
  return {
    spotId: spot.id,
    title: t('alerts.messageTitle', { name: spot.name }),
    body:
      dryUntil === null
        ? t('alerts.messageStaysDry')
        : t('alerts.messageDryUntil', { time: formatDayTime(dryUntil, notifyAt) }),
  };
}

async function scheduleAlert(scheduler: NotificationScheduler, spot: Spot): Promise<void> {
  const estimates = queryClient.getQueryData(estimatesQuery.queryKey);
  const estimate = estimates?.find((candidate) => candidate.spotId === spot.id);
  const estimateComputedAt = estimate ? Date.parse(estimate.computedAt) : 0;
  const previousAlert = useAlertsStore.getState().alerts.find(({ spotId }) => spotId === spot.id);
  // A background launch does not persist its estimates, so the next launch restores older ones.
  if (estimate && previousAlert && estimateComputedAt < previousAlert.estimateComputedAt) {
    return;
  }
  // At the precision of `useNow`, an alert that fires at once also leaves the screens at once.
  const alertWindow = estimate ? findAlertWindow(estimate, getStartOfMinute()) : null;
  if (alertWindow) {
    await scheduler.scheduleNotification(createMessage(spot, alertWindow), alertWindow.notifyAt);
  } else {
    await scheduler.cancelNotification(spot.id);
  }
  const alert = { spotId: spot.id, notifyAt: alertWindow?.notifyAt ?? null, estimateComputedAt };
  await useAlertsStore.setState({ alerts: [...getOtherAlerts(spot.id), alert] });
}

async function removeAlert(scheduler: NotificationScheduler, alert: DryAlert): Promise<void> {
  // Android's inexact alarms fire late, so a notification that is due is left to arrive.
  if (!isDelivered(alert, Date.now())) {
    await scheduler.cancelNotification(alert.spotId);
  }
  await useAlertsStore.setState({ alerts: getOtherAlerts(alert.spotId) });
}

export function createAlert(scheduler: NotificationScheduler, spot: Spot): Promise<void> {
  return runExclusively(() => scheduleAlert(scheduler, spot));
}

export function cancelAlert(scheduler: NotificationScheduler, alert: DryAlert): Promise<void> {
  return runExclusively(() => removeAlert(scheduler, alert));
}

export async function cancelAllAlerts(scheduler: NotificationScheduler): Promise<void> {
  await Promise.all(useAlertsStore.getState().alerts.map((alert) => cancelAlert(scheduler, alert)));
}

/** Matches each notification to the cached estimates, and drops delivered or orphaned alerts. */
export function rescheduleAlerts(scheduler: NotificationScheduler, spots: Spot[]): Promise<void> {
  return runExclusively(async () => {
    for (const alert of useAlertsStore.getState().alerts) {
      const spot = spots.find((candidate) => candidate.id === alert.spotId);
      if (spot && !isDelivered(alert, Date.now())) {
        await scheduleAlert(scheduler, spot);
      } else {
        await removeAlert(scheduler, alert);
      }
    }
  });
}

/** Fetches the estimates and reschedules the alerts, while the app is in the background. */
export async function refreshAlerts(scheduler: NotificationScheduler): Promise<void> {
  await hydratePersistedStores();
  if (useAlertsStore.getState().alerts.length === 0) {
    return;
  }
  // TanStack Query suspends a retry until the app is in the foreground.
  const [spots] = await Promise.all([
    queryClient.fetchQuery({ ...spotsQuery, retry: false }),
    queryClient.fetchQuery({ ...estimatesQuery, retry: false }),
  ]);
  await rescheduleAlerts(scheduler, spots);
}
