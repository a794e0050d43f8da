import * as z from 'zod';

import type { Translator } from '@/core/i18n/translator';
import { countCodePoints } from '@/shared/text';

type LengthLimits = { minLength?: number; maxLength: number };

/** Normalises and counts text as the server does: trimmed, in NFC and by code point. */
export function createTextSchema(
  { minLength = 0, maxLength }: LengthLimits,
  t: Translator,
): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(
      (text) => countCodePoints(text) >= minLength,
      minLength > 1 ? t('forms.tooShort', { count: minLength }) : t('forms.required'),
    )
    .refine((text) => countCodePoints(text) <= maxLength, t('forms.tooLong', { count: maxLength }));
}

/** Like `createTextSchema`, and collapses each run of whitespace to one space. */
export function createLineSchema(limits: LengthLimits, t: Translator): z.ZodType<string, string> {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .pipe(createTextSchema(limits, t));
}
