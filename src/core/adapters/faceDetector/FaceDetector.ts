import type { Rectangle } from '@/shared/geometry';

export type FaceDetector = {
  /**
   * Returns bounds in pixels from the top left corner, which can extend past the image's edges.
   * The image at `uri` must be upright: on iOS, a rotated one yields no faces and no error.
   */
  detectFaces: (uri: string) => Promise<Rectangle[]>;
};
