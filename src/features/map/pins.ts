import type { MapPin } from '@/core/adapters/map/MapAdapter';
import { projectCoordinate } from '@/core/adapters/map/projection';
import type { Translator } from '@/core/i18n/translator';
import { type Condition, getStateAtHour } from '@/features/estimates/condition';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';
import { sortByDistance } from '@/features/spots/spotOrder';
import type { Coordinate } from '@/shared/geography';

import { pinImages } from './pinImages';
import { getPinSize, PIN_DIAMETERS } from './pinSizes';

type PinOptions = { hourOffset: number; zoom: number; selectedSpotId: string | undefined };

/** A report describes the present, so a forecast hour has no ring. */
export function hasReportRing(condition: Condition, hourOffset: number): boolean {
  return hourOffset === 0 && condition.reportedAt !== null;
}

export function createPins(
  spots: SpotWithCondition[],
  { hourOffset, zoom, selectedSpotId }: PinOptions,
  t: Translator,
): MapPin[] {
  return spots.map(({ id, lat, lon, name, condition }) => {
    const state = getStateAtHour(condition, hourOffset);
    const hasRing = hasReportRing(condition, hourOffset);
    const images = pinImages[state][id === selectedSpotId ? 'selected' : getPinSize(zoom)];
    const labelParts = [name, t(`states.${state}`), hasRing && t('map.reported')];
    return {
      id,
      lat,
      lon,
      image: hasRing ? images.ring : images.plain,
      label: labelParts.filter(Boolean).join(', '),
    };
  });
}

/** The spots whose pins overlap the pin at `target`, nearest first, including its own spot. */
export function findOverlappingSpots<Item extends Coordinate>(
  spots: Item[],
  target: Coordinate,
  zoom: number,
): Item[] {
  const targetPoint = projectCoordinate(target, zoom);
  const overlappingSpots = spots.filter((spot) => {
    const { x, y } = projectCoordinate(spot, zoom);
    return Math.hypot(x - targetPoint.x, y - targetPoint.y) < PIN_DIAMETERS[getPinSize(zoom)];
  });
  return sortByDistance(overlappingSpots, target);
}
