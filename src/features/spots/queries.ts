import { queryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { apiClient, unwrapResponse } from '@/core/api/client';
import { persistedQueryOptions } from '@/core/api/queryPersistence';

import { sortByName } from './spotOrder';

/** The active spots in alphabetical order. */
export const spotsQuery = queryOptions({
  ...persistedQueryOptions,
  queryKey: ['spots'],
  queryFn: async () => sortByName(await unwrapResponse(apiClient.GET('/spots'))),
  refetchInterval: 10 * millisecondsInMinute,
});
