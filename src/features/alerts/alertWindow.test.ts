import { createEstimate, createEstimateWithoutForecast, HOUR_MS, NOW } from '@test/factories';

import { findAlertWindow } from './alertWindow';

function findAlertTime(states, now = NOW) {
  const alertWindow = findAlertWindow(createEstimate({ states, computedAt: now }), now);
  return alertWindow && new Date(alertWindow.notifyAt).toISOString();
}

test('alerts at the start of a two-hour dry window', () => {
  expect(findAlertTime(['damp', 'dry', 'dry', 'damp'])).toBe('2027-07-10T11:00:00.000Z');
});

test('skips a one-hour gap between showers', () => {
  expect(findAlertTime(['damp', 'dry', 'damp', 'dry'])).toBe('2027-07-10T13:00:00.000Z');
});

test('alerts at once when the spot dried earlier than forecast', () => {
  expect(findAlertTime(['dry'])).toBe('2027-07-10T10:10:00.000Z');
});

test('alerts at 21:00 in Lisbon, the last hour before the quiet hours', () => {
  expect(findAlertTime(['damp', 'dry'], Date.parse('2027-07-10T19:30Z'))).toBe(
    '2027-07-10T20:00:00.000Z',
  );
});

test.each([
  ['in summer time', '2027-07-10T20:30Z', '2027-07-11T07:00:00.000Z'],
  ['when the clocks go forward', '2027-03-27T21:30Z', '2027-03-28T07:00:00.000Z'],
  ['when the clocks go back', '2027-10-30T20:30Z', '2027-10-31T08:00:00.000Z'],
])('defers a window that starts at 22:00 to 08:00 %s', (_, now, expectedTime) => {
  expect(findAlertTime(['damp', 'dry'], Date.parse(now))).toBe(expectedTime);
});

test('skips a night window that has under two hours left at 08:00', () => {
  const states = ['damp', 'dry', 'dry', 'dry', 'soaked'];

  expect(findAlertTime(states, Date.parse('2027-07-10T04:30Z'))).toBeNull();
});

test('finds no window without a forecast', () => {
  expect(findAlertWindow(createEstimateWithoutForecast('damp'), NOW)).toBeNull();
});

test('finds no window after the forecast has run out', () => {
  expect(findAlertWindow(createEstimate({ states: ['dry'] }), NOW + 49 * HOUR_MS)).toBeNull();
});
