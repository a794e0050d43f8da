import * as v from 'valibot';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

export const useFavouritesStore = createPersistedStore({
  name: 'favourites',
  schema: v.object({ spotIds: createLenientArraySchema(v.string()) }),
});
