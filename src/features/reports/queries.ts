import { infiniteQueryOptions, mutationOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { hasErrorCode } from '@/core/api/ApiError';
import { apiClient, unwrapResponse } from '@/core/api/client';
import { getDeviceHash } from '@/core/storage/stores/deviceStore';
import { useHiddenReportsStore } from '@/core/storage/stores/hiddenReportsStore';
import type { Language } from '@/shared/locales';

/** The prefix of every spot's report query key. */
export const REPORTS_QUERY_KEY = ['reports'];

/** A spot's reports, newest first, with their notes translated into `language`. */
export function createSpotReportsQuery(spotId: string, language: Language) {
  return infiniteQueryOptions({
    queryKey: [...REPORTS_QUERY_KEY, spotId, language],
    queryFn: ({ pageParam }) =>
      unwrapResponse(
        apiClient.GET('/spots/{id}/reports', {
          params: { path: { id: spotId }, query: { lang: language, cursor: pageParam } },
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: 2 * millisecondsInMinute,
  });
}

export const flagReportMutation = mutationOptions({
  mutationFn: async (reportId: string) => {
    await unwrapResponse(
      apiClient.POST('/reports/{id}/flags', {
        params: { path: { id: reportId }, header: { 'X-Device-Hash': getDeviceHash() } },
      }),
    ).catch((error: unknown) => {
      // not_found means that the curator has already deleted the report.
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    });
    await useHiddenReportsStore.setState(({ reportIds }) => ({
      reportIds: [...reportIds, reportId],
    }));
  },
});
