import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { Overlay } from 'react-native-maps';

import { emitConnectivity } from '@test/device';
import {
  createErrorResponse,
  createPendingPromise,
  failWithNetworkError,
  findRequests,
} from '@test/fakeApi';
import { adjustTimeSlider, emitMapReady } from '@test/map';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

const OLD_IMAGE_URI = 'data:image/png;base64,b2xk';
const NEW_IMAGE_URI = 'data:image/png;base64,bmV3';

const bounds = { south: 38.1, west: -10.2, north: 39.3, east: -8.65 };
const oldFrame = { time: '2027-07-10T13:55:00Z', url: '/radar/frames/1.png', hasRain: true };
const newFrame = { time: '2027-07-10T14:00:00Z', url: '/radar/frames/2.png', hasRain: true };

async function showRadar(routes = {}) {
  jest.setSystemTime(Date.parse('2027-07-10T14:15:00Z'));
  const result = await renderApp('/', {
    routes: {
      'GET /radar/frames': { bounds, frames: [oldFrame, newFrame] },
      'GET /radar/frames/1.png': () => new Response('old'),
      'GET /radar/frames/2.png': () => new Response('new'),
      ...routes,
    },
  });
  emitMapReady();
  await pressControl('Show rain radar');
  return result;
}

function getOverlayUri() {
  return screen.UNSAFE_getByType(Overlay).props.image.uri;
}

test('requests no frames until it is turned on', async () => {
  const { api } = await renderApp('/');

  expect(findRequests(api, 'GET /radar/frames')).toHaveLength(0);
});

test('labels a July frame from 14:00Z as 15:00', async () => {
  await showRadar();

  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('starts at the latest frame and loops from the oldest', async () => {
  await showRadar();
  const uris = [getOverlayUri()];

  for (const durationMs of [1_500, 500]) {
    await advanceTime(durationMs);
    uris.push(getOverlayUri());
  }

  expect(uris).toEqual([NEW_IMAGE_URI, OLD_IMAGE_URI, NEW_IMAGE_URI]);
});

test('keeps the frame while paused', async () => {
  await showRadar();

  await pressControl('Pause radar');
  await advanceTime(1_500);

  expect(getOverlayUri()).toBe(NEW_IMAGE_URI);
});

test('starts paused when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

  await showRadar();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);

  expect(screen.getByRole('button', { name: 'Play radar' })).toBeOnTheScreen();
});

test.each([
  ['offline', () => act(() => emitConnectivity(false))],
  ['at a forecast hour', () => adjustTimeSlider('increment')],
  ['when turned off', () => pressControl('Hide rain radar')],
])('is hidden %s', async (_, hideRadar) => {
  await showRadar();

  await hideRadar();

  expect([OLD_IMAGE_URI, NEW_IMAGE_URI]).not.toContain(getOverlayUri());
  expect(screen.queryByRole('button', { name: 'Pause radar' })).toBeNull();
});

test('returns the slider to now when it is turned on', async () => {
  await showRadar();
  adjustTimeSlider('increment');

  await pressControl('Show rain radar');

  expect(screen.getByLabelText('Forecast time')).toHaveAccessibilityValue({ now: 0 });
});

test('does not download an image again on a refresh', async () => {
  const { api } = await showRadar();

  await advanceTime(121_000);

  expect(findRequests(api, 'GET /radar/frames')).toHaveLength(2);
  expect(findRequests(api, 'GET /radar/frames/2.png')).toHaveLength(1);
});

test('skips a frame whose image fails to download', async () => {
  await showRadar({ 'GET /radar/frames/2.png': () => createErrorResponse(404, 'not_found') });

  expect(getOverlayUri()).toBe(OLD_IMAGE_URI);
});

test.each([
  ['the request is pending', 'Loading', createPendingPromise],
  [
    'no frame has rain',
    'No rain on the radar',
    { bounds, frames: [{ ...newFrame, hasRain: false }] },
  ],
  ['there are no frames', 'No recent radar image', { bounds, frames: [] }],
  [
    'the latest frame is 55 minutes old',
    'No recent radar image',
    { bounds, frames: [{ ...oldFrame, time: '2027-07-10T13:20:00Z' }] },
  ],
  [
    'every image fails',
    'Couldn’t load the radar',
    { bounds, frames: [{ ...newFrame, url: '/missing.png' }] },
  ],
])('when %s, says "%s"', async (_, expectedText, route) => {
  await showRadar({ 'GET /radar/frames': route });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('loads the frames on retry after a failure', async () => {
  const { api } = await showRadar({ 'GET /radar/frames': failWithNetworkError });
  await advanceTime(5_000);
  api.routes['GET /radar/frames'] = { bounds, frames: [newFrame] };

  await pressControl('Try again');

  expect(getOverlayUri()).toBe(NEW_IMAGE_URI);
});
