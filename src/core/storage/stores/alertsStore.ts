import * as z from 'zod';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

const alertSchema = z.object({
  spotId: z.string(),
  /** The time of the scheduled notification; null while the forecast has no suitable window. */
  notifyAt: z.number().nullable(),
});

export type DryAlert = z.infer<typeof alertSchema>;

export const useAlertsStore = createPersistedStore({
  name: 'alerts',
  schema: z.object({ alerts: createLenientArraySchema(alertSchema) }),
});
