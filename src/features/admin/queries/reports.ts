import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '@/core/adapters/useAdapters';
import { hasErrorCode } from '@/core/api/ApiError';
import { apiClient } from '@/core/api/client';
import { queryClient } from '@/core/api/queryClient';
import type { FlaggedReport } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';

import { ADMIN_QUERY_SCOPE, sendAdminRequest } from '../session';

const QUERY_KEY = [ADMIN_QUERY_SCOPE, 'flaggedReports'];

const MODERATION_PATHS = {
  dismissFlags: '/admin/reports/{id}/flags',
  deleteReport: '/admin/reports/{id}',
} as const;

/** The flagged reports, most flags first, with their notes in the app's language. */
export function useFlaggedReports(): UseQueryResult<FlaggedReport[]> {
  const { secretStorage } = useAdapters();
  const { language } = useLocalizer();
  return useQuery({
    queryKey: [...QUERY_KEY, language],
    queryFn: () =>
      sendAdminRequest(secretStorage, (headers) =>
        apiClient.GET('/admin/flagged-reports', { headers, params: { query: { lang: language } } }),
      ),
    staleTime: 0,
  });
}

/** The mutation takes a report's id. A report that no longer exists counts as moderated. */
export function useModerateReport(
  action: keyof typeof MODERATION_PATHS,
): UseMutationResult<void, Error, string> {
  const { secretStorage } = useAdapters();
  return useMutation({
    mutationFn: async (id) => {
      try {
        await sendAdminRequest(secretStorage, (headers) =>
          apiClient.DELETE(MODERATION_PATHS[action], { headers, params: { path: { id } } }),
        );
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
    },
    onSuccess: (_body, reportId) => {
      queryClient.setQueriesData<FlaggedReport[]>({ queryKey: QUERY_KEY }, (reports) =>
        reports?.filter(({ id }) => id !== reportId),
      );
      // A deletion also changes public data: the spot's reports and its estimate.
      void queryClient.invalidateQueries(action === 'deleteReport' ? {} : { queryKey: QUERY_KEY });
    },
  });
}
