import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Spot } from '@/core/api/types';
import { useNow } from '@/core/time/useNow';
import { type Condition, getCondition } from '@/features/estimates/condition';
import { estimatesQuery } from '@/features/estimates/queries';

import { spotsQuery } from '../queries';

export type SpotWithCondition = Spot & { condition: Condition };

/** `error` only when nothing is cached; a failed refetch keeps the status `ready`. */
export type SpotsStatus = 'loading' | 'error' | 'ready';

type SpotsResult = {
  status: SpotsStatus;
  /** In alphabetical order; empty unless `status` is `ready`. */
  spots: SpotWithCondition[];
  refetch: () => Promise<unknown>;
};

/** All active spots, each with its condition at the current minute. */
export function useSpots(): SpotsResult {
  const { data: spots, isError, refetch: refetchSpots } = useQuery(spotsQuery);
  const { data: estimates, isFetched, refetch: refetchEstimates } = useQuery(estimatesQuery);
  const now = useNow();
  const isReady = spots !== undefined && isFetched;

  const spotsWithConditions = useMemo(() => {
    const estimatesBySpotId = new Map(estimates?.map((estimate) => [estimate.spotId, estimate]));
    return (isReady ? spots : []).map((spot) => ({
      ...spot,
      condition: getCondition(estimatesBySpotId.get(spot.id), now),
    }));
  }, [isReady, spots, estimates, now]);

  const pendingStatus = isError && spots === undefined ? 'error' : 'loading';
  return {
    status: isReady ? 'ready' : pendingStatus,
    spots: spotsWithConditions,
    refetch: () => Promise.all([refetchSpots(), refetchEstimates()]),
  };
}
