import type { Localizer } from '@/core/i18n/localizer';
import type { Translator } from '@/core/i18n/translator';
import { getHourTime } from '@/core/time/lisbonTime';
import { getStateAtHour } from '@/features/estimates/condition';
import type { SpotWithCondition } from '@/features/spots/hooks/useSpots';

export const MAX_HOUR_OFFSET = 12;

/** `isKnown` is false when every spot's state is unknown. */
type DryCount = { dryCount: number; isKnown: boolean };

type TimelineHour = DryCount & { time: number };

function countDrySpots(spots: SpotWithCondition[], hourOffset: number): DryCount {
  const states = spots.map((spot) => getStateAtHour(spot.condition, hourOffset));
  return {
    dryCount: states.filter((state) => state === 'dry').length,
    isKnown: states.some((state) => state !== 'unknown'),
  };
}

/** One entry for each step of the time slider; the index is the hour offset. */
export function createTimeline(spots: SpotWithCondition[], now: number): TimelineHour[] {
  return Array.from({ length: MAX_HOUR_OFFSET + 1 }, (_, hourOffset) => ({
    time: getHourTime(now, hourOffset),
    ...countDrySpots(spots, hourOffset),
  }));
}

/** "14 of 50 dry". Missing data is named, because "0 of 50 dry" would read as wet. */
export function formatDryCount(
  spots: SpotWithCondition[],
  hourOffset: number,
  t: Translator,
): string {
  const { dryCount, isKnown } = countDrySpots(spots, hourOffset);
  if (!isKnown) {
    return t(hourOffset === 0 ? 'estimates.noData' : 'estimates.forecastUnavailable');
  }
  return t('map.dryCount', { dryCount, spotCount: spots.length });
}

/** Names the first hour with the highest dry count. */
export function formatTimelineSummary(
  timeline: TimelineHour[],
  { t, formatHour }: Localizer,
): string {
  if (!timeline.slice(1).some((hour) => hour.isKnown)) {
    return t('estimates.forecastUnavailable');
  }
  const driestHour = timeline.reduce((best, hour) => (hour.dryCount > best.dryCount ? hour : best));
  if (driestHour.dryCount === 0) {
    const isComplete = timeline.at(-1)?.isKnown;
    return t(isComplete ? 'map.noneDrySoon' : 'map.noneDries');
  }
  return driestHour === timeline[0]
    ? t('map.driestNow')
    : t('map.driestAt', { time: formatHour(driestHour.time) });
}
