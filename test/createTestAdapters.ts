import { nativeBackgroundTask } from '@/core/adapters/backgroundTask/nativeBackgroundTask';
import { nativeMap } from '@/core/adapters/map/nativeMap';
import {
  localNotificationScheduler,
  localPushGateway,
} from '@/core/adapters/notifications/localNotifications';
import { nativePhotoStorage } from '@/core/adapters/photoStorage/nativePhotoStorage';

import { fakeImageCodec } from './photos';
import { createMemorySecretStorage } from '../dev/stand-ins/createMemorySecretStorage';
import { createMemoryWidgetHost } from '../dev/stand-ins/createMemoryWidgetHost';

export function createTestAdapters() {
  return {
    faceDetector: { detectFaces: jest.fn(async () => []) },
    imageCodec: { ...fakeImageCodec },
    map: nativeMap,
    backgroundTask: nativeBackgroundTask,
    notificationScheduler: localNotificationScheduler,
    pushGateway: localPushGateway,
    photoStorage: { ...nativePhotoStorage },
    secretStorage: createMemorySecretStorage(),
    widgetHost: createMemoryWidgetHost(),
  };
}
