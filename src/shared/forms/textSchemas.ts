import * as v from 'valibot';

import type { Translator } from '@/core/i18n/translator';
import { countCodePoints } from '@/shared/text';

type LengthLimits = { minLength?: number; maxLength: number };

/** Normalises and counts text as the server does: trimmed, in NFC and by code point. */
export function createTextSchema(
  { minLength = 0, maxLength }: LengthLimits,
  t: Translator,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.normalize('NFC'),
    v.check(
      (text) => countCodePoints(text) >= minLength,
      minLength > 1 ? t('forms.tooShort', { count: minLength }) : t('forms.required'),
    ),
    v.check((text) => countCodePoints(text) <= maxLength, t('forms.tooLong', { count: maxLength })),
  );
}

/** Like `createTextSchema`, and collapses each run of whitespace to one space. */
export function createLineSchema(limits: LengthLimits, t: Translator): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s+/g, ' ')),
    createTextSchema(limits, t),
  );
}
