import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { MessageBanner } from '@/features/alerts/components/MessageBanner';
import { useAlertRescheduling } from '@/features/alerts/hooks/useAlertRescheduling';
import { usePositionRefresh } from '@/features/location/hooks/usePositionRefresh';
import { useReportQueueSync } from '@/features/reports/hooks/useReportQueueSync';
import { reopenStoredDraft } from '@/features/reports/reportDraft';
import { useWidgetSync } from '@/features/widgets/hooks/useWidgetSync';
import { stackScreenOptions } from '@/shared/navigation';

/** The root stack, and the hooks that run for as long as the app is open. */
export function RootNavigator() {
  useAlertRescheduling();
  usePositionRefresh();
  useEffect(() => reopenStoredDraft(), []);
  useReportQueueSync();
  useWidgetSync();

  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={stackScreenOptions} />
      <MessageBanner />
    </>
  );
}
