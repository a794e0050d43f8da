import * as z from 'zod';

import { constraints } from '@/core/api/generated/constraints';
import { groundStateValues, reportTagValues } from '@/core/api/generated/schema';
import { countCodePoints } from '@/shared/text';

export const MAX_NOTE_LENGTH = constraints.ReportForm.note.maxLength;

export const reportFormSchema = z.object({
  state: z.enum(groundStateValues),
  tags: z.array(z.enum(reportTagValues)),
  note: z
    .string()
    .trim()
    .refine((note) => countCodePoints(note) <= MAX_NOTE_LENGTH),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;
