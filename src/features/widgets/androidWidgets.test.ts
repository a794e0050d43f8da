import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAlertsStore } from '@/core/storage/stores/alertsStore';
import { useHiddenReportsStore } from '@/core/storage/stores/hiddenReportsStore';
import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { setWidgetSpotId, useWidgetStore } from '@/core/storage/stores/widgetStore';
import { setSystemLocale } from '@test/device';
import { createEstimate, HOUR_MS, NOW } from '@test/factories';
import {
  createErrorResponse,
  createPendingPromise,
  failWithNetworkError,
  findRequests,
  installFakeApi,
} from '@test/fakeApi';
import {
  createDryingOutlook,
  createEntry,
  createPhotoTimeline,
  createTimeline,
  getWidgetTree,
  listWidgetProps,
  listWidgetTexts,
  LONG_SPOT_NAME,
  startAndroidWidgets,
  TIMELINE_ROUTE,
} from '@test/widgets';

const THUMBNAIL_ROUTE = 'GET /photos/photo-1/thumbnail';
const tomorrowEntry = createEntry({ outlook: createDryingOutlook('tomorrow', '03:00') });

let api;
let runTask;

beforeEach(async () => {
  api = installFakeApi({
    [TIMELINE_ROUTE]: createTimeline(),
    [THUMBNAIL_ROUTE]: () => new Response(new Uint8Array([0xff, 0xd8, 0xff])),
  });
  ({ runTask } = startAndroidWidgets());
  await setWidgetSpotId('1', 'monsanto');
});

async function drawTexts(widgetName, overrides) {
  return listWidgetTexts(await runTask(widgetName, overrides));
}

/** Updates the widget once online, then disconnects and moves the clock to `timestamp`. */
async function disconnectUntil(timestamp) {
  await runTask('StatusSmall');
  api.routes[TIMELINE_ROUTE] = failWithNetworkError;
  api.routes[THUMBNAIL_ROUTE] = failWithNetworkError;
  jest.setSystemTime(timestamp);
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('text', () => {
  test.each([
    { width: 158, height: 158 },
    { width: 130, height: 220 },
  ])(
    'acceptance check 9: a Small Status widget of %j shows a 40-character name in full',
    async (size) => {
      api.routes[TIMELINE_ROUTE] = createTimeline({ name: LONG_SPOT_NAME });

      const [name] = listWidgetProps(await runTask('StatusSmall', size), 'TextWidget');

      expect(name.text).toHaveLength(40);
      expect(name).toMatchObject({ text: LONG_SPOT_NAME, maxLines: 3, adjustsFontSizeToFit: true });
      expect(name).not.toHaveProperty('truncate');
    },
  );

  test.each([
    'StatusSmall',
    'DryTimeSmall',
    'EverythingSmall',
    'StatusLockScreen',
    'DryTimeLockScreen',
  ])('acceptance check 10: %s shows "~3 AM tmrw" and no ellipsis', async (widgetName) => {
    setSystemLocale({ languageTags: ['en-US'], uses24hourClock: false });
    api.routes[TIMELINE_ROUTE] = createTimeline({ entries: [tomorrowEntry] });

    const tree = await runTask(widgetName);

    expect(listWidgetTexts(tree)).toContain('~3 AM tmrw');
    expect(JSON.stringify(tree)).not.toMatch(/…|\.\.\.|truncate/);
  });

  test('a Medium widget has room for the long dry time', async () => {
    setSystemLocale({ uses24hourClock: false });
    api.routes[TIMELINE_ROUTE] = createTimeline({ entries: [tomorrowEntry] });

    expect(await drawTexts('DryTimeMedium')).toContain('Damp · Dry ~3:00 AM tomorrow');
  });

  test('a name that needs more than three lines falls back to the short name', async () => {
    const name = 'Complexo Municipal de Desportos Radicais Marquês de Pombal';
    api.routes[TIMELINE_ROUTE] = createTimeline({ name, nameShort: 'Marquês' });

    expect((await drawTexts('StatusSmall'))[0]).toBe('Marquês');
  });

  test.each([
    ['StatusSmall', ['Damp', 'Dry by 15:00', 'Updated 11:05']],
    ['DryTimeSmall', ['Dry by', '15:00']],
    ['RainMedium', ['Rain at 19:00', '4.1 mm over 12 h', 'Now', '14:00', '17:00', '20:00']],
    ['PhotoSmall', ['No photo yet', 'Damp · Dry by 15:00', 'Updated 11:05']],
    ['EverythingMedium', ['Damp · Dry by 15:00', 'Now', '17:00', '23:00', '05:00']],
  ])('%s follows the 24-hour switch of an en-US phone', async (widgetName, expectedTexts) => {
    setSystemLocale({ languageTags: ['en-US'], uses24hourClock: true });

    expect(await drawTexts(widgetName)).toEqual(['Skatepark de Monsanto', ...expectedTexts]);
  });

  test("uses the app's language and units", async () => {
    useSettingsStore.setState({ language: 'pt', unitSystem: 'imperial' });

    expect(await drawTexts('RainSmall')).toContain('0,16 pol. em 12 h');
  });

  test('a system font scale of 200% cannot enlarge the text past its frame', async () => {
    const texts = listWidgetProps(await runTask('StatusSmall'), 'TextWidget');

    expect(texts.map((props) => props.allowFontScaling)).toEqual([false, false, false, false]);
  });
});

describe('states', () => {
  test('asks for a spot, and opens the set-up screen, when none is picked', async () => {
    const tree = await runTask('StatusSmall', { widgetId: 2, widgetAction: 'WIDGET_ADDED' });

    expect(listWidgetTexts(tree)).toEqual(['Enxuto', 'Choose a spot', 'Tap to set up']);
    expect(tree.props.clickActionData).toEqual({ uri: 'enxuto://widgets' });
  });

  test('says that the spot was removed, also when offline later', async () => {
    await runTask('StatusSmall');
    api.routes[TIMELINE_ROUTE] = () => createErrorResponse(404, 'spot_not_found');
    await disconnectUntil(NOW);

    expect(await drawTexts('StatusSmall')).toContain('Spot removed');
  });

  test('says that it never loaded', async () => {
    api.routes[TIMELINE_ROUTE] = failWithNetworkError;

    expect(await drawTexts('StatusSmall')).toContain('Not loaded yet');
  });

  test.each(['StatusSmall', 'EverythingMedium', 'RainLockScreen'])(
    '%s shows its update time when offline',
    async (widgetName) => {
      await disconnectUntil(NOW + HOUR_MS);

      expect(await drawTexts(widgetName)).toContain('Offline · 11:05');
    },
  );

  test('replaces a corrupt cached timeline', async () => {
    await AsyncStorage.setItem('enxuto.widgetSnapshot.1.monsanto', '{"timeline":{"na');

    expect(await drawTexts('StatusSmall')).toContain('Damp');
  });

  test('paints the cached timeline while a request stalls', async () => {
    await runTask('StatusSmall');
    api.routes[TIMELINE_ROUTE] = createPendingPromise;

    void runTask('RainSmall');
    await jest.advanceTimersByTimeAsync(0);

    expect(listWidgetTexts(getWidgetTree())).toContain('Rain at 19:00');
  });

  test.each([
    ['2027-07-10T23:50:00+01:00', '~03:00 tmrw'],
    ['2027-07-11T00:00:00+01:00', 'Dry by 03:00'],
    ['2027-07-12T23:50:00+01:00', 'Out of date'],
  ])('at %s, without a network, shows "%s"', async (time, expectedText) => {
    const midnight = Date.parse('2027-07-11T00:00:00+01:00');
    const todayEntry = createEntry({ outlook: createDryingOutlook('today', '03:00') }, midnight);
    api.routes[TIMELINE_ROUTE] = createTimeline({ entries: [tomorrowEntry, todayEntry] });
    await disconnectUntil(Date.parse(time));

    expect(await drawTexts('StatusSmall')).toContain(expectedText);
  });

  test("shows the first entry when the phone's clock is behind", async () => {
    jest.setSystemTime(NOW - HOUR_MS);

    expect(await drawTexts('StatusSmall')).toContain('Damp');
  });
});

describe('photo', () => {
  beforeEach(() => {
    api.routes[TIMELINE_ROUTE] = createPhotoTimeline();
  });

  test('stays visible offline, in its own aspect ratio', async () => {
    await disconnectUntil(NOW);

    expect(listWidgetProps(await runTask('PhotoMedium'), 'ImageWidget')).toMatchObject([
      { image: { uri: 'data:image/jpeg;base64,/9j/' }, imageWidth: 248, imageHeight: 330 },
    ]);
  });

  test('leaves the widget and the cache at its expiry, without a network', async () => {
    await disconnectUntil(NOW + HOUR_MS);

    expect(await drawTexts('PhotoSmall')).toContain('Photo expired');
    expect(await readStorage()).not.toContain('base64');
  });

  test('is downloaded once', async () => {
    await runTask('PhotoSmall');
    await runTask('PhotoSmall');

    expect(findRequests(api, THUMBNAIL_ROUTE)).toHaveLength(1);
  });

  test.each([
    ['on the Lock Screen', 'PhotoLockScreen', () => {}],
    ['after a failed download', 'PhotoSmall', () => delete api.routes[THUMBNAIL_ROUTE]],
    [
      'once flagged',
      'PhotoSmall',
      () => useHiddenReportsStore.setState({ reportIds: ['report-1'] }),
    ],
  ])('is replaced by text %s', async (_, widgetName, arrangeState) => {
    arrangeState();

    const tree = await runTask(widgetName);

    expect(listWidgetProps(tree, 'ImageWidget')).toEqual([]);
    expect(tree.props.accessibilityLabel).toContain('Photo · 12:10 yesterday');
  });
});

describe('actions', () => {
  test('a tap opens the spot', async () => {
    expect((await runTask('StatusSmall')).props).toMatchObject({
      accessibilityLabel: 'Skatepark de Monsanto, Damp, Dry by 15:00, Updated 11:05',
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'enxuto://spot/monsanto' },
    });
  });

  test('the refresh button fetches with the app closed', async () => {
    const [button] = listWidgetProps(await runTask('StatusLockScreen'), 'LinearLayoutWidget');
    api.routes[TIMELINE_ROUTE] = createTimeline({ entries: [tomorrowEntry] });

    const click = { widgetAction: 'WIDGET_CLICK', clickAction: button.clickAction };

    expect(button).toMatchObject({ accessibilityLabel: 'Refresh', width: 44, height: 44 });
    expect(await drawTexts('StatusLockScreen', click)).toContain('~03:00 tmrw');
  });

  test('an update reschedules the dry alerts', async () => {
    useAlertsStore.setState({ alerts: [{ spotId: 'monsanto', notifyAt: null }] });
    api.routes['GET /estimates'] = [createEstimate({ states: ['damp', 'damp', 'dry'] })];

    await runTask('StatusSmall');

    expect(useAlertsStore.getState().alerts[0].notifyAt).toBe(Date.parse('2027-07-10T13:00+01:00'));
  });

  test.each([
    ['a new widget takes the pinned spot', 2, 'Parque Expo'],
    ['an existing widget ignores the pinned spot', 1, 'Skatepark de Monsanto'],
  ])('%s', async (_, widgetId, expectedName) => {
    api.routes['GET /spots/expo/widget-timeline'] = createTimeline({ name: 'Parque Expo' });
    useWidgetStore.setState({ pinnedSpotId: 'expo' });

    expect(await drawTexts('StatusSmall', { widgetId })).toContain(expectedName);
  });

  test("deleting a widget erases its spot and that spot's timeline", async () => {
    await runTask('StatusSmall');

    await runTask('StatusSmall', { widgetAction: 'WIDGET_DELETED' });

    expect(await readStorage()).not.toMatch(/monsanto/i);
  });

  test('deleting a widget keeps the timeline that another widget uses', async () => {
    await setWidgetSpotId('2', 'monsanto');
    await disconnectUntil(NOW);

    await runTask('StatusSmall', { widgetAction: 'WIDGET_DELETED' });

    expect(await drawTexts('StatusSmall', { widgetId: 2 })).toContain('Damp');
  });
});
