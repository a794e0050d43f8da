import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/core/adapters/useAdapters';
import { estimatesQuery } from '@/features/estimates/queries';

import { REPORTS_QUERY_KEY } from '../queries';
import { flushReportQueue } from '../queueFlush';

/** Returns a function that starts a flush of the report queue. */
export function useQueueFlush(): () => void {
  const { photoStorage } = useAdapters();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    // Mutations that share a scope run one at a time.
    scope: { id: 'reportQueue' },
    mutationFn: () =>
      flushReportQueue(photoStorage, ({ spotId }) => {
        void queryClient.invalidateQueries({ queryKey: estimatesQuery.queryKey });
        void queryClient.invalidateQueries({ queryKey: [...REPORTS_QUERY_KEY, spotId] });
      }),
  });
  return mutate;
}
