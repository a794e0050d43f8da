import type { Spot } from '@/core/api/types';

import type { SpotWithCondition } from './hooks/useSpots';

export type SpotFilters = { isDryOnly: boolean; isCoveredOnly: boolean; area: Spot['area'] | null };

export const NO_FILTERS: SpotFilters = { isDryOnly: false, isCoveredOnly: false, area: null };

export function filterSpots(spots: SpotWithCondition[], filters: SpotFilters): SpotWithCondition[] {
  return spots.filter(
    (spot) =>
      (!filters.isDryOnly || spot.condition.state === 'dry') &&
      (!filters.isCoveredOnly || spot.covered !== 'no') &&
      (filters.area === null || spot.area === filters.area),
  );
}
