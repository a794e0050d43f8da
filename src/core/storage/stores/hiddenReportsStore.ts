import * as z from 'zod';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

/** The reports that were flagged on this phone. */
export const useHiddenReportsStore = createPersistedStore({
  name: 'hiddenReports',
  schema: z.object({ reportIds: createLenientArraySchema(z.string()) }),
});
