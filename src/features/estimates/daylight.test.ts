import { getSunset } from './daylight';

const LISBON = { lat: 38.72, lon: -9.14 };

test.each([
  ['2027-01-09T00:05Z', '2027-01-09T17:3'],
  ['2027-01-09T22:00Z', '2027-01-09T17:3'],
  ['2027-07-09T23:30Z', '2027-07-10T20:0'],
])('the sunset on the Lisbon day of %s is within the ten minutes of %s', (time, expectedPrefix) => {
  expect(new Date(getSunset(Date.parse(time), LISBON)).toISOString()).toMatch(expectedPrefix);
});
