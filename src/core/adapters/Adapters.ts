import type { BackgroundTask } from './backgroundTask/BackgroundTask';
import type { MapAdapter } from './map/MapAdapter';
import type { NotificationScheduler } from './notifications/NotificationScheduler';
import type { PushGateway } from './notifications/PushGateway';
import type { SecretStorage } from './secretStorage/SecretStorage';

/** Everything that cannot run outside a phone. The entry point chooses the implementations. */
export type Adapters = {
  map: MapAdapter;
  backgroundTask: BackgroundTask;
  notificationScheduler: NotificationScheduler;
  pushGateway: PushGateway;
  secretStorage: SecretStorage;
};
