import type { BackgroundTask } from './backgroundTask/BackgroundTask';
import type { FaceDetector } from './faceDetector/FaceDetector';
import type { ImageCodec } from './imageCodec/ImageCodec';
import type { MapAdapter } from './map/MapAdapter';
import type { NotificationScheduler } from './notifications/NotificationScheduler';
import type { PushGateway } from './notifications/PushGateway';
import type { PhotoStorage } from './photoStorage/PhotoStorage';
import type { SecretStorage } from './secretStorage/SecretStorage';
import type { WidgetHost } from './widgetHost/WidgetHost';

/** Everything that cannot run outside a phone. The entry point chooses the implementations. */
export type Adapters = {
  faceDetector: FaceDetector;
  imageCodec: ImageCodec;
  map: MapAdapter;
  backgroundTask: BackgroundTask;
  notificationScheduler: NotificationScheduler;
  pushGateway: PushGateway;
  photoStorage: PhotoStorage;
  secretStorage: SecretStorage;
  widgetHost: WidgetHost;
};
