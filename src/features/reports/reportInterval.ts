import { millisecondsInMinute } from 'date-fns/constants';

export const REPORT_INTERVAL_MINUTES = 10;
export const REPORT_INTERVAL_MS = REPORT_INTERVAL_MINUTES * millisecondsInMinute;

type Observation = { spotId: string; observedAt: number };

/** The difference is absolute, so a clock that was set back cannot block a spot for hours. */
export function isWithinReportInterval({ observedAt }: Observation, now: number): boolean {
  return Math.abs(now - observedAt) < REPORT_INTERVAL_MS;
}

/** Whole minutes until `spotId` accepts another report from this phone; 0 if it does now. */
export function getWaitMinutes(
  { queuedReports, sentReports }: { queuedReports: Observation[]; sentReports: Observation[] },
  spotId: string,
  now: number,
): number {
  const remainingTimesMs = [...queuedReports, ...sentReports]
    .filter((report) => report.spotId === spotId && isWithinReportInterval(report, now))
    .map((report) => Math.min(report.observedAt, now) + REPORT_INTERVAL_MS - now);
  return Math.ceil(Math.max(0, ...remainingTimesMs) / millisecondsInMinute);
}
