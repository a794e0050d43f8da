export type Coordinate = { lat: number; lon: number };

const EARTH_RADIUS_METERS = 6_371_000;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceMeters(origin: Coordinate, destination: Coordinate): number {
  const haversine =
    Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(convertToRadians(destination.lon - origin.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}
