import * as z from 'zod';

import { createPersistedStore } from '../createPersistedStore';

export const useLocationStore = createPersistedStore({
  name: 'location',
  schema: z.object({
    /** `unset` until the user has been asked for location. */
    preference: z.enum(['unset', 'on', 'off']).catch('unset'),
    lastPosition: z.object({ lat: z.number(), lon: z.number() }).nullable().catch(null),
  }),
});
