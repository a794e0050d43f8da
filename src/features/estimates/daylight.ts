import { millisecondsInDay } from 'date-fns/constants';
import SunCalc from 'suncalc';

import type { Coordinate } from '@/shared/geography';

export function getNextSunset(timestamp: number, { lat, lon }: Coordinate): number {
  const getSunset = (time: number) => SunCalc.getTimes(new Date(time), lat, lon).sunset.getTime();
  const sunset = getSunset(timestamp);
  return sunset > timestamp ? sunset : getSunset(sunset + millisecondsInDay);
}

export function isNight(timestamp: number, { lat, lon }: Coordinate): boolean {
  return SunCalc.getPosition(new Date(timestamp), lat, lon).altitude < 0;
}
