import { Platform } from 'react-native';

import type { Adapters } from './Adapters';
import { nativeBackgroundTask } from './backgroundTask/nativeBackgroundTask';
import { nativeFaceDetector } from './faceDetector/nativeFaceDetector';
import { nativeImageCodec } from './imageCodec/nativeImageCodec';
import { nativeMap } from './map/nativeMap';
import { localNotificationScheduler, localPushGateway } from './notifications/localNotifications';
import { nativePhotoStorage } from './photoStorage/nativePhotoStorage';
import { nativeSecretStorage } from './secretStorage/nativeSecretStorage';
import { createAndroidWidgetHost } from './widgetHost/createAndroidWidgetHost';
import { createIosWidgetHost } from './widgetHost/createIosWidgetHost';

export function createNativeAdapters(): Adapters {
  return {
    faceDetector: nativeFaceDetector,
    imageCodec: nativeImageCodec,
    map: nativeMap,
    backgroundTask: nativeBackgroundTask,
    notificationScheduler: localNotificationScheduler,
    pushGateway: localPushGateway,
    photoStorage: nativePhotoStorage,
    secretStorage: nativeSecretStorage,
    widgetHost: Platform.OS === 'ios' ? createIosWidgetHost() : createAndroidWidgetHost(),
  };
}
