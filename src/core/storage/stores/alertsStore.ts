import * as v from 'valibot';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

const alertSchema = v.object({
  spotId: v.string(),
  /** The time of the scheduled notification; null while the forecast has no suitable window. */
  notifyAt: v.nullable(v.number()),
  /** The `computedAt` of the estimate that gave `notifyAt`. */
  estimateComputedAt: v.fallback(v.number(), 0),
});

export type DryAlert = v.InferOutput<typeof alertSchema>;

export const useAlertsStore = createPersistedStore({
  name: 'alerts',
  schema: v.object({ alerts: createLenientArraySchema(alertSchema) }),
});
