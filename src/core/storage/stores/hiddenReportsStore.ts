import * as v from 'valibot';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

/** The reports that were flagged on this phone. */
export const useHiddenReportsStore = createPersistedStore({
  name: 'hiddenReports',
  schema: v.object({ reportIds: createLenientArraySchema(v.string()) }),
});
