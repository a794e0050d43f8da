import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as Crypto from 'expo-crypto';
import { useState } from 'react';

import { useAdapters } from '@/core/adapters/useAdapters';
import { apiClient } from '@/core/api/client';
import { queryClient } from '@/core/api/queryClient';
import type { Schemas, Spot } from '@/core/api/types';
import { estimatesQuery } from '@/features/estimates/queries';
import { spotsQuery } from '@/features/spots/queries';
import { sortByName } from '@/features/spots/spotOrder';

import { ADMIN_QUERY_SCOPE, sendAdminRequest } from '../session';

export type SpotMutation = UseMutationResult<
  Spot,
  Error,
  { fields: Schemas['SpotFields']; status: Spot['status'] }
>;

const QUERY_KEY = [ADMIN_QUERY_SCOPE, 'spots'];

/** Every spot in alphabetical order, including the hidden ones. */
export function useAdminSpots(): UseQueryResult<Spot[]> {
  const { secretStorage } = useAdapters();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () =>
      sendAdminRequest(secretStorage, (headers) => apiClient.GET('/admin/spots', { headers })),
    select: sortByName,
  });
}

function upsertSpot(spots: Spot[], savedSpot: Spot): Spot[] {
  return sortByName([...spots.filter(({ id }) => id !== savedSpot.id), savedSpot]);
}

/** Shows `savedSpot` in the admin and public lists at once, and refetches its estimate. */
export function cacheSavedSpot(savedSpot: Spot): void {
  queryClient.setQueryData<Spot[]>(QUERY_KEY, (spots) => spots && upsertSpot(spots, savedSpot));
  queryClient.setQueryData(
    spotsQuery.queryKey,
    (spots) => spots && upsertSpot(spots, savedSpot).filter(({ status }) => status === 'active'),
  );
  for (const queryKey of [QUERY_KEY, spotsQuery.queryKey, estimatesQuery.queryKey]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Every attempt sends the same id, so a retry after a lost response creates no duplicate. */
export function useCreateSpot(): SpotMutation {
  const { secretStorage } = useAdapters();
  const [id] = useState(() => Crypto.randomUUID());
  return useMutation({
    mutationFn: ({ fields }) =>
      sendAdminRequest(secretStorage, (headers) =>
        apiClient.POST('/admin/spots', { headers, body: { ...fields, id } }),
      ),
    onSuccess: cacheSavedSpot,
  });
}

export function useUpdateSpot(id: string): SpotMutation {
  const { secretStorage } = useAdapters();
  return useMutation({
    mutationFn: ({ fields, status }) =>
      sendAdminRequest(secretStorage, (headers) =>
        apiClient.PUT('/admin/spots/{id}', {
          headers,
          params: { path: { id } },
          body: { ...fields, status },
        }),
      ),
    onSuccess: cacheSavedSpot,
  });
}
