import type { PushMessage } from './PushGateway';

export type NotificationScheduler = {
  /** Replaces the spot's pending notification. A `deliverAt` that has passed delivers at once. */
  scheduleNotification: (message: PushMessage, deliverAt: number) => Promise<void>;
  cancelNotification: (spotId: string) => Promise<void>;
};
