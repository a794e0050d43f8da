import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationScheduler } from './NotificationScheduler';
import type { PushGateway, PushMessage } from './PushGateway';

const CHANNEL_ID = 'dry-alerts';

// A notification's identifier is its spot's id, so each spot has at most one.
function parseNotification({ request }: Notifications.Notification): PushMessage {
  const { title, body } = request.content;
  return { spotId: request.identifier, title: title ?? '', body: body ?? '' };
}

/** A PushGateway on local notifications. It requests no push token and contacts no server. */
export const localPushGateway: PushGateway = {
  async register(channelName) {
    // Android 13 and later show the permission prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  onMessage(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener({ type: 'opened', message: parseNotification(response.notification) });
      }
    }

    // In the foreground, the listener shows its own banner.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        listener({ type: 'received', message: parseNotification(notification) }),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    // A tap that launched the app happened before this subscription.
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

export const localNotificationScheduler: NotificationScheduler = {
  async scheduleNotification({ spotId, title, body }, deliverAt) {
    await Notifications.cancelScheduledNotificationAsync(spotId);
    await Notifications.scheduleNotificationAsync({
      identifier: spotId,
      content: { title, body, sound: true },
      // iOS rejects a date trigger in the past, and Android drops it.
      trigger:
        deliverAt > Date.now()
          ? {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: deliverAt,
              channelId: CHANNEL_ID,
            }
          : { channelId: CHANNEL_ID },
    });
  },
  cancelNotification: (spotId) => Notifications.cancelScheduledNotificationAsync(spotId),
};
