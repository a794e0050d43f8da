import type { WidgetInstance } from '@/core/adapters/widgetHost/WidgetHost';
import { getCurrentLocalizer } from '@/core/i18n/localizer';
import { hydratePersistedStores } from '@/core/storage/persistedStores';
import { useHiddenReportsStore } from '@/core/storage/stores/hiddenReportsStore';
import {
  getWidgetSpotId,
  setWidgetSpotId,
  useWidgetStore,
} from '@/core/storage/stores/widgetStore';

import { drawWidget } from './layout/drawWidget';
import { fetchSnapshot } from './snapshot';
import { deleteUnusedSnapshots, readSnapshot, writeSnapshot } from './snapshotCache';

/** Paints the widget's current spot from the cache. */
async function paintWidget(widget: WidgetInstance, isOffline = false): Promise<void> {
  const spotId = getWidgetSpotId(widget.id);
  const snapshot = spotId === null ? null : await readSnapshot(spotId);
  const hiddenReportIds = useHiddenReportsStore.getState().reportIds;
  const data = { spotId, snapshot, isOffline, hiddenReportIds };
  await widget.paint(drawWidget(widget, data, Date.now(), getCurrentLocalizer()));
}

export async function updateWidget(widget: WidgetInstance): Promise<void> {
  await hydratePersistedStores();
  const { spotIdsByWidgetId, pinnedSpotId } = useWidgetStore.getState();
  if (!(widget.id in spotIdsByWidgetId)) {
    await setWidgetSpotId(widget.id, pinnedSpotId);
  }
  // Painting first advances the widget to the current hour even if the request stalls.
  await paintWidget(widget);
  const spotId = getWidgetSpotId(widget.id);
  if (spotId !== null) {
    const snapshot = await fetchSnapshot(spotId, await readSnapshot(spotId)).catch(() => null);
    if (snapshot) {
      await writeSnapshot(spotId, snapshot);
    }
    await paintWidget(widget, snapshot === null);
  }
  await deleteUnusedSnapshots();
}

export async function deleteWidget(widgetId: string): Promise<void> {
  await hydratePersistedStores();
  await useWidgetStore.setState(({ spotIdsByWidgetId }) => ({
    spotIdsByWidgetId: Object.fromEntries(
      Object.entries(spotIdsByWidgetId).filter(([id]) => id !== widgetId),
    ),
  }));
  await deleteUnusedSnapshots();
}
