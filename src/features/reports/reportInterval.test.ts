import { HOUR_MS, MINUTE_MS, NOW } from '@test/factories';

import { getWaitMinutes } from './reportInterval';

const report = { spotId: 'monsanto', observedAt: NOW };

test.each([
  ['immediately after a report', 0, 10],
  ['after 3.5 minutes', 3.5 * MINUTE_MS, 7],
  ['just before the limit ends', 10 * MINUTE_MS - 1, 1],
  ['after 10 minutes', 10 * MINUTE_MS, 0],
  ['after the clock is set back a minute', -MINUTE_MS, 10],
  ['after the clock is set back an hour', -HOUR_MS, 0],
])('computes the wait %s', (_, elapsedMs, expectedMinutes) => {
  const state = { queuedReports: [], sentReports: [report] };

  expect(getWaitMinutes(state, 'monsanto', NOW + elapsedMs)).toBe(expectedMinutes);
});

test('counts a report that is still queued', () => {
  expect(getWaitMinutes({ queuedReports: [report], sentReports: [] }, 'monsanto', NOW)).toBe(10);
});

test("ignores another spot's report", () => {
  expect(getWaitMinutes({ queuedReports: [], sentReports: [report] }, 'campolide', NOW)).toBe(0);
});
