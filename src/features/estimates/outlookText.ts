import { millisecondsInHour } from 'date-fns/constants';

import type { Localizer } from '@/core/i18n/localizer';
import { getLisbonDayOffset } from '@/core/time/lisbonTime';

import type { Condition, DryOutlook } from './condition';

/** "Dry by 15:00" today, "Dry ~3:00 AM tomorrow", and the weekday after that. */
export function formatDryTime(dryAt: number, now: number, localizer: Localizer): string {
  const { t, formatClockTime, formatWeekday } = localizer;
  const time = formatClockTime(dryAt);
  switch (getLisbonDayOffset(dryAt, now)) {
    case 0:
      return t('estimates.dryToday', { time });
    case 1:
      return t('estimates.dryTomorrow', { time });
    default:
      return t('estimates.dryOnWeekday', { time, weekday: formatWeekday(dryAt) });
  }
}

/** The few words that follow the state in a list row. */
export function formatOutlookSummary(
  outlook: DryOutlook,
  now: number,
  localizer: Localizer,
): string {
  const { t, formatDayTime } = localizer;
  switch (outlook.kind) {
    case 'dry':
      return outlook.until === null
        ? t('estimates.staysDry')
        : t('estimates.until', { time: formatDayTime(outlook.until, now) });
    case 'drying':
      return formatDryTime(outlook.dryAt, now, localizer);
    case 'wet':
      return t('estimates.notWithin', { count: outlook.hourCount });
    case 'unavailable':
      return t('estimates.forecastUnavailable');
  }
}

export function formatHeadline(
  { state, outlook }: Condition,
  now: number,
  localizer: Localizer,
): string {
  if (state === 'dry') {
    return localizer.t('estimates.dryNow');
  }
  if (state === 'unknown' && outlook.kind === 'unavailable') {
    return localizer.t('estimates.noData');
  }
  return formatOutlookSummary(outlook, now, localizer);
}

/** The sentence under the headline: how long the spot stays dry, or why there is no dry time. */
export function formatOutlookDetail(
  condition: Condition,
  now: number,
  localizer: Localizer,
): string {
  const { t, formatDayTime } = localizer;
  const { state, outlook, hourly } = condition;
  if (outlook.kind === 'unavailable') {
    return t(
      state === 'unknown' ? 'estimates.noDataDetail' : 'estimates.forecastUnavailableDetail',
    );
  }
  if (outlook.kind === 'wet') {
    return t('estimates.notWithinDetail');
  }
  if (outlook.until === null) {
    return outlook.kind === 'dry'
      ? t('estimates.staysDryDetail', { count: hourly.length })
      : t('estimates.thenStaysDry');
  }
  const isBrief = outlook.kind === 'drying' && outlook.until - outlook.dryAt <= millisecondsInHour;
  return t(isBrief ? 'estimates.brieflyDry' : 'estimates.dryUntil', {
    time: formatDayTime(outlook.until, now),
  });
}
