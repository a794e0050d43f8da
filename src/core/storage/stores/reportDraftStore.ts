import * as v from 'valibot';

import { groundStateValues, reportTagValues } from '@/core/api/generated/schema';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

const reportDraftSchema = v.object({
  spotId: v.string(),
  values: v.object({
    state: v.optional(v.picklist(groundStateValues)),
    tags: createLenientArraySchema(v.picklist(reportTagValues)),
    note: v.fallback(v.string(), ''),
  }),
  /** Each `path` is relative, in PhotoStorage. */
  photos: createLenientArraySchema(
    v.object({ path: v.string(), width: v.number(), height: v.number() }),
  ),
  /** Epoch milliseconds on the phone's clock. */
  savedAt: v.number(),
});

export type ReportDraft = v.InferOutput<typeof reportDraftSchema>;

/** The report form while it adds photos: Android can kill the app behind the camera or picker. */
export const useReportDraftStore = createPersistedStore({
  name: 'reportDraft',
  schema: v.object({ draft: v.fallback(v.nullable(reportDraftSchema), null) }),
});
