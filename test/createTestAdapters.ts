import { nativeBackgroundTask } from '@/core/adapters/backgroundTask/nativeBackgroundTask';
import { GoogleMapView } from '@/core/adapters/map/GoogleMapView';
import {
  localNotificationScheduler,
  localPushGateway,
} from '@/core/adapters/notifications/localNotifications';

import { createMemorySecretStorage } from '../dev/stand-ins/createMemorySecretStorage';

export function createTestAdapters() {
  return {
    map: { MapView: GoogleMapView },
    backgroundTask: nativeBackgroundTask,
    notificationScheduler: localNotificationScheduler,
    pushGateway: localPushGateway,
    secretStorage: createMemorySecretStorage(),
  };
}
