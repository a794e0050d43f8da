import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/core/network/connectivity';
import { useNow } from '@/core/time/useNow';

import { estimatesQuery } from '../queries';

const SLOW_REQUEST_MS = 3_000;

// The model job runs every 5 minutes, so older estimates come from a cache or a stopped job.
const MAX_ESTIMATE_AGE_MS = 20 * millisecondsInMinute;

function useIsRequestSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) {
      return;
    }
    const timeout = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timeout);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

/** The time at which the shown estimates were computed, or null while they are up to date. */
export function useOutdatedEstimateTime(): number | null {
  const { data: estimates, isFetching, isError, failureCount } = useQuery(estimatesQuery);
  const isRequestSlow = useIsRequestSlow(isFetching);
  const isOnline = useIsOnline();
  const now = useNow();
  if (!estimates?.length) {
    return null;
  }
  const computedAt = Math.min(...estimates.map((estimate) => Date.parse(estimate.computedAt)));
  const hasFailed = isError || failureCount > 0;
  const isOld = now - computedAt > MAX_ESTIMATE_AGE_MS;
  return !isOnline || hasFailed || isRequestSlow || isOld ? computedAt : null;
}
