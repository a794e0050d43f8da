import * as v from 'valibot';

import { createPersistedStore } from '../createPersistedStore';

export const useWidgetStore = createPersistedStore({
  name: 'widgets',
  schema: v.object({
    /** The spot that a newly added widget shows. */
    pinnedSpotId: v.fallback(v.nullable(v.string()), null),
    /** Android only: WidgetKit stores each iOS widget's spot itself. Null until one is chosen. */
    spotIdsByWidgetId: v.fallback(
      v.record(v.string(), v.fallback(v.nullable(v.string()), null)),
      {},
    ),
  }),
});

export function getWidgetSpotId(widgetId: string): string | null {
  return useWidgetStore.getState().spotIdsByWidgetId[widgetId] ?? null;
}

export async function setWidgetSpotId(widgetId: string, spotId: string | null): Promise<void> {
  await useWidgetStore.setState(({ spotIdsByWidgetId }) => ({
    spotIdsByWidgetId: { ...spotIdsByWidgetId, [widgetId]: spotId },
  }));
}
