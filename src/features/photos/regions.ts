import type { Point, Rectangle, Size } from '@/shared/geometry';

/** The side of a tapped region in screen points, which is wider than a fingertip. */
const TAPPED_REGION_SIZE = 72;

/** Extends a detected `face` to the head and shoulders. */
export function padFaceRegion(face: Rectangle): Rectangle {
  return {
    x: face.x - face.width * 0.9,
    y: face.y - face.height * 0.8,
    width: face.width * 2.8,
    height: face.height * 2.8,
  };
}

/**
 * The image region around `tap`, a point in a view that shows the whole image centred.
 * Returns null for a tap beside the image.
 */
export function getTappedRegion(tap: Point, viewSize: Size, imageSize: Size): Rectangle | null {
  const scale = Math.min(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  const x = (tap.x - viewSize.width / 2) / scale + imageSize.width / 2;
  const y = (tap.y - viewSize.height / 2) / scale + imageSize.height / 2;
  const isInsideImage = x >= 0 && x <= imageSize.width && y >= 0 && y <= imageSize.height;
  const side = TAPPED_REGION_SIZE / scale;
  return isInsideImage ? { x: x - side / 2, y: y - side / 2, width: side, height: side } : null;
}
