import { queryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import type { WidgetHost } from '@/core/adapters/widgetHost/WidgetHost';

import { fetchSnapshot } from './snapshot';

// Neither platform tells an open app that a widget was added.
const INSTALLED_POLL_INTERVAL_MS = 3_000;

export function createSnapshotQuery(spotId: string) {
  return queryOptions({
    queryKey: ['widgets', 'snapshot', spotId],
    queryFn: () => fetchSnapshot(spotId),
    staleTime: 0,
    refetchInterval: 2 * millisecondsInMinute,
  });
}

export function createInstalledWidgetsQuery(widgetHost: WidgetHost) {
  return queryOptions({
    queryKey: ['widgets', 'installed'],
    queryFn: widgetHost.listWidgets,
    staleTime: 0,
    refetchInterval: INSTALLED_POLL_INTERVAL_MS,
  });
}
