import type { HourlyForecast } from '@/core/api/types';
import type { Localizer } from '@/core/i18n/localizer';
import { getLisbonHour } from '@/core/time/lisbonTime';

type AxisTick = { index: number; label: string };

// Shares of the axis that stay free, for the "Now" label and for half of the last label.
const START_MARGIN = 0.28;
const END_MARGIN = 0.04;

/** Ticks at the Lisbon hours that are a multiple of `stepHours`. Midnight shows the weekday. */
export function getAxisTicks(
  hourly: HourlyForecast[],
  stepHours: number,
  localizer: Localizer,
): AxisTick[] {
  return hourly.flatMap((entry, index) => {
    const timestamp = Date.parse(entry.hour);
    const hour = getLisbonHour(timestamp);
    const position = index / hourly.length;
    if (hour % stepHours !== 0 || position < START_MARGIN || position > 1 - END_MARGIN) {
      return [];
    }
    const label = hour === 0 ? localizer.formatWeekday(timestamp) : localizer.formatHour(timestamp);
    return [{ index, label }];
  });
}

/** Describes each change of state for screen readers: "Dry from 15:00". */
export function describeStateChanges(
  hourly: HourlyForecast[],
  { t, formatHour }: Localizer,
): string[] {
  return hourly
    .filter((entry, index) => index > 0 && entry.state !== hourly[index - 1]?.state)
    .map((entry) =>
      t('estimates.stateFrom', {
        state: t(`states.${entry.state}`),
        time: formatHour(Date.parse(entry.hour)),
      }),
    );
}
