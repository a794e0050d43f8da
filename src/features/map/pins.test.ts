import { findOverlappingSpots } from './pins';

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
