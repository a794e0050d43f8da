import type { Detection, FaceDetection } from '@mediapipe/face_detection';

import type { FaceDetector } from '@/core/adapters/faceDetector/FaceDetector';

import { loadImage } from './canvasImageCodec';

declare global {
  interface Window {
    FaceDetection: typeof FaceDetection;
  }
}

// dev/preview/metro.config.js serves these files from node_modules.
function locateFile(fileName: string): string {
  return `/mediapipe/${fileName}`;
}

async function loadDetector(): Promise<FaceDetection> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = locateFile('face_detection.js');
    script.onload = resolve;
    script.onerror = reject;
    document.head.append(script);
  });
  const faceDetection = new window.FaceDetection({ locateFile });
  // This release aborts with the full-range model, and when minDetectionConfidence is set.
  faceDetection.setOptions({ model: 'short' });
  return faceDetection;
}

let detector: FaceDetection | undefined;

export const mediaPipeFaceDetector: FaceDetector = {
  detectFaces: async (uri) => {
    detector ??= await loadDetector();
    const image = await loadImage(uri);
    let detections: Detection[] = [];
    detector.onResults((results) => {
      detections = results.detections;
    });
    await detector.send({ image });
    return detections.map(({ boundingBox: { xCenter, yCenter, width, height } }) => ({
      x: (xCenter - width / 2) * image.width,
      y: (yCenter - height / 2) * image.height,
      width: width * image.width,
      height: height * image.height,
    }));
  },
};
