import { useIsFocused } from 'expo-router';
import { type Ref, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';

/** Returns the ref of a scroll view that goes back to the top after the user reports `spotId`. */
export function useScrollResetAfterReport(spotId: string): Ref<KeyboardAwareScrollViewRef> {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isFocused = useIsFocused();
  const lastObservedAt = useReportQueueStore(({ queuedReports, sentReports }) => {
    const reports = [...queuedReports, ...sentReports].filter((report) => report.spotId === spotId);
    return Math.max(0, ...reports.map((report) => report.observedAt));
  });
  const handledObservedAtRef = useRef(lastObservedAt);

  useEffect(() => {
    if (isFocused && lastObservedAt > handledObservedAtRef.current) {
      handledObservedAtRef.current = lastObservedAt;
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isFocused, lastObservedAt]);

  return scrollViewRef;
}
