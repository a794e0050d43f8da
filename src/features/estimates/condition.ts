import { millisecondsInHour } from 'date-fns/constants';

import type { Estimate, HourlyForecast, SpotState } from '@/core/api/types';

/** Times are epoch milliseconds. A null `until` means dry to the end of the forecast. */
export type DryOutlook =
  | { kind: 'dry'; until: number | null }
  | { kind: 'drying'; dryAt: number; until: number | null }
  | { kind: 'wet'; hourCount: number }
  | { kind: 'unavailable' };

/** What an estimate says at one point in time, which can be long after it was computed. */
export type Condition = {
  state: SpotState;
  outlook: DryOutlook;
  /** The forecast from the current hour on; empty when it is unavailable. */
  hourly: HourlyForecast[];
  computedAt: number | null;
  /** Set only while a report determines `state`. */
  reportedAt: number | null;
  isReportedClosed: boolean;
  lastRain: Estimate['lastRain'];
  memberCount: number;
};

const UNKNOWN_CONDITION: Condition = {
  state: 'unknown',
  outlook: { kind: 'unavailable' },
  hourly: [],
  computedAt: null,
  reportedAt: null,
  isReportedClosed: false,
  lastRain: null,
  memberCount: 0,
};

function parseOptionalTime(time: string | null | undefined): number | null {
  return time ? Date.parse(time) : null;
}

function getOutlook(dryWindows: Estimate['dryWindows'], hourly: HourlyForecast[]): DryOutlook {
  const [currentEntry] = hourly;
  if (!currentEntry || hourly.every((entry) => entry.state === 'unknown')) {
    return { kind: 'unavailable' };
  }
  const currentHour = Date.parse(currentEntry.hour);
  const dryWindow = dryWindows.find(({ end }) => end === null || Date.parse(end) > currentHour);
  if (!dryWindow) {
    return { kind: 'wet', hourCount: hourly.length };
  }
  const until = parseOptionalTime(dryWindow.end);
  return currentEntry.state === 'dry'
    ? { kind: 'dry', until }
    : { kind: 'drying', dryAt: Date.parse(dryWindow.start), until };
}

/** Advances `estimate` to `now`, so that cached data stays right without a request. */
export function getCondition(estimate: Estimate | undefined, now: number): Condition {
  if (!estimate) {
    return UNKNOWN_CONDITION;
  }
  const computedAt = Date.parse(estimate.computedAt);
  const isRecent = now < computedAt + millisecondsInHour;
  const hourly = estimate.hourly.filter(({ hour }) => now < Date.parse(hour) + millisecondsInHour);
  if (hourly.length === 0 && !isRecent) {
    return UNKNOWN_CONDITION;
  }
  const state = hourly[0]?.state ?? estimate.state;
  const isReportFresh = now < (parseOptionalTime(estimate.reportExpiresAt) ?? 0);
  const isStateReported = isReportFresh && estimate.source === 'report' && state === estimate.state;
  const isOngoingRainOutdated = estimate.lastRain?.endedAt === null && !isRecent;
  return {
    state,
    outlook: getOutlook(estimate.dryWindows, hourly),
    hourly,
    computedAt,
    reportedAt: isStateReported ? parseOptionalTime(estimate.reportedAt) : null,
    isReportedClosed: isReportFresh && estimate.isReportedClosed,
    lastRain: isOngoingRainOutdated ? null : estimate.lastRain,
    memberCount: estimate.memberCount,
  };
}

/** The state `hourOffset` whole hours after the current hour; 0 is the state now. */
export function getStateAtHour(condition: Condition, hourOffset: number): SpotState {
  return hourOffset === 0 ? condition.state : (condition.hourly[hourOffset]?.state ?? 'unknown');
}
