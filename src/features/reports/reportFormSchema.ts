import * as v from 'valibot';

import { constraints } from '@/core/api/generated/constraints';
import { groundStateValues, reportTagValues } from '@/core/api/generated/schema';
import type { Translator } from '@/core/i18n/translator';
import { createTextSchema } from '@/shared/forms/textSchemas';

export function createReportFormSchema(t: Translator) {
  return v.object({
    state: v.picklist(groundStateValues, t('reports.stateRequired')),
    tags: v.array(v.picklist(reportTagValues)),
    note: createTextSchema(constraints.ReportForm.note, t),
  });
}

export type ReportFormValues = v.InferOutput<ReturnType<typeof createReportFormSchema>>;
