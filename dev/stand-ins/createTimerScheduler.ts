import type { NotificationScheduler } from '@/core/adapters/notifications/NotificationScheduler';

import type { FakePushGateway } from './FakePushGateway';

/** Delivers scheduled notifications through `pushGateway` for as long as the page is open. */
export function createTimerScheduler(pushGateway: FakePushGateway): NotificationScheduler {
  const timeoutsBySpotId = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    async scheduleNotification(message, deliverAt) {
      clearTimeout(timeoutsBySpotId.get(message.spotId));
      const timeout = setTimeout(() => pushGateway.emitMessage(message), deliverAt - Date.now());
      timeoutsBySpotId.set(message.spotId, timeout);
    },
    async cancelNotification(spotId) {
      clearTimeout(timeoutsBySpotId.get(spotId));
    },
  };
}
