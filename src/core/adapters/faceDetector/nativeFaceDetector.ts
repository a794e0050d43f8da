import {
  createImageFaceDetector,
  type ImageFaceDetector,
} from 'react-native-vision-camera-face-detector';

import type { FaceDetector } from './FaceDetector';

// A fraction of the image width. The default, 0.15, misses everyone who is not close to the camera.
const MIN_FACE_SIZE = 0.02;

let detector: ImageFaceDetector | undefined;

export const nativeFaceDetector: FaceDetector = {
  detectFaces: async (uri) => {
    // ML Kit sends metrics to Google, so the detector is not created before the first photo.
    detector ??= createImageFaceDetector({ minFaceSize: MIN_FACE_SIZE });
    return detector.detectFaces(uri).map((face) => face.bounds);
  },
};
