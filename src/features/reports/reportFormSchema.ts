import * as z from 'zod';

import { constraints } from '@/core/api/generated/constraints';
import { groundStateValues, reportTagValues } from '@/core/api/generated/schema';
import type { Translator } from '@/core/i18n/translator';
import { createTextSchema } from '@/shared/forms/textSchemas';

export function createReportFormSchema(t: Translator) {
  return z.object({
    state: z.enum(groundStateValues, t('reports.stateRequired')),
    tags: z.array(z.enum(reportTagValues)),
    note: createTextSchema(constraints.ReportForm.note, t),
  });
}

export type ReportFormValues = z.infer<ReturnType<typeof createReportFormSchema>>;
