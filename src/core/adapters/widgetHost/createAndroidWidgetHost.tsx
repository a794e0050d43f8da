import type { ReactElement } from 'react';
import {
  getWidgetInfo,
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';

import { getWidgetSpotId } from '@/core/storage/stores/widgetStore';

import { AndroidWidgetView } from './AndroidWidgetView';
import type { WidgetDelegate, WidgetHost, WidgetInstance } from './WidgetHost';
import { getProviderName, WIDGET_TYPES, type WidgetType } from './widgetTypes';

function getWidgetType({ widgetName }: WidgetInfo): WidgetType {
  const widgetType = WIDGET_TYPES.find((type) => getProviderName(type) === widgetName);
  if (!widgetType) {
    throw new Error(`widgetName ${widgetName} is not a provider of this app`);
  }
  return widgetType;
}

function createInstance(
  info: WidgetInfo,
  renderWidget: (view: ReactElement) => Promise<void> | void,
): WidgetInstance {
  return {
    ...getWidgetType(info),
    id: String(info.widgetId),
    width: info.width,
    height: info.height,
    paint: (drawing) => renderWidget(<AndroidWidgetView drawing={drawing} />),
  };
}

async function listWidgetInfo(): Promise<WidgetInfo[]> {
  return (await Promise.all(WIDGET_TYPES.map(getProviderName).map(getWidgetInfo))).flat();
}

export function createAndroidWidgetHost(): WidgetHost {
  let registeredDelegate: WidgetDelegate | undefined;

  function registerDelegate(delegate: WidgetDelegate): void {
    registeredDelegate = delegate;
    // The library opens links itself, so the only click that arrives here is the refresh button.
    registerWidgetTaskHandler(({ widgetAction, widgetInfo, renderWidget }) =>
      widgetAction === 'WIDGET_DELETED'
        ? delegate.deleteWidget(String(widgetInfo.widgetId))
        : delegate.updateWidget(createInstance(widgetInfo, renderWidget)),
    );
    registerWidgetConfigurationScreen(({ widgetInfo, renderWidget, setResult }) => (
      <delegate.ConfigurationScreen
        widget={createInstance(widgetInfo, renderWidget)}
        onFinish={setResult}
      />
    ));
  }

  async function reloadWidget(info: WidgetInfo): Promise<void> {
    const widget = createInstance(info, (view) =>
      requestWidgetUpdateById({ ...info, renderWidget: () => view }),
    );
    await registeredDelegate?.updateWidget(widget);
  }

  return {
    platform: 'android',
    registerDelegate,
    reloadWidgets: async () => {
      await Promise.all((await listWidgetInfo()).map(reloadWidget));
    },
    listWidgets: async () =>
      (await listWidgetInfo()).map((info) => {
        const id = String(info.widgetId);
        return { ...getWidgetType(info), id, spotId: getWidgetSpotId(id) };
      }),
    requestPin: (type) => requestPinWidget({ widgetName: getProviderName(type) }),
  };
}
