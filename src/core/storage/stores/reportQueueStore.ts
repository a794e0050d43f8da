import * as v from 'valibot';

import { groundStateValues, languageValues, reportTagValues } from '@/core/api/generated/schema';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

const sendFailureSchema = v.picklist([
  'unreachable',
  'photoRejected',
  'tooSoon',
  'rateLimited',
  'tooOld',
  'spotRemoved',
  'refused',
]);

const queuedReportSchema = v.object({
  id: v.string(),
  spotId: v.string(),
  spotName: v.fallback(v.string(), ''),
  state: v.picklist(groundStateValues),
  tags: createLenientArraySchema(v.picklist(reportTagValues)),
  note: v.fallback(v.string(), ''),
  noteLang: v.fallback(v.picklist(languageValues), 'en'),
  /** Relative paths in PhotoStorage. */
  photoPaths: createLenientArraySchema(v.string()),
  /** Epoch milliseconds on the phone's clock. */
  observedAt: v.number(),
  failedAttemptCount: v.fallback(v.number(), 0),
  /** Null while the report is waiting or being sent. */
  failure: v.fallback(v.nullable(sendFailureSchema), null),
});

export type SendFailure = v.InferOutput<typeof sendFailureSchema>;
export type QueuedReport = v.InferOutput<typeof queuedReportSchema>;

export const useReportQueueStore = createPersistedStore({
  name: 'reportQueue',
  schema: v.object({
    /** Oldest first. */
    queuedReports: createLenientArraySchema(queuedReportSchema),
    /** The sent reports that the 10-minute limit needs. */
    sentReports: createLenientArraySchema(v.pick(queuedReportSchema, ['spotId', 'observedAt'])),
  }),
});
