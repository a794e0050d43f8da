import { findUpcomingSunset } from './daylight';

const LISBON = { lat: 38.72, lon: -9.14 };

test.each([
  ['2027-01-09T00:05Z', '2027-01-09T17:3'],
  ['2027-01-09T12:00Z', '2027-01-09T17:3'],
  ['2027-07-10T12:00Z', '2027-07-10T20:0'],
])('the next sunset after %s is within the ten minutes of %s', (now, expectedPrefix) => {
  expect(new Date(findUpcomingSunset(Date.parse(now), LISBON)).toISOString()).toMatch(
    expectedPrefix,
  );
});

test('an evening after dark has no upcoming sunset', () => {
  expect(findUpcomingSunset(Date.parse('2027-01-09T18:00Z'), LISBON)).toBeNull();
});
