import * as z from 'zod';

import { createPersistedStore } from '../createPersistedStore';

export const useWidgetStore = createPersistedStore({
  name: 'widgets',
  schema: z.object({
    /** The spot that a newly added widget shows. */
    pinnedSpotId: z.string().nullable().catch(null),
    /** Android only: WidgetKit stores each iOS widget's spot itself. Null until one is chosen. */
    spotIdsByWidgetId: z.record(z.string(), z.string().nullable().catch(null)).catch({}),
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
