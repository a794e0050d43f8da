// Builds timelines, and drives the real Android widget code from the native module's side.
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createAndroidWidgetHost } from '@/core/adapters/widgetHost/createAndroidWidgetHost';
import { registerHeadlessTasks } from '@/registerHeadlessTasks';

import { createTestAdapters } from './createTestAdapters';
import { HOUR_MS, NOW } from './factories';
import { createTimeLabel, sampleWidgetCondition } from '../dev/sampleWidgetCondition';

export { createDryingOutlook, createTimeLabel } from '../dev/sampleWidgetCondition';
export { AndroidWidget as nativeWidgetModule };

export const LONG_SPOT_NAME = 'Skatepark de Campolide (Bairro da Serra)';
export const TIMELINE_ROUTE = 'GET /spots/monsanto/widget-timeline';

export function createEntry(conditionOverrides = {}, startsAt = NOW) {
  return {
    startsAt: startsAt / 1000,
    condition: { ...sampleWidgetCondition, ...conditionOverrides },
  };
}

/** Appends the out-of-date entry to `entries`. */
export function createTimeline({ entries = [createEntry()], ...overrides } = {}) {
  return {
    name: 'Skatepark de Monsanto',
    nameShort: 'Monsanto',
    photo: null,
    entries: [...entries, { startsAt: (NOW + 25 * HOUR_MS) / 1000, condition: null }],
    ...overrides,
  };
}

/** A timeline whose portrait photo expires in one hour. */
export function createPhotoTimeline(overrides = {}) {
  const expiresAt = NOW + HOUR_MS;
  return createTimeline({
    photo: {
      id: 'photo-1',
      reportId: 'report-1',
      thumbnailUrl: '/photos/photo-1/thumbnail',
      aspectRatio: 0.75,
      expiresAt: expiresAt / 1000,
    },
    entries: [
      createEntry({
        hasPhoto: true,
        photoCaption: createTimeLabel('photoAt', 'yesterday', '12:10'),
      }),
      createEntry({ photoCaption: { phrase: 'photoExpired' } }, expiresAt),
    ],
    ...overrides,
  });
}

export function createWidgetInfo(widgetName, overrides = {}) {
  const width = widgetName.endsWith('Medium') ? 330 : 158;
  const height = widgetName.endsWith('LockScreen') ? 72 : 158;
  return { widgetName, widgetId: 1, width, height, ...overrides };
}

/** The tree that the library last sent to Android for `widgetId`. */
export function getWidgetTree(widgetId = 1) {
  return AndroidWidget.drawWidgetById.mock.calls.findLast(([, , id]) => id === widgetId)[0].light;
}

export function listWidgetProps(tree, type) {
  return tree.children.filter((child) => child.type === type).map((child) => child.props);
}

export function listWidgetTexts(tree) {
  return listWidgetProps(tree, 'TextWidget').map((props) => props.text);
}

/** Does what the entry point does, and returns what it registered with React Native. */
export function startAndroidWidgets() {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  const widgetHost = createAndroidWidgetHost();
  AndroidWidget.getWidgetInfo.mockResolvedValue([]);
  registerHeadlessTasks({ ...createTestAdapters(), widgetHost });
  const task = registerTask.mock.lastCall[1]();

  async function runTask(widgetName, overrides = {}) {
    const taskData = createWidgetInfo(widgetName, { widgetAction: 'WIDGET_UPDATE', ...overrides });
    await task(taskData);
    return getWidgetTree(taskData.widgetId);
  }

  return { widgetHost, runTask, ConfigurationScreen: registerComponent.mock.lastCall[1]() };
}

export function installAndroidWidgets(...widgets) {
  AndroidWidget.getWidgetInfo.mockImplementation(async (name) =>
    widgets.filter(({ widgetName }) => widgetName === name),
  );
}
