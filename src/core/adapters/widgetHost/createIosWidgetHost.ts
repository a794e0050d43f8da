import { ExtensionStorage } from '@bacons/apple-targets';
import * as v from 'valibot';

import { createLenientArraySchema } from '@/core/storage/createPersistedStore';

import type { WidgetDelegate, WidgetHost } from './WidgetHost';
import { WIDGET_KINDS, WIDGET_STYLES } from './widgetTypes';

// targets/widgets/SharedStorage.swift uses the same group and keys.
const APP_GROUP = 'group.app.enxuto';
const SETTINGS_KEY = 'settings';
const INSTALLED_WIDGETS_KEY = 'installedWidgets';

const installedWidgetsSchema = createLenientArraySchema(
  v.object({
    kind: v.picklist(WIDGET_KINDS),
    style: v.picklist(WIDGET_STYLES),
    spotId: v.nullish(v.string(), null),
  }),
);

export function createIosWidgetHost(): WidgetHost {
  const storage = new ExtensionStorage(APP_GROUP);
  let registeredDelegate: WidgetDelegate | undefined;

  return {
    platform: 'ios',
    registerDelegate: (delegate) => {
      registeredDelegate = delegate;
    },
    reloadWidgets: async () => {
      storage.set(SETTINGS_KEY, JSON.stringify(registeredDelegate?.buildSharedSettings()));
      // The extension rewrites the list on each reload, but does not run once no widget is left.
      storage.remove(INSTALLED_WIDGETS_KEY);
      ExtensionStorage.reloadWidget();
    },
    listWidgets: async () =>
      v
        .parse(installedWidgetsSchema, JSON.parse(storage.get(INSTALLED_WIDGETS_KEY) ?? '[]'))
        .map((widget, index) => ({ ...widget, id: String(index) })),
    requestPin: async () => false,
  };
}
