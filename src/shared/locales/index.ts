import type { MakePlural } from 'i18n-js';
import * as pluralizers from 'make-plural';

import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { fi } from './fi';
import { ja } from './ja';
import { pt } from './pt';
import type { Translations } from './types';

export const LANGUAGES = ['ar', 'de', 'en', 'fi', 'ja', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

type LocaleDefinition = {
  nativeName: string;
  /** The BCP 47 tag for `Intl` formatters. */
  intlLocale: string;
  /** The ISO 15924 code. The headline font covers only `Latn`. */
  script: string;
  pluralizer: MakePlural;
  translations: Translations;
};

export const locales: Record<Language, LocaleDefinition> = {
  ar: {
    nativeName: 'العربية',
    intlLocale: 'ar-u-nu-latn',
    script: 'Arab',
    pluralizer: pluralizers.ar,
    translations: ar,
  },
  de: {
    nativeName: 'Deutsch',
    intlLocale: 'de',
    script: 'Latn',
    pluralizer: pluralizers.de,
    translations: de,
  },
  en: {
    nativeName: 'English',
    intlLocale: 'en',
    script: 'Latn',
    pluralizer: pluralizers.en,
    translations: en,
  },
  fi: {
    nativeName: 'Suomi',
    intlLocale: 'fi',
    script: 'Latn',
    pluralizer: pluralizers.fi,
    translations: fi,
  },
  ja: {
    nativeName: '日本語',
    intlLocale: 'ja',
    script: 'Jpan',
    pluralizer: pluralizers.ja,
    translations: ja,
  },
  pt: {
    nativeName: 'Português',
    intlLocale: 'pt-PT',
    script: 'Latn',
    pluralizer: pluralizers.pt_PT,
    translations: pt,
  },
};
