import { getCondition } from '@/features/estimates/condition';
import { createSpot, createTestLocalizer, NOW } from '@test/factories';

import { createPins, findOverlappingSpots } from './pins';

test.each([
  [10, 2],
  [16, 2],
  [19, 1],
])('at zoom %d, a tap on one of two spots 20 m apart finds %d', (zoom, expectedCount) => {
  const spots = [
    { lat: 38.78, lon: -9.1 },
    { lat: 38.78018, lon: -9.1 },
  ];

  expect(findOverlappingSpots(spots, spots[0], zoom)).toHaveLength(expectedCount);
});

test("appends a new spot's pin whatever its name", () => {
  const condition = getCondition(undefined, NOW);
  const spots = [
    { ...createSpot({ id: 'alges', createdAt: '2027-06-01T00:00:00Z' }), condition },
    { ...createSpot({ id: 'monsanto' }), condition },
  ];

  const pins = createPins(spots, { hourOffset: 0, zoom: 10 }, createTestLocalizer().t);

  expect(pins.map((pin) => pin.id)).toEqual(['monsanto', 'alges']);
});
