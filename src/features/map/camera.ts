import type { Camera } from '@/core/adapters/map/MapAdapter';
import { MIN_ZOOM, projectCoordinate, unprojectPoint } from '@/core/adapters/map/projection';
import type { Coordinate } from '@/shared/geography';
import type { Size } from '@/shared/geometry';

/** The Lisbon region, shown until there are spots. */
export const REGION_CAMERA: Camera = { center: { lat: 38.71, lon: -9.16 }, zoom: 9.8 };

/** Shows a spot together with its neighbours. */
export const SPOT_ZOOM = 12;

const FIT_MARGIN = 20;

/** The closest camera, up to SPOT_ZOOM, that shows all `coordinates` inside `viewport`. */
export function fitCamera(coordinates: Coordinate[], viewport: Size): Camera {
  const points = coordinates.map((coordinate) => projectCoordinate(coordinate, 0));
  const horizontal = fitAxis(
    points.map(({ x }) => x),
    viewport.width,
  );
  const vertical = fitAxis(
    points.map(({ y }) => y),
    viewport.height,
  );
  return {
    center: unprojectPoint({ x: horizontal.center, y: vertical.center }, 0),
    zoom: Math.max(Math.min(horizontal.zoom, vertical.zoom, SPOT_ZOOM), MIN_ZOOM),
  };
}

function fitAxis(positions: number[], viewportLength: number): { center: number; zoom: number } {
  const minimum = Math.min(...positions);
  const maximum = Math.max(...positions);
  const availableLength = Math.max(viewportLength - 2 * FIT_MARGIN, 1);
  return {
    center: (minimum + maximum) / 2,
    zoom: Math.log2(availableLength / (maximum - minimum)),
  };
}
