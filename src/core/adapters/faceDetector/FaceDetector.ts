/** In image pixels, from the top left corner. It can extend past the image's edges. */
export type Rectangle = { x: number; y: number; width: number; height: number };

export type FaceDetector = {
  /** The image at `uri` must be upright: on iOS, a rotated one yields no faces and no error. */
  detectFaces: (uri: string) => Promise<Rectangle[]>;
};
