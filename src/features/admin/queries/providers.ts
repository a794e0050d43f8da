import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { useAdapters } from '@/core/adapters/useAdapters';
import { apiClient } from '@/core/api/client';
import type { ProviderStatus } from '@/core/api/types';

import { ADMIN_QUERY_SCOPE, sendAdminRequest } from '../session';

export function useProviderStatuses(): UseQueryResult<ProviderStatus[]> {
  const { secretStorage } = useAdapters();
  return useQuery({
    queryKey: [ADMIN_QUERY_SCOPE, 'providers'],
    queryFn: () =>
      sendAdminRequest(secretStorage, (headers) => apiClient.GET('/admin/providers', { headers })),
    staleTime: 0,
    refetchInterval: millisecondsInMinute,
  });
}
