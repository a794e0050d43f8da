import {
  createEstimate,
  createEstimateWithoutForecast,
  createReportedEstimate,
  HOUR_MS,
  NOW,
} from '@test/factories';

import { getCondition, getStateAtHour } from './condition';

const drying = createEstimate({ states: ['puddles', 'damp', 'dry', 'dry', 'soaked', 'dry'] });

test('a spot without an estimate is unknown', () => {
  expect(getCondition(undefined, NOW).state).toBe('unknown');
});

test.each([
  [0, 'puddles'],
  [1, 'damp'],
  [47, 'dry'],
  [48, 'unknown'],
])('a cached estimate that is %i hours old shows %s', (hourCount, expectedState) => {
  expect(getCondition(drying, NOW + hourCount * HOUR_MS).state).toBe(expectedState);
});

test('a phone clock that is behind the server shows the first entry', () => {
  expect(getCondition(drying, NOW - HOUR_MS).state).toBe('puddles');
});

test('a wet spot dries at the start of the next window', () => {
  expect(getCondition(drying, NOW).outlook).toEqual({
    kind: 'drying',
    dryAt: Date.parse('2027-07-10T12:00Z'),
    until: Date.parse('2027-07-10T14:00Z'),
  });
});

test('a window that has ended gives no dry time in the past', () => {
  expect(getCondition(drying, NOW + 4 * HOUR_MS).outlook.dryAt).toBe(
    Date.parse('2027-07-10T15:00Z'),
  );
});

test('an old forecast without a dry hour speaks only for its remaining hours', () => {
  const estimate = createEstimate({ states: ['soaked'] });

  expect(getCondition(estimate, NOW + 30 * HOUR_MS).outlook).toEqual({
    kind: 'wet',
    hourCount: 18,
  });
});

test('without an ensemble, the state is known and the forecast unavailable', () => {
  expect(getCondition(createEstimateWithoutForecast('damp'), NOW)).toMatchObject({
    state: 'damp',
    outlook: { kind: 'unavailable' },
  });
});

test('without an ensemble, a dry state becomes unknown after an hour', () => {
  expect(getCondition(createEstimateWithoutForecast('dry'), NOW + HOUR_MS).state).toBe('unknown');
});

test('a fresh report is the source of the state', () => {
  expect(getCondition(createReportedEstimate(), NOW + HOUR_MS).reportedAt).toBe(NOW);
});

test('a report stops being the source when it expires', () => {
  expect(getCondition(createReportedEstimate(), NOW + 2 * HOUR_MS).reportedAt).toBeNull();
});

test('a report stops being the source when forecast rain changes the state', () => {
  const estimate = createReportedEstimate({ states: ['dry', 'soaked'] });

  expect(getCondition(estimate, NOW + HOUR_MS).reportedAt).toBeNull();
});

test('a closure expires with its report', () => {
  const estimate = createReportedEstimate({ isReportedClosed: true });

  expect(getCondition(estimate, NOW + 2 * HOUR_MS).isReportedClosed).toBe(false);
});

test('rain that was falling an hour ago is not shown as falling now', () => {
  const estimate = createEstimate({ lastRain: { amountMm: 2, endedAt: null } });

  expect(getCondition(estimate, NOW + HOUR_MS).lastRain).toBeNull();
});

test('an hour beyond the forecast is unknown', () => {
  expect(getStateAtHour(getCondition(drying, NOW + 40 * HOUR_MS), 12)).toBe('unknown');
});
