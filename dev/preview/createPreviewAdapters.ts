import type { Adapters } from '@/core/adapters/Adapters';

import { createMemorySecretStorage } from '../stand-ins/createMemorySecretStorage';
import { createTimerScheduler } from '../stand-ins/createTimerScheduler';
import { disabledBackgroundTask } from '../stand-ins/disabledBackgroundTask';
import type { FakePushGateway } from '../stand-ins/FakePushGateway';
import { PreviewMapView } from '../stand-ins/map/PreviewMapView';

export function createPreviewAdapters(pushGateway: FakePushGateway): Adapters {
  return {
    map: { MapView: PreviewMapView },
    backgroundTask: disabledBackgroundTask,
    notificationScheduler: createTimerScheduler(pushGateway),
    pushGateway,
    secretStorage: createMemorySecretStorage(),
  };
}
