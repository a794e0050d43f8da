import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';

import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { useNow } from '@/core/time/useNow';

import { useQueueFlush } from './useQueueFlush';
import { getWaitMinutes } from '../reportInterval';
import { enqueueReport, type NewReport } from '../reportQueue';

type ReportSubmission = {
  /** `success` once the report is in the stored queue. */
  status: 'idle' | 'pending' | 'success' | 'error';
  waitMinutes: number;
  /** Does nothing within 10 minutes of this phone's last report of the spot. */
  submitReport: (report: NewReport) => void;
};

export function useReportSubmission(spotId: string): ReportSubmission {
  const now = useNow();
  const waitMinutes = useReportQueueStore((state) => getWaitMinutes(state, spotId, now));
  const flushQueue = useQueueFlush();
  const { mutate, status } = useMutation({
    mutationFn: enqueueReport,
    onSuccess: () => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      flushQueue();
    },
  });

  function submitReport(report: NewReport) {
    if (getWaitMinutes(useReportQueueStore.getState(), spotId, Date.now()) > 0) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
    } else {
      mutate(report);
    }
  }

  return { status, waitMinutes: status === 'idle' ? waitMinutes : 0, submitReport };
}
