import type { Adapters } from '@/core/adapters/Adapters';

import { createMemorySecretStorage } from '../stand-ins/createMemorySecretStorage';
import { createMemoryWidgetHost } from '../stand-ins/createMemoryWidgetHost';
import { createTimerScheduler } from '../stand-ins/createTimerScheduler';
import { disabledBackgroundTask } from '../stand-ins/disabledBackgroundTask';
import type { FakePushGateway } from '../stand-ins/FakePushGateway';
import { PreviewMapView } from '../stand-ins/map/PreviewMapView';
import { browserPhotoStorage } from '../stand-ins/photos/browserPhotoStorage';
import { canvasImageCodec } from '../stand-ins/photos/canvasImageCodec';
import { mediaPipeFaceDetector } from '../stand-ins/photos/mediaPipeFaceDetector';

export function createPreviewAdapters(pushGateway: FakePushGateway): Adapters {
  return {
    faceDetector: mediaPipeFaceDetector,
    imageCodec: canvasImageCodec,
    map: { MapView: PreviewMapView },
    backgroundTask: disabledBackgroundTask,
    notificationScheduler: createTimerScheduler(pushGateway),
    pushGateway,
    photoStorage: browserPhotoStorage,
    secretStorage: createMemorySecretStorage(),
    widgetHost: createMemoryWidgetHost(),
  };
}
