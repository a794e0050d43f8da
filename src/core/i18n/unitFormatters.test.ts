import { createTestLocalizer } from '@test/factories';

test.each([
  ['metric', 'formatTemperature', -0.3, '0°C'],
  ['metric', 'formatWindSpeed', 36, '36 km/h'],
  ['metric', 'formatRain', 4.24, '4.2 mm'],
  ['metric', 'formatDistance', 604, '600 m'],
  ['metric', 'formatDistance', 998, '1.0 km'],
  ['imperial', 'formatTemperature', 20, '68°F'],
  ['imperial', 'formatWindSpeed', 36, '22 mph'],
  ['imperial', 'formatRain', 25.4, '1.00 in'],
  ['imperial', 'formatRain', 0.1, '<0.01 in'],
  ['imperial', 'formatDistance', 100, '330 ft'],
  ['imperial', 'formatDistance', 3219, '2.0 mi'],
])('%s %s(%f) gives "%s"', (unitSystem, formatterName, value, expectedText) => {
  expect(createTestLocalizer({ unitSystem })[formatterName](value)).toBe(expectedText);
});

test('Portuguese uses a decimal comma', () => {
  expect(createTestLocalizer({ language: 'pt' }).formatDistance(2100)).toBe('2,1 km');
});
