import { onlineManager } from '@tanstack/react-query';

import type { PhotoStorage } from '@/core/adapters/photoStorage/PhotoStorage';
import { ApiError, type ApiErrorCode, isTransientError } from '@/core/api/ApiError';
import type { QueuedReport, SendFailure } from '@/core/storage/stores/reportQueueStore';

import { getNextPendingReport, markReportSent, updateQueuedReport } from './reportQueue';
import { uploadReport } from './reportUpload';

/** The delays before the second and the third attempt. */
const RETRY_DELAYS_MS = [3_000, 12_000];

const FAILURES_BY_CODE: Partial<Record<ApiErrorCode, SendFailure>> = {
  photo_rejected: 'photoRejected',
  report_too_soon: 'tooSoon',
  report_too_old: 'tooOld',
  spot_not_found: 'spotRemoved',
};

// A proxy can answer with these statuses too, without an API error code.
const FAILURES_BY_STATUS: Record<number, SendFailure> = {
  413: 'photoRejected',
  429: 'rateLimited',
};

function classifyFailure(error: unknown): SendFailure {
  if (!(error instanceof ApiError)) {
    return 'refused';
  }
  return (
    FAILURES_BY_CODE[error.code] ??
    FAILURES_BY_STATUS[error.status ?? 0] ??
    (isTransientError(error) ? 'unreachable' : 'refused')
  );
}

/** Stores the failure, or counts the attempt and waits for the retry delay. */
async function handleFailedAttempt(report: QueuedReport, failure: SendFailure): Promise<void> {
  const isTransient = failure === 'unreachable';
  if (isTransient && !onlineManager.isOnline()) {
    return;
  }
  const retryDelayMs = isTransient ? RETRY_DELAYS_MS[report.failedAttemptCount] : undefined;
  const failedAttemptCount = report.failedAttemptCount + 1;
  if (retryDelayMs === undefined) {
    await updateQueuedReport(report.id, { failedAttemptCount, failure });
  } else {
    await updateQueuedReport(report.id, { failedAttemptCount });
    await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
  }
}

/** Sends the pending reports, oldest first, until none is left or the phone is offline. */
export async function flushReportQueue(
  photoStorage: PhotoStorage,
  onSent: (report: QueuedReport) => void,
): Promise<void> {
  while (onlineManager.isOnline()) {
    const report = getNextPendingReport();
    if (!report) {
      return;
    }
    try {
      await uploadReport(report, photoStorage);
    } catch (error) {
      await handleFailedAttempt(report, classifyFailure(error));
      continue;
    }
    onSent(report);
    await markReportSent(report, photoStorage);
  }
}
