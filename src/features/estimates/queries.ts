import { queryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { apiClient, unwrapResponse } from '@/core/api/client';
import { persistedQueryOptions } from '@/core/api/queryPersistence';

// The app always fetches every spot: a subset or an order could reveal the user's position.
export const estimatesQuery = queryOptions({
  ...persistedQueryOptions,
  queryKey: ['estimates'],
  queryFn: () => unwrapResponse(apiClient.GET('/estimates')),
  refetchInterval: 2 * millisecondsInMinute,
});
