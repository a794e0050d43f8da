import { setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { NOW } from '@test/factories';
import { notificationCenter } from '@test/fakeNotifications';

import { localNotificationScheduler, localPushGateway } from './localNotifications';

test('creates the notification channel on Android only', async () => {
  await localPushGateway.register('Dry alerts');

  expect(setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('uses an immediate trigger for a time that has passed', async () => {
  const message = { spotId: 'monsanto', title: 'Dry', body: 'Go.' };

  await localNotificationScheduler.scheduleNotification(message, NOW);

  expect(notificationCenter.pendingRequests.monsanto.trigger).toEqual({ channelId: 'dry-alerts' });
});
