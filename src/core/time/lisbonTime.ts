import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { memoizeFunction } from '@/shared/memoize';

export const LISBON_TIME_ZONE = 'Europe/Lisbon';

const wallClockFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: LISBON_TIME_ZONE,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  hourCycle: 'h23',
});

// Each Intl call crosses into native code under Hermes, and all spots share the same hours.
const readWallClock = memoizeFunction((epochHour: number) => {
  const fields = wallClockFormat
    .format(epochHour * millisecondsInHour)
    .split(/\D+/)
    .map(Number);
  const [month, day, year, hour] = fields as [number, number, number, number];
  return { dayIndex: Date.UTC(year, month - 1, day) / millisecondsInDay, hour };
});

function getWallClock(timestamp: number): { dayIndex: number; hour: number } {
  return readWallClock(Math.floor(timestamp / millisecondsInHour));
}

/** The hour from 0 to 23 that a clock in Lisbon shows at `timestamp`. */
export function getLisbonHour(timestamp: number): number {
  return getWallClock(timestamp).hour;
}

/** Lisbon calendar days from `now` to `timestamp`: 0 is today, 1 tomorrow and -1 yesterday. */
export function getLisbonDayOffset(timestamp: number, now: number): number {
  return getWallClock(timestamp).dayIndex - getWallClock(now).dayIndex;
}

/** The start of the hour that is `hourOffset` hours after the hour of `now`. */
export function getHourTime(now: number, hourOffset: number): number {
  return (Math.floor(now / millisecondsInHour) + hourOffset) * millisecondsInHour;
}
