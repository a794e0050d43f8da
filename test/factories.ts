import type { Estimate, Spot } from '@/core/api/types';
import { createLocalizer } from '@/core/i18n/localizer';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The clock of every test: Saturday 11:10 in Lisbon, in summer time, so UTC would read 10:10. */
export const NOW = Date.parse('2027-07-10T10:10:00Z');

export function createTestLocalizer(overrides = {}) {
  return createLocalizer({
    language: 'en',
    unitSystem: 'metric',
    uses24HourClock: true,
    ...overrides,
  });
}

export function createSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: 'monsanto',
    name: 'Skatepark de Monsanto',
    nameShort: 'Monsanto',
    lat: 38.7215,
    lon: -9.19002,
    area: 'city',
    surface: 'concrete',
    covered: 'no',
    access: 'In Monsanto forest park.',
    status: 'active',
    dryingFactor: 1,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

function getDryWindows(hourly) {
  return hourly.flatMap((entry, index) => {
    const isWindowStart = entry.state === 'dry' && hourly[index - 1]?.state !== 'dry';
    const firstWetEntry = hourly.slice(index).find(({ state }) => state !== 'dry');
    return isWindowStart ? [{ start: entry.hour, end: firstWetEntry?.hour ?? null }] : [];
  });
}

/** `states` gives the first hours, from the hour of `computedAt`; the last one fills the rest. */
export function createEstimate({
  states = ['dry'],
  computedAt = NOW,
  ...overrides
} = {}): Estimate {
  const firstHour = Math.floor(computedAt / HOUR_MS) * HOUR_MS;
  const hourly = Array.from({ length: 48 }, (_, index) => {
    const state = states[index] ?? states.at(-1);
    return {
      hour: new Date(firstHour + index * HOUR_MS).toISOString(),
      state,
      dryChance: state === 'dry' ? 0.9 : 0.1,
      rainMm: 0,
      rainChance: 0,
      tempC: 20,
      windKmh: 36,
    };
  });
  const dryWindows = getDryWindows(hourly);
  return {
    spotId: 'monsanto',
    computedAt: new Date(computedAt).toISOString(),
    state: states[0],
    source: 'model',
    dryAt: dryWindows[0]?.start ?? null,
    dryWindows,
    hourly,
    memberCount: 191,
    reportedAt: null,
    reportExpiresAt: null,
    isReportedClosed: false,
    lastRain: null,
    ...overrides,
  };
}

export function createReportedEstimate({ reportedAt = NOW, ...overrides } = {}): Estimate {
  return createEstimate({
    source: 'report',
    reportedAt: new Date(reportedAt).toISOString(),
    reportExpiresAt: new Date(reportedAt + 2 * HOUR_MS).toISOString(),
    ...overrides,
  });
}

export function createEstimateWithoutForecast(state): Estimate {
  return createEstimate({ state, hourly: [], dryWindows: [], dryAt: null, memberCount: 0 });
}
