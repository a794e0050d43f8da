import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { setSystemLocale } from '@test/device';
import {
  createEstimate,
  createEstimateWithoutForecast,
  createReportedEstimate,
  createSpot,
  MINUTE_MS,
  NOW,
} from '@test/factories';
import { failWithNetworkError } from '@test/fakeApi';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

function renderSpot(estimate = createEstimate()) {
  return renderApp('/spot/monsanto', { routes: { 'GET /estimates': [estimate] } });
}

function touchChart(name, locationX) {
  const chart = screen.getByRole('img', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 276 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX } });
}

test.each([
  [['damp', 'damp', 'dry', 'dry', 'soaked'], 'Dry by 13:00', /^Dry until about 15:00\./],
  [['damp', 'dry', 'soaked'], 'Dry by 12:00', /^Only briefly: wet again by 13:00\./],
  [['damp', 'dry'], 'Dry by 12:00', /^Then it stays dry\./],
  [['dry'], 'Dry now', /^Stays dry for the next 48 h\./],
  [['soaked'], 'Not within 48 h', /^There’s no dry hour/],
  [['unknown'], 'No recent data', /^We have no recent weather/],
])('the states %j read "%s"', async (states, expectedHeadline, expectedDetail) => {
  await renderSpot(createEstimate({ states }));

  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});

test('says that the forecast is unavailable when there is no ensemble', async () => {
  await renderSpot(createEstimateWithoutForecast('damp'));

  expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
});

test('shows the spot as unknown when only the estimates fail to load', async () => {
  await renderApp('/spot/monsanto', { routes: { 'GET /estimates': failWithNetworkError } });
  await advanceTime(5_000);

  expect(screen.getByText('Unknown')).toBeOnTheScreen();
});

test.each([
  ['Estimate · 4 min ago', createEstimate({ computedAt: NOW - 4 * MINUTE_MS })],
  ['Reported just now', createReportedEstimate()],
])('shows the source and age as "%s"', async (expectedText, estimate) => {
  await renderSpot(estimate);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the sunset in Lisbon time', async () => {
  await renderSpot();

  expect(screen.getByText(/Sunset 21:0\d\./)).toBeOnTheScreen();
});

test('shows the last rain', async () => {
  await renderSpot(createEstimate({ lastRain: { amountMm: 4.2, endedAt: '2027-07-10T08:00Z' } }));

  expect(screen.getByText('4.2 mm of rain, ended 09:00')).toBeOnTheScreen();
});

test.each([
  [true, 'Dry by 13:00'],
  [false, 'Dry by 1:00 PM'],
])('en-US with the 24-hour switch %s reads "%s"', async (uses24hourClock, expectedText) => {
  setSystemLocale({ languageTags: ['en-US'], uses24hourClock });

  await renderSpot(createEstimate({ states: ['damp', 'damp', 'dry'] }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the area, surface and cover', async () => {
  await renderSpot();

  expect(screen.getByText('City · Concrete · Open air')).toBeOnTheScreen();
});

test('touching a dry-chance bar shows its value', async () => {
  await renderSpot();

  touchChart(/^Chance of being dry/, 25);

  expect(screen.getByText('13:00 · 90% chance of being dry')).toBeOnTheScreen();
});

test('touching the weather chart shows the rain of that hour', async () => {
  const estimate = createEstimate();
  Object.assign(estimate.hourly[47], { rainMm: 2.6, rainChance: 0.8 });
  await renderSpot(estimate);

  touchChart(/^Temperature/, 270);

  expect(screen.getByText('2.6 mm (80%)')).toBeOnTheScreen();
});

test('the weather chart follows the unit setting', async () => {
  useSettingsStore.setState({ unitSystem: 'imperial' });

  await renderSpot();

  expect(screen.getByRole('img', { name: /^Temperature/ })).toHaveAccessibleName(
    'Temperature from 68°F to 68°F, wind up to 22 mph, 0.00 in of rain in total',
  );
});

test('lists the three nearest other spots, nearest first', async () => {
  const otherSpots = [4, 1, 3, 2].map((rank) =>
    createSpot({ id: `spot-${rank}`, name: `Rank ${rank}`, lat: 38.7215 + rank / 100 }),
  );

  await renderApp('/spot/monsanto', { routes: { 'GET /spots': [createSpot(), ...otherSpots] } });

  expect(screen.getAllByText(/^Rank/).map((text) => text.props.children)).toEqual([
    'Rank 1',
    'Rank 2',
    'Rank 3',
  ]);
});

test("hands only the destination to the system's maps app", async () => {
  await renderSpot();

  fireEvent.press(screen.getByRole('button', { name: 'Open directions' }));
  await advanceTime();

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=38.7215,-9.19002',
      android: 'https://www.google.com/maps/dir/?api=1&destination=38.7215,-9.19002',
    }),
  );
});

test('says so when a link names a removed spot', async () => {
  await renderApp('/spot/removed');

  expect(screen.getByText('This spot is no longer on the map.')).toBeOnTheScreen();
});

test('going back from a nearby spot returns to the first spot', async () => {
  const spots = [createSpot(), createSpot({ id: 'campolide', name: 'Campolide' })];
  await renderApp('/spot/monsanto', { routes: { 'GET /spots': spots } });

  await pressControl(/^Campolide/);
  await pressControl('Back');

  expect(screen).toHavePathname('/spot/monsanto');
});

test.each([
  [10, 0],
  [200, 1],
])('at scroll offset %i the header has %i short name', async (y, expectedCount) => {
  await renderSpot();

  fireEvent.scroll(screen.getByText('Skatepark de Monsanto'), {
    nativeEvent: { contentOffset: { y } },
  });

  expect(screen.queryAllByText('Monsanto')).toHaveLength(expectedCount);
});

test.each([
  [['damp', 'damp', 'dry'], 'Dry by 1:00\u00a0PM'],
  [['soaked'], 'Not within 48\u00a0h'],
])('the headline for %j cannot break before its unit', async (states, expectedHeadline) => {
  setSystemLocale({ languageTags: ['en-US'], uses24hourClock: false });

  await renderSpot(createEstimate({ states }));

  expect(screen.getByText(/^(Dry by|Not within)/).props.children).toBe(expectedHeadline);
});
