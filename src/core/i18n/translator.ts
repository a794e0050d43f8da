import { I18n, useMakePlural as createPluralizer } from 'i18n-js';

import { type Language, locales } from '@/shared/locales';
import type { TranslationKey } from '@/shared/locales/types';
import { memoizeFunction } from '@/shared/memoize';

export type Translator = (key: TranslationKey, values?: Record<string, string | number>) => string;

export function createTranslator(language: Language): Translator {
  const { translations, pluralizer } = locales[language];
  const i18n = new I18n({ [language]: translations }, { locale: language });
  i18n.pluralization.register(language, createPluralizer({ pluralizer, includeZero: false }));
  const translateKey = memoizeFunction((key: TranslationKey) => i18n.t(key));
  return (key, values) => (values ? i18n.t(key, values) : translateKey(key));
}
