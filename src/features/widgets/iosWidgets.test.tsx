import { focusManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { useSettingsStore } from '@/core/storage/stores/settingsStore';
import { useWidgetStore } from '@/core/storage/stores/widgetStore';
import { createTestAdapters } from '@test/createTestAdapters';
import { setSystemLocale } from '@test/device';
import { advanceTime, renderApp } from '@test/renderApp';
import { returnToForeground } from '@test/userActions';

import { registerWidgets } from './registerWidgets';

const userDefaults = new Map();
const nativeModule = {
  setString: (key, value, group) => userDefaults.set(`${group}/${key}`, value),
  get: (key, group) => userDefaults.get(`${group}/${key}`) ?? null,
  remove: (key, group) => userDefaults.delete(`${group}/${key}`),
  reloadWidget: jest.fn(),
};
// The library looks for its native module once, when it is loaded.
globalThis.expo.modules.ExtensionStorage = nativeModule;
const { createIosWidgetHost } = jest.requireActual(
  '@/core/adapters/widgetHost/createIosWidgetHost',
);

function readSharedSettings() {
  return JSON.parse(userDefaults.get('group.app.enxuto/settings'));
}

async function reportInstalledWidgets(widgets) {
  userDefaults.set('group.app.enxuto/installedWidgets', JSON.stringify(widgets));
  await advanceTime(3_100);
}

beforeEach(async () => {
  const widgetHost = createIosWidgetHost();
  registerWidgets({ ...createTestAdapters(), widgetHost });
  await renderApp('/widgets', { adapters: { widgetHost } });
});

test('writes the settings to the App Group and reloads the widgets on launch', () => {
  expect(readSharedSettings()).toEqual({
    apiUrl: 'https://api.test',
    labels: expect.objectContaining({ 'dryAtShort.tomorrow': ['~{short} tmrw'] }),
    favouriteSpotIds: [],
    hiddenReportIds: [],
    pinnedSpotId: null,
    isRightToLeft: false,
    usesSerifHeadline: true,
  });
  expect(nativeModule.reloadWidget).toHaveBeenCalledTimes(1);
});

test.each([
  [{ language: 'pt' }, useSettingsStore, { labels: { 'state:dry': ['Seco'] } }],
  [{ unitSystem: 'imperial' }, useSettingsStore, { labels: { 'rainMm:5': ['0.20 in'] } }],
  [{ spotIds: ['monsanto'] }, useFavouritesStore, { favouriteSpotIds: ['monsanto'] }],
  [{ pinnedSpotId: 'monsanto' }, useWidgetStore, { pinnedSpotId: 'monsanto' }],
])('rewrites the settings after the change %j', async (change, store, expectedSettings) => {
  await act(() => store.setState(change));

  expect(readSharedSettings()).toMatchObject(expectedSettings);
});

test('rewrites the settings when the app resumes with another clock format', async () => {
  act(() => focusManager.setFocused(false));
  setSystemLocale({ uses24hourClock: false });

  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(readSharedSettings().labels['minuteOfDay:180']).toEqual(['3:00 AM', '3 AM']);
});

test('lists the widgets that the extension reports', async () => {
  await reportInstalledWidgets([
    { kind: 'rain', style: 'lockScreen' },
    { kind: 'photo', style: 'small', spotId: 'removed' },
  ]);

  expect(screen.getByText('Rain · Lock Screen')).toBeOnTheScreen();
  expect(screen.getByText('Spot removed')).toBeOnTheScreen();
});

test('empties the list when the extension no longer runs', async () => {
  await reportInstalledWidgets([{ kind: 'rain', style: 'small', spotId: 'monsanto' }]);

  await returnToForeground();

  expect(screen.queryByRole('heading', { name: 'Your widgets' })).not.toBeOnTheScreen();
});

test('shows the steps for iOS, which has no pin request', () => {
  expect(screen.getByText(/tap Edit Widget/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add widget/ })).not.toBeOnTheScreen();
});
