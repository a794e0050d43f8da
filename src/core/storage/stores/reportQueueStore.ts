import * as z from 'zod';

import { groundStateValues, languageValues, reportTagValues } from '@/core/api/generated/schema';

import { createLenientArraySchema, createPersistedStore } from '../createPersistedStore';

const sendFailureSchema = z.enum([
  'unreachable',
  'photoRejected',
  'tooSoon',
  'rateLimited',
  'tooOld',
  'spotRemoved',
  'refused',
]);

const queuedReportSchema = z.object({
  id: z.string(),
  spotId: z.string(),
  spotName: z.string().catch(''),
  state: z.enum(groundStateValues),
  tags: createLenientArraySchema(z.enum(reportTagValues)),
  note: z.string().catch(''),
  noteLang: z.enum(languageValues).catch('en'),
  /** Relative paths in PhotoStorage. */
  photoPaths: createLenientArraySchema(z.string()),
  /** Epoch milliseconds on the phone's clock. */
  observedAt: z.number(),
  failedAttemptCount: z.number().catch(0),
  /** Null while the report is waiting or being sent. */
  failure: sendFailureSchema.nullable().catch(null),
});

export type SendFailure = z.infer<typeof sendFailureSchema>;
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export const useReportQueueStore = createPersistedStore({
  name: 'reportQueue',
  schema: z.object({
    /** Oldest first. */
    queuedReports: createLenientArraySchema(queuedReportSchema),
    /** The sent reports that the 10-minute limit needs. */
    sentReports: createLenientArraySchema(
      queuedReportSchema.pick({ spotId: true, observedAt: true }),
    ),
  }),
});
