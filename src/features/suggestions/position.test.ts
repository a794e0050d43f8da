import { createSpot } from '@test/factories';

import { findPossibleDuplicate, formatPosition, isInRegion, parsePosition } from './position';

test.each([
  '38.7215, -9.19',
  '38.7215,-9.19',
  ' 38.7215 -9.19 ',
  '38,7215; -9,19',
  '38,7215, -9,19',
  '(38.7215, -9.19)',
  '38.7215° N, 9.19° W',
  '38,7215° N, 9,19° O',
])('parses the position "%s"', (text) => {
  expect(parsePosition(text)).toEqual({ lat: 38.7215, lon: -9.19 });
});

test.each(['', 'Monsanto', '38.7215', '38.7215, -9.19, 12', '38.7215° S, 9.19° W'])(
  'does not parse "%s" as a position',
  (text) => {
    expect(parsePosition(text)).toBeNull();
  },
);

test('formats a position to five decimal places', () => {
  expect(formatPosition({ lat: 38.7215049, lon: -9.19 })).toBe('38.72150, -9.19000');
});

test.each([
  [38.4, -9.55, true],
  [38.95, -8.8, true],
  [38.39, -9.2, false],
  [38.96, -9.2, false],
  [38.7, -9.56, false],
  [38.7, -8.79, false],
])('isInRegion(%d, %d) is %s', (lat, lon, expected) => {
  expect(isInRegion({ lat, lon })).toBe(expected);
});

// 0.0001 degrees of latitude are 11.1 m.
test('the closest spot within 100 m is the possible duplicate', () => {
  const spots = [
    createSpot({ id: '89 m', lat: 38.7008, lon: -9.1 }),
    createSpot({ id: '22 m', lat: 38.7002, lon: -9.1 }),
  ];

  expect(findPossibleDuplicate(spots, { lat: 38.7, lon: -9.1 }).id).toBe('22 m');
});

test('a spot 101 m away is not a possible duplicate', () => {
  const spots = [createSpot({ lat: 38.70091, lon: -9.1 })];

  expect(findPossibleDuplicate(spots, { lat: 38.7, lon: -9.1 })).toBeUndefined();
});
