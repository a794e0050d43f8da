import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { setWidgetSpotId, useWidgetStore } from '@/core/storage/stores/widgetStore';
import { createSpot } from '@test/factories';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';
import {
  createTimeline,
  createWidgetInfo,
  getWidgetTree,
  installAndroidWidgets,
  listWidgetTexts,
  nativeWidgetModule,
  startAndroidWidgets,
  TIMELINE_ROUTE,
} from '@test/widgets';

const defaultRoutes = {
  'GET /spots': [createSpot(), createSpot({ id: 'tejo', name: 'Tejo Park' })],
  'GET /spots/tejo/widget-timeline': createTimeline({ name: 'Tejo Park' }),
  [TIMELINE_ROUTE]: createTimeline(),
};

async function renderOnAndroid(url, { widgets = [], routes = {} } = {}) {
  const { widgetHost } = startAndroidWidgets();
  installAndroidWidgets(...widgets);
  await renderApp(url, { routes: { ...defaultRoutes, ...routes }, adapters: { widgetHost } });
  await advanceTime();
}

test('tab 3 previews the selected kind in three styles, for the first favourite', async () => {
  useFavouritesStore.setState({ spotIds: ['tejo'] });
  await renderOnAndroid('/favourites');

  fireEvent.press(screen.getByRole('radio', { name: 'Rain' }));

  expect(screen.getAllByRole('img', { name: /^Tejo Park, Rain at 19:00/ })).toHaveLength(3);
});

test('offers a retry when the preview fails to load', async () => {
  await renderOnAndroid('/widgets', { routes: { [TIMELINE_ROUTE]: undefined } });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('"Pin to widget" makes the spot the default and leads to the steps', async () => {
  await renderOnAndroid('/spot/tejo');

  await pressControl('Pin to widget');

  expect(useWidgetStore.getState().pinnedSpotId).toBe('tejo');
  expect(screen.getByText('Find Enxuto and drag a widget into place.')).toBeOnTheScreen();
});

test('adding a widget asks the launcher to pin it with the previewed spot', async () => {
  nativeWidgetModule.requestPinWidget.mockResolvedValue(true);
  await renderOnAndroid('/widgets');

  fireEvent.press(screen.getByRole('radio', { name: 'When it dries' }));
  await pressControl('Add widget · Medium');

  expect(nativeWidgetModule.requestPinWidget).toHaveBeenCalledWith('DryTimeMedium');
  expect(useWidgetStore.getState().pinnedSpotId).toBe('monsanto');
});

test('points to the steps when the launcher cannot pin', async () => {
  nativeWidgetModule.requestPinWidget.mockResolvedValue(false);
  await renderOnAndroid('/widgets');

  await pressControl('Add widget · Small');

  expect(screen.getByText(/Follow the steps below/)).toBeOnTheScreen();
});

test("changing an installed widget's spot redraws it", async () => {
  await setWidgetSpotId('1', 'monsanto');
  await renderOnAndroid('/widgets', { widgets: [createWidgetInfo('RainSmall')] });

  await pressControl('Rain · Small');
  await pressControl(/Tejo Park/);

  expect(screen.getByRole('button', { name: 'Rain · Small' })).toHaveTextContent(/Tejo Park/);
  expect(listWidgetTexts(getWidgetTree())).toContain('Tejo Park');
});

test('clearing local data unsets the widgets and erases their cache', async () => {
  await setWidgetSpotId('1', 'monsanto');
  await renderOnAndroid('/settings', { widgets: [createWidgetInfo('RainSmall')] });

  await pressControl(/Clear local data/);
  await pressControl(/^Clear/);

  expect(listWidgetTexts(getWidgetTree())).toContain('Choose a spot');
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('widgetSnapshot');
});
