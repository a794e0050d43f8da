import { getStateAtHour } from '@/features/estimates/condition';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';
import { sortByDistance } from '@/features/spots/spotOrder';
import type { Coordinate } from '@/shared/geography';

export type NearestDryResult =
  | { kind: 'dry'; spot: SpotWithCondition }
  | { kind: 'driesFirst'; spot: SpotWithCondition; dryAt: number }
  | { kind: 'noneDries' | 'noForecast'; spot: null };

/** The first dry hour after `hourOffset` in epoch milliseconds, or Infinity if there is none. */
function getNextDryTime({ condition }: SpotWithCondition, hourOffset: number): number {
  const entry = condition.hourly.slice(hourOffset + 1).find(({ state }) => state === 'dry');
  return entry ? Date.parse(entry.hour) : Infinity;
}

/**
 * The spot closest to `origin` that is dry at `hourOffset`, else the closest of those that dry
 * first. Spots reported closed are skipped.
 */
export function findNearestDry(
  spots: SpotWithCondition[],
  origin: Coordinate,
  hourOffset: number,
): NearestDryResult {
  const openSpots = sortByDistance(
    spots.filter((spot) => !spot.condition.isReportedClosed),
    origin,
  );
  const drySpot = openSpots.find((spot) => getStateAtHour(spot.condition, hourOffset) === 'dry');
  if (drySpot) {
    return { kind: 'dry', spot: drySpot };
  }
  const dryTimes = openSpots.map((spot) => getNextDryTime(spot, hourOffset));
  const dryAt = Math.min(...dryTimes);
  const firstSpot = openSpots[dryTimes.indexOf(dryAt)];
  if (firstSpot && Number.isFinite(dryAt)) {
    return { kind: 'driesFirst', spot: firstSpot, dryAt };
  }
  const hasForecast = spots.some(
    (spot) => getStateAtHour(spot.condition, hourOffset + 1) !== 'unknown',
  );
  return { kind: hasForecast ? 'noneDries' : 'noForecast', spot: null };
}
