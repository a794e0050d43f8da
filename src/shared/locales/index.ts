import type { MakePlural } from 'i18n-js';
import * as pluralizers from 'make-plural';

import { ar } from './ar';
import { cs } from './cs';
import { da } from './da';
import { de } from './de';
import { en } from './en';
import { fi } from './fi';
import { hu } from './hu';
import { ja } from './ja';
import { nb } from './nb';
import { pl } from './pl';
import { pt } from './pt';
import { ru } from './ru';
import type { Translations } from './types';
import { uk } from './uk';

export const LANGUAGES = [
  'ar',
  'cs',
  'da',
  'de',
  'en',
  'fi',
  'hu',
  'ja',
  'nb',
  'pl',
  'pt',
  'ru',
  'uk',
] as const;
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
  cs: {
    nativeName: 'Čeština',
    intlLocale: 'cs',
    script: 'Latn',
    pluralizer: pluralizers.cs,
    translations: cs,
  },
  da: {
    nativeName: 'Dansk',
    intlLocale: 'da',
    script: 'Latn',
    pluralizer: pluralizers.da,
    translations: da,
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
  hu: {
    nativeName: 'Magyar',
    intlLocale: 'hu',
    script: 'Latn',
    pluralizer: pluralizers.hu,
    translations: hu,
  },
  ja: {
    nativeName: '日本語',
    intlLocale: 'ja',
    script: 'Jpan',
    pluralizer: pluralizers.ja,
    translations: ja,
  },
  nb: {
    nativeName: 'Norsk bokmål',
    intlLocale: 'nb',
    script: 'Latn',
    pluralizer: pluralizers.nb,
    translations: nb,
  },
  pl: {
    nativeName: 'Polski',
    intlLocale: 'pl',
    script: 'Latn',
    pluralizer: pluralizers.pl,
    translations: pl,
  },
  pt: {
    nativeName: 'Português',
    intlLocale: 'pt-PT',
    script: 'Latn',
    pluralizer: pluralizers.pt_PT,
    translations: pt,
  },
  ru: {
    nativeName: 'Русский',
    intlLocale: 'ru',
    script: 'Cyrl',
    pluralizer: pluralizers.ru,
    translations: ru,
  },
  uk: {
    nativeName: 'Українська',
    intlLocale: 'uk',
    script: 'Cyrl',
    pluralizer: pluralizers.uk,
    translations: uk,
  },
};
