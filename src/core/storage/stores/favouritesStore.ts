import * as z from 'zod';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

export const useFavouritesStore = createPersistedStore({
  name: 'favourites',
  schema: z.object({ spotIds: createLenientArraySchema(z.string()) }),
});
