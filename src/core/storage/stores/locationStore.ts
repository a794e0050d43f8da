import * as v from 'valibot';

import { createPersistedStore } from '../createPersistedStore';

export const useLocationStore = createPersistedStore({
  name: 'location',
  schema: v.object({
    /** `unset` until the user has been asked for location. */
    preference: v.fallback(v.picklist(['unset', 'on', 'off']), 'unset'),
    lastPosition: v.fallback(v.nullable(v.object({ lat: v.number(), lon: v.number() })), null),
  }),
});
