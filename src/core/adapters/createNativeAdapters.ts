import type { Adapters } from './Adapters';
import { nativeBackgroundTask } from './backgroundTask/nativeBackgroundTask';
import { GoogleMapView } from './map/GoogleMapView';
import { localNotificationScheduler, localPushGateway } from './notifications/localNotifications';
import { nativeSecretStorage } from './secretStorage/nativeSecretStorage';

export function createNativeAdapters(): Adapters {
  return {
    map: { MapView: GoogleMapView },
    backgroundTask: nativeBackgroundTask,
    notificationScheduler: localNotificationScheduler,
    pushGateway: localPushGateway,
    secretStorage: nativeSecretStorage,
  };
}
