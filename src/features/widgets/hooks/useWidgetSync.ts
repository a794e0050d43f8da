import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useFavouritesStore } from '@/core/storage/stores/favouritesStore';
import { useWidgetStore } from '@/core/storage/stores/widgetStore';

/** Reloads the widgets on launch, when their settings change, and on leaving or resuming the app. */
export function useWidgetSync(): void {
  const { widgetHost } = useAdapters();
  const localizer = useLocalizer();
  const favouriteIds = useFavouritesStore((state) => state.spotIds);
  const pinnedSpotId = useWidgetStore((state) => state.pinnedSpotId);

  useEffect(() => {
    void widgetHost.reloadWidgets();
  }, [widgetHost, localizer, favouriteIds, pinnedSpotId]);

  useEffect(() => focusManager.subscribe(() => void widgetHost.reloadWidgets()), [widgetHost]);
}
