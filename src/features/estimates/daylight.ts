import { millisecondsInHour } from 'date-fns/constants';
import SunCalc from 'suncalc';

import { getLisbonHour } from '@/core/time/lisbonTime';
import type { Coordinate } from '@/shared/geography';

/** The sunset on the Lisbon day of `timestamp`, even if it has passed. */
export function getSunset(timestamp: number, { lat, lon }: Coordinate): number {
  const noon = timestamp + (12 - getLisbonHour(timestamp)) * millisecondsInHour;
  return SunCalc.getTimes(new Date(noon), lat, lon).sunset.getTime();
}

export function isNight(timestamp: number, { lat, lon }: Coordinate): boolean {
  return SunCalc.getPosition(new Date(timestamp), lat, lon).altitude < 0;
}
