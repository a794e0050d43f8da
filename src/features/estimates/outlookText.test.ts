import { createTestLocalizer, NOW } from '@test/factories';

import { formatDryTime } from './outlookText';

test.each([
  ['2027-07-10T14:00Z', true, 'Dry by 15:00'],
  ['2027-07-11T02:00Z', false, 'Dry ~3:00 AM tomorrow'],
  ['2027-07-10T23:00Z', true, 'Dry ~00:00 tomorrow'],
  ['2027-07-12T08:00Z', true, 'Dry ~09:00 Mon'],
])('%s with uses24HourClock %s reads "%s"', (dryAt, uses24HourClock, expectedText) => {
  const localizer = createTestLocalizer({ uses24HourClock });

  expect(formatDryTime(Date.parse(dryAt), NOW, localizer)).toBe(expectedText);
});

test('at 00:30 in July, when UTC is still on the day before, 09:00 is today', () => {
  const now = Date.parse('2027-07-10T23:30Z');

  expect(formatDryTime(Date.parse('2027-07-11T08:00Z'), now, createTestLocalizer())).toBe(
    'Dry by 09:00',
  );
});
