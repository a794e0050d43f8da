import type {
  WidgetDelegate,
  WidgetHost,
  WidgetInstance,
} from '@/core/adapters/widgetHost/WidgetHost';
import { getWidgetSpotId } from '@/core/storage/stores/widgetStore';

/** An Android launcher that accepts every pin request and shows nothing. */
export function createMemoryWidgetHost(): WidgetHost {
  const widgets: WidgetInstance[] = [];
  let registeredDelegate: WidgetDelegate | undefined;

  async function reloadWidgets(): Promise<void> {
    await Promise.all(widgets.map((widget) => registeredDelegate?.updateWidget(widget)));
  }

  return {
    platform: 'android',
    registerDelegate: (delegate) => {
      registeredDelegate = delegate;
    },
    reloadWidgets,
    listWidgets: async () =>
      widgets.map(({ id, kind, style }) => ({ id, kind, style, spotId: getWidgetSpotId(id) })),
    requestPin: async (type) => {
      widgets.push({ ...type, id: String(Date.now()), width: 0, height: 0, paint: () => {} });
      await reloadWidgets();
      return true;
    },
  };
}
