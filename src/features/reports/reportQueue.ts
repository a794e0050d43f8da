// Each asynchronous function resolves when its change to the queue is written to storage.
import * as Crypto from 'expo-crypto';

import type { PhotoStorage } from '@/core/adapters/photoStorage/PhotoStorage';
import { type QueuedReport, useReportQueueStore } from '@/core/storage/stores/reportQueueStore';
import { deleteUnqueuedPhotos } from '@/features/photos/photoCleanup';

import { getWaitMinutes, isWithinReportInterval, REPORT_INTERVAL_MS } from './reportInterval';

export type NewReport = Omit<QueuedReport, 'id' | 'observedAt' | 'failedAttemptCount' | 'failure'>;

const NO_ATTEMPTS = { failedAttemptCount: 0, failure: null };

/** The reports whose first write to storage is in progress. */
const unwrittenIds = new Set<string>();

/** The oldest stored report that has not failed. */
export function getNextPendingReport(): QueuedReport | undefined {
  const { queuedReports } = useReportQueueStore.getState();
  return queuedReports.find(({ id, failure }) => failure === null && !unwrittenIds.has(id));
}

function getOtherReports(reportId: string): QueuedReport[] {
  return useReportQueueStore.getState().queuedReports.filter(({ id }) => id !== reportId);
}

/**
 * Returns false within 10 minutes of this phone's last report of the spot, and throws if the write
 * fails. Both leave the queue unchanged.
 */
export async function enqueueReport(newReport: NewReport): Promise<boolean> {
  if (getWaitMinutes(useReportQueueStore.getState(), newReport.spotId, Date.now()) > 0) {
    return false;
  }
  const report = { ...newReport, ...NO_ATTEMPTS, id: Crypto.randomUUID(), observedAt: Date.now() };
  unwrittenIds.add(report.id);
  try {
    await useReportQueueStore.setState(({ queuedReports }) => ({
      queuedReports: [...queuedReports, report],
    }));
    return true;
  } catch (error) {
    await useReportQueueStore.setState({ queuedReports: getOtherReports(report.id) });
    throw error;
  } finally {
    unwrittenIds.delete(report.id);
  }
}

export async function updateQueuedReport(
  reportId: string,
  changes: Partial<QueuedReport>,
): Promise<void> {
  await useReportQueueStore.setState(({ queuedReports }) => ({
    queuedReports: queuedReports.map((report) =>
      report.id === reportId ? { ...report, ...changes } : report,
    ),
  }));
}

/** Makes a failed report pending again, with all its attempts. */
export async function requeueReport(report: QueuedReport): Promise<void> {
  // The server compares observation times, so it would refuse an unchanged `observedAt` again.
  const observedAt =
    report.failure === 'tooSoon'
      ? Math.min(Date.now(), report.observedAt + REPORT_INTERVAL_MS)
      : report.observedAt;
  await updateQueuedReport(report.id, { ...NO_ATTEMPTS, observedAt });
}

/** Gives one more attempt to each report that used all its attempts without an answer. */
export async function requeueUnreachableReports(): Promise<void> {
  const { queuedReports } = useReportQueueStore.getState();
  const reports = queuedReports.filter(({ failure }) => failure === 'unreachable');
  await Promise.all(reports.map(({ id }) => updateQueuedReport(id, { failure: null })));
}

export async function requeueWithoutPhotos(
  report: QueuedReport,
  photoStorage: PhotoStorage,
): Promise<void> {
  await updateQueuedReport(report.id, { ...NO_ATTEMPTS, photoPaths: [] });
  await deleteUnqueuedPhotos(report.photoPaths, photoStorage);
}

export async function discardReport(
  report: QueuedReport,
  photoStorage: PhotoStorage,
): Promise<void> {
  await useReportQueueStore.setState({ queuedReports: getOtherReports(report.id) });
  await deleteUnqueuedPhotos(report.photoPaths, photoStorage);
}

export async function markReportSent(
  { id, spotId, observedAt, photoPaths }: QueuedReport,
  photoStorage: PhotoStorage,
): Promise<void> {
  await useReportQueueStore.setState(({ sentReports }) => ({
    queuedReports: getOtherReports(id),
    sentReports: [...sentReports, { spotId, observedAt }].filter((report) =>
      isWithinReportInterval(report, Date.now()),
    ),
  }));
  await deleteUnqueuedPhotos(photoPaths, photoStorage);
}
