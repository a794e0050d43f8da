import { createTestLocalizer, HOUR_MS, MINUTE_MS, NOW } from '@test/factories';

test.each([
  ['2027-07-10T14:00Z', '15:00'],
  ['2027-07-09T23:30Z', '00:30'],
  ['2027-07-09T14:00Z', '15:00 yesterday'],
  ['2027-07-11T14:00Z', '15:00 tomorrow'],
  ['2027-07-08T14:00Z', 'Thu 15:00'],
  ['2027-07-03T14:00Z', 'Jul 3 15:00'],
])('formatDayTime shows %s as "%s"', (time, expectedText) => {
  expect(createTestLocalizer().formatDayTime(Date.parse(time), NOW)).toBe(expectedText);
});

test.each([
  [true, '03:00'],
  [false, '3 AM'],
])('formatHour with uses24HourClock %s gives "%s"', (uses24HourClock, expectedText) => {
  const { formatHour } = createTestLocalizer({ uses24HourClock });

  expect(formatHour(Date.parse('2027-07-11T02:00Z'))).toBe(expectedText);
});

test.each([
  [-5 * MINUTE_MS, 'just now'],
  [59_000, 'just now'],
  [4 * MINUTE_MS, '4 min ago'],
  [3 * HOUR_MS, '3 h ago'],
  [25 * HOUR_MS, '1 day ago'],
  [50 * HOUR_MS, '2 days ago'],
])('formatAge shows %i ms as "%s"', (ageMs, expectedText) => {
  expect(createTestLocalizer().formatAge(NOW - ageMs, NOW)).toBe(expectedText);
});
