import type { Adapters } from '@/core/adapters/Adapters';
import type { SharedWidgetSettings } from '@/core/adapters/widgetHost/WidgetHost';
import { API_URL } from '@/core/config/apiUrl';
import { getCurrentLocalizer } from '@/core/i18n/localizer';
import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { useHiddenReportsStore } from '@/core/storage/stores/hiddenReportsStore';
import { useWidgetStore } from '@/core/storage/stores/widgetStore';
import { refreshAlerts } from '@/features/alerts/alertScheduling';
import { memoizeFunction } from '@/shared/memoize';

import { WidgetConfigurationScreen } from './components/WidgetConfigurationScreen';
import { buildLabelTable } from './labels';
import { getScriptOptions } from './layout/drawWidget';
import { deleteWidget, updateWidget } from './updateWidget';

const getLabelTable = memoizeFunction(buildLabelTable);

function buildSharedSettings(): SharedWidgetSettings {
  const localizer = getCurrentLocalizer();
  return {
    apiUrl: API_URL,
    labels: getLabelTable(localizer),
    favouriteSpotIds: useFavouritesStore.getState().spotIds,
    hiddenReportIds: useHiddenReportsStore.getState().reportIds,
    pinnedSpotId: useWidgetStore.getState().pinnedSpotId,
    ...getScriptOptions(localizer.language),
  };
}

export function registerWidgets({ widgetHost, notificationScheduler }: Adapters): void {
  widgetHost.registerDelegate({
    buildSharedSettings,
    updateWidget: async (widget) => {
      // After a failed request, the alerts keep their scheduled times.
      const alertRefresh = refreshAlerts(notificationScheduler).catch(() => {});
      await Promise.all([updateWidget(widget), alertRefresh]);
    },
    deleteWidget,
    ConfigurationScreen: WidgetConfigurationScreen,
  });
}
