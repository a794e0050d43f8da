import { millisecondsInHour } from 'date-fns/constants';

import type { Estimate } from '@/core/api/types';
import { getHourTime, getLisbonHour } from '@/core/time/lisbonTime';

const MIN_WINDOW_MS = 2 * millisecondsInHour;
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 8;

/** A null `dryUntil` means dry to the end of the forecast. */
export type AlertWindow = { notifyAt: number; dryUntil: number | null };

/** Returns `timestamp`, or the next 08:00 in Lisbon when it lies in the quiet hours. */
function skipQuietHours(timestamp: number): number {
  const hour = getLisbonHour(timestamp);
  if (hour >= QUIET_END_HOUR && hour < QUIET_START_HOUR) {
    return timestamp;
  }
  return skipQuietHours(getHourTime(timestamp, 1));
}

/** The first time from `now`, outside the quiet hours, that two dry hours follow. */
export function findAlertWindow({ dryWindows, hourly }: Estimate, now: number): AlertWindow | null {
  const forecastEnd = Math.max(...hourly.map(({ hour }) => Date.parse(hour))) + millisecondsInHour;
  const candidates = dryWindows.map(({ start, end }) => ({
    notifyAt: skipQuietHours(Math.max(Date.parse(start), now)),
    dryUntil: end === null ? null : Date.parse(end),
  }));
  return (
    candidates.find(
      ({ notifyAt, dryUntil }) => (dryUntil ?? forecastEnd) - notifyAt >= MIN_WINDOW_MS,
    ) ?? null
  );
}
