import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';

import { useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { useNow } from '@/core/time/useNow';
import { useAlertCancellation } from '@/features/alerts/hooks/useAlertCancellation';

import { useQueueFlush } from './useQueueFlush';
import { getWaitMinutes } from '../reportInterval';
import { enqueueReport, type NewReport } from '../reportQueue';

type ReportSubmission = {
  isPending: boolean;
  isError: boolean;
  isQueued: boolean;
  /** The wait that an earlier report causes. `submitReport` does nothing during it. */
  waitMinutes: number;
  submitReport: (report: NewReport) => void;
};

export function useReportSubmission(spotId: string): ReportSubmission {
  const now = useNow();
  const waitMinutes = useReportQueueStore((state) => getWaitMinutes(state, spotId, now));
  const flushQueue = useQueueFlush();
  const cancelAlert = useAlertCancellation(spotId);
  // After a double press, the mutation's own result is that of the refused second call.
  const [isQueued, setIsQueued] = useState(false);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: enqueueReport,
    onSuccess: (isAccepted, { state }) => {
      const { Success, Warning } = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(isAccepted ? Success : Warning);
      if (isAccepted) {
        setIsQueued(true);
        // Otherwise the user's own report would trigger their dry alert.
        if (state === 'dry') {
          cancelAlert();
        }
        flushQueue();
      }
    },
  });

  return {
    isPending,
    isError,
    isQueued,
    waitMinutes: isPending || isQueued ? 0 : waitMinutes,
    submitReport: mutate,
  };
}
