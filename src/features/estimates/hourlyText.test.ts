import { createEstimate, createTestLocalizer } from '@test/factories';

import { getAxisTicks } from './hourlyText';

test.each([
  ['go forward', '2027-03-27T10:00Z', 25],
  ['go back', '2027-10-30T09:00Z', 27],
])('axis ticks stay on Lisbon hours when the clocks %s', (_, startTime, expectedNoonIndex) => {
  const { hourly } = createEstimate({ computedAt: Date.parse(startTime) });

  expect(getAxisTicks(hourly, 12, createTestLocalizer()).slice(0, 2)).toEqual([
    { index: 14, label: 'Sun' },
    { index: expectedNoonIndex, label: '12:00' },
  ]);
});
