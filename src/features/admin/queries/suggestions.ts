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
import type { Suggestion } from '@/core/api/types';

import { cacheSavedSpot, type SpotMutation } from './spots';
import { ADMIN_QUERY_SCOPE, sendAdminRequest } from '../session';

const QUERY_KEY = [ADMIN_QUERY_SCOPE, 'suggestions'];

/** The pending suggestions, oldest first. */
export function usePendingSuggestions(): UseQueryResult<Suggestion[]> {
  const { secretStorage } = useAdapters();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () =>
      sendAdminRequest(secretStorage, (headers) =>
        apiClient.GET('/admin/suggestions', { headers }),
      ),
    staleTime: 0,
  });
}

export function isAlreadyReviewedError(error: Error | null): boolean {
  return hasErrorCode(error, 'suggestion_already_reviewed');
}

function removeCachedSuggestion(suggestionId: string): void {
  queryClient.setQueryData<Suggestion[]>(QUERY_KEY, (suggestions) =>
    suggestions?.filter(({ id }) => id !== suggestionId),
  );
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

function handleReviewSettled(suggestionId: string, error: Error | null): void {
  if (error === null || isAlreadyReviewedError(error)) {
    removeCachedSuggestion(suggestionId);
  }
}

export function useApproveSuggestion(id: string): SpotMutation {
  const { secretStorage } = useAdapters();
  return useMutation({
    mutationFn: ({ fields }) =>
      sendAdminRequest(secretStorage, (headers) =>
        apiClient.POST('/admin/suggestions/{id}/approve', {
          headers,
          params: { path: { id } },
          body: fields,
        }),
      ),
    onSuccess: cacheSavedSpot,
    onSettled: (_spot, error) => handleReviewSettled(id, error),
  });
}

export function useRejectSuggestion(): UseMutationResult<unknown, Error, string> {
  const { secretStorage } = useAdapters();
  return useMutation({
    mutationFn: (id) =>
      sendAdminRequest(secretStorage, (headers) =>
        apiClient.POST('/admin/suggestions/{id}/reject', { headers, params: { path: { id } } }),
      ),
    onSettled: (_body, error, id) => handleReviewSettled(id, error),
  });
}
