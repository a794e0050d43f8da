import { createEstimate, createTestLocalizer } from '@test/factories';

import { getAxisTicks } from './hourlyText';

test.each([
  ['go forward', '2027-03-27T12:00Z', 23],
  ['go back', '2027-10-30T11:00Z', 25],
])('axis ticks stay on Lisbon hours when the clocks %s', (_, noonBefore, expectedNoonIndex) => {
  const { hourly } = createEstimate({ computedAt: Date.parse(noonBefore) });

  expect(getAxisTicks(hourly, 12, createTestLocalizer()).slice(0, 2)).toEqual([
    { index: 12, label: 'Sun' },
    { index: expectedNoonIndex, label: '12:00' },
  ]);
});
