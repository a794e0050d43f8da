import { millisecondsInDay } from 'date-fns/constants';
import SunCalc from 'suncalc';

import { getLisbonDayOffset } from '@/core/time/lisbonTime';
import type { Coordinate } from '@/shared/geography';

/** The sunset later on the Lisbon day of `timestamp`, or null when it has passed. */
export function findUpcomingSunset(timestamp: number, { lat, lon }: Coordinate): number | null {
  const getSunset = (time: number) => SunCalc.getTimes(new Date(time), lat, lon).sunset.getTime();
  const sunset = getSunset(timestamp);
  const nextSunset = sunset > timestamp ? sunset : getSunset(sunset + millisecondsInDay);
  return getLisbonDayOffset(nextSunset, timestamp) === 0 ? nextSunset : null;
}

export function isNight(timestamp: number, { lat, lon }: Coordinate): boolean {
  return SunCalc.getPosition(new Date(timestamp), lat, lon).altitude < 0;
}
