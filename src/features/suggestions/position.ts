import { constraints } from '@/core/api/generated/constraints';
import type { Spot } from '@/core/api/types';
import { sortByDistance } from '@/features/spots/spotOrder';
import { computeDistanceMeters, type Coordinate } from '@/shared/geography';

export const LISBON_CENTER: Coordinate = { lat: 38.7223, lon: -9.1393 };

const MAX_DUPLICATE_DISTANCE_METERS = 100;

/** Five decimal places resolve about one metre. */
const FRACTION_DIGIT_COUNT = 5;

// Matches what maps apps copy: "38.72, -9.19", "(38,72; -9,19)" and "38.72° N, 9.19° W".
// "O" is west in Portuguese.
const POSITION_PATTERN =
  /^\(?(-?\d+(?:[.,]\d+)?)°?(?: ?N)?[,;\s]+(-?\d+(?:[.,]\d+)?)°?(?: ?([WO]))?\)?$/i;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Parses a latitude and longitude in decimal degrees. Returns null for any other `text`. */
export function parsePosition(text: string): Coordinate | null {
  const [, latitudeText, longitudeText, westSuffix] = POSITION_PATTERN.exec(text.trim()) ?? [];
  if (latitudeText === undefined || longitudeText === undefined) {
    return null;
  }
  const longitude = parseDecimal(longitudeText);
  return { lat: parseDecimal(latitudeText), lon: westSuffix ? -Math.abs(longitude) : longitude };
}

export function formatPosition({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(FRACTION_DIGIT_COUNT)}, ${lon.toFixed(FRACTION_DIGIT_COUNT)}`;
}

/** Whether the weather data covers `position`. */
export function isInRegion(position: Coordinate): boolean {
  return (['lat', 'lon'] as const).every((axis) => {
    const { minimum, maximum } = constraints.SpotFields[axis];
    return position[axis] >= minimum && position[axis] <= maximum;
  });
}

/** The closest of `spots`, if it lies within 100 m of `position`. */
export function findPossibleDuplicate(spots: Spot[], position: Coordinate): Spot | undefined {
  return sortByDistance(spots, position).find(
    (spot) => computeDistanceMeters(position, spot) <= MAX_DUPLICATE_DISTANCE_METERS,
  );
}
