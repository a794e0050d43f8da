import { fireEvent, render, screen } from '@testing-library/react-native';

import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { getWidgetSpotId, setWidgetSpotId } from '@/core/storage/stores/widgetStore';
import { createSpot } from '@test/factories';
import { createErrorResponse, installFakeApi } from '@test/fakeApi';
import { advanceTime } from '@test/renderApp';
import {
  createTimeline,
  createWidgetInfo,
  getWidgetTree,
  listWidgetTexts,
  nativeWidgetModule,
  startAndroidWidgets,
  TIMELINE_ROUTE,
} from '@test/widgets';

const spots = [createSpot({ id: 'almada', name: 'Skatepark de Almada' }), createSpot()];

async function renderConfiguration(routes = {}) {
  installFakeApi({ 'GET /spots': spots, [TIMELINE_ROUTE]: createTimeline(), ...routes });
  const { ConfigurationScreen } = startAndroidWidgets();
  render(<ConfigurationScreen widgetInfo={createWidgetInfo('RainSmall')} />);
  // SafeAreaProvider renders nothing until the system has reported the insets.
  const insets = { top: 24, right: 0, bottom: 24, left: 0 };
  fireEvent(screen.root, 'insetsChange', { nativeEvent: { insets } });
  await advanceTime();
  await advanceTime();
}

test('lists favourites first', async () => {
  useFavouritesStore.setState({ spotIds: ['monsanto'] });

  await renderConfiguration();

  expect(screen.getAllByText(/^Skatepark/).map((element) => element.props.children)).toEqual([
    'Skatepark de Monsanto',
    'Skatepark de Almada',
  ]);
});

test('choosing a spot draws the widget and finishes', async () => {
  await renderConfiguration();

  fireEvent.press(screen.getByText('Skatepark de Monsanto'));
  await advanceTime();

  expect(listWidgetTexts(getWidgetTree())).toContain('Rain at 19:00');
  expect(nativeWidgetModule.finishWidgetConfiguration).toHaveBeenCalledWith(1, 'ok');
});

test("cancelling keeps the widget's spot", async () => {
  await setWidgetSpotId('1', 'almada');
  await renderConfiguration();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(nativeWidgetModule.finishWidgetConfiguration).toHaveBeenCalledWith(1, 'cancel');
  expect(getWidgetSpotId('1')).toBe('almada');
});

test('offers a retry when the spots fail to load', async () => {
  await renderConfiguration({ 'GET /spots': () => createErrorResponse(404, 'not_found') });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
