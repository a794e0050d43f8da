import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getLisbonDayOffset, LISBON_TIME_ZONE } from '@/core/time/lisbonTime';
import { memoizeFunction } from '@/shared/memoize';

import type { Translator } from './translator';

/** Each function takes epoch milliseconds and formats them in Lisbon time. */
export type TimeFormatters = {
  /** "15:00" or "3:00 PM". */
  formatClockTime: (timestamp: number) => string;
  /** "15:00" or "3 PM", for a whole hour. */
  formatHour: (timestamp: number) => string;
  /** "Mon". */
  formatWeekday: (timestamp: number) => string;
  /** "15:00", with the day when it is not today: "15:00 tomorrow", "Mon 15:00". */
  formatDayTime: (timestamp: number, now: number) => string;
  /** "just now", "4 min ago", "3 h ago", "2 days ago". */
  formatAge: (timestamp: number, now: number) => string;
};

export function createTimeFormatters(
  intlLocale: string,
  uses24HourClock: boolean,
  t: Translator,
): TimeFormatters {
  function createFormatter(options: Intl.DateTimeFormatOptions): (timestamp: number) => string {
    const format = new Intl.DateTimeFormat(intlLocale, { ...options, timeZone: LISBON_TIME_ZONE });
    // Some ICU versions put a narrow no-break space before "PM", which the headline font lacks.
    return memoizeFunction((timestamp: number) =>
      format.format(timestamp).replaceAll('\u202f', ' '),
    );
  }

  const formatClockTime = uses24HourClock
    ? createFormatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' })
    : createFormatter({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
  const formatHour = uses24HourClock
    ? formatClockTime
    : createFormatter({ hour: 'numeric', hourCycle: 'h12' });
  const formatWeekday = createFormatter({ weekday: 'short' });
  const formatDate = createFormatter({ day: 'numeric', month: 'short' });

  function formatDayTime(timestamp: number, now: number): string {
    const time = formatClockTime(timestamp);
    const dayOffset = getLisbonDayOffset(timestamp, now);
    if (dayOffset === 0) return time;
    if (dayOffset === 1) return t('time.tomorrowAt', { time });
    if (dayOffset === -1) return t('time.yesterdayAt', { time });
    const day = Math.abs(dayOffset) < 7 ? formatWeekday(timestamp) : formatDate(timestamp);
    return t('time.dayAt', { day, time });
  }

  function formatAge(timestamp: number, now: number): string {
    const minuteCount = differenceInMinutes(now, timestamp);
    const hourCount = differenceInHours(now, timestamp);
    if (minuteCount < 1) return t('time.justNow');
    if (hourCount < 1) return t('time.minutesAgo', { count: minuteCount });
    if (hourCount < 24) return t('time.hoursAgo', { count: hourCount });
    return t('time.daysAgo', { count: Math.floor(hourCount / 24) });
  }

  return { formatClockTime, formatHour, formatWeekday, formatDayTime, formatAge };
}
