import type { Coordinate } from '@/shared/geography';
import type { Point } from '@/shared/geometry';

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 19;

const WORLD_SIZE_AT_ZOOM_0 = 256;

/** The Web Mercator position in screen points, measured from latitude 0 and longitude 0. */
export function projectCoordinate({ lat, lon }: Coordinate, zoom: number): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  return {
    x: (worldSize * lon) / 360,
    y: (-worldSize * Math.asinh(Math.tan((lat * Math.PI) / 180))) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh((-2 * Math.PI * y) / worldSize)) * 180) / Math.PI,
    lon: (360 * x) / worldSize,
  };
}
