import type { MakePlural } from 'i18n-js';
import * as pluralizers from 'make-plural';

import { ar } from './ar';
import { ca } from './ca';
import { cs } from './cs';
import { da } from './da';
import { de } from './de';
import { el } from './el';
import { en } from './en';
import { es } from './es';
import { fi } from './fi';
import { fr } from './fr';
import { hi } from './hi';
import { hu } from './hu';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nb } from './nb';
import { nl } from './nl';
import { pl } from './pl';
import { pt } from './pt';
import { ro } from './ro';
import { ru } from './ru';
import { sv } from './sv';
import { tr } from './tr';
import type { Translations } from './types';
import { uk } from './uk';
import { zhHans } from './zh-Hans';

export const LANGUAGES = [
  'ar',
  'ca',
  'cs',
  'da',
  'de',
  'el',
  'en',
  'es',
  'fi',
  'fr',
  'hi',
  'hu',
  'it',
  'ja',
  'ko',
  'nb',
  'nl',
  'pl',
  'pt',
  'ro',
  'ru',
  'sv',
  'tr',
  'uk',
  'zh-Hans',
] as const;
export type Language = (typeof LANGUAGES)[number];

type LocaleDefinition = {
  nativeName: string;
  /** The BCP 47 tag for `Intl` formatters. */
  intlLocale: string;
  /** The ISO 15924 code. */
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
  ca: {
    nativeName: 'Català',
    intlLocale: 'ca',
    script: 'Latn',
    pluralizer: pluralizers.ca,
    translations: ca,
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
  el: {
    nativeName: 'Ελληνικά',
    intlLocale: 'el',
    script: 'Grek',
    pluralizer: pluralizers.el,
    translations: el,
  },
  en: {
    nativeName: 'English',
    intlLocale: 'en',
    script: 'Latn',
    pluralizer: pluralizers.en,
    translations: en,
  },
  es: {
    nativeName: 'Español',
    intlLocale: 'es',
    script: 'Latn',
    pluralizer: pluralizers.es,
    translations: es,
  },
  fi: {
    nativeName: 'Suomi',
    intlLocale: 'fi',
    script: 'Latn',
    pluralizer: pluralizers.fi,
    translations: fi,
  },
  fr: {
    nativeName: 'Français',
    intlLocale: 'fr',
    script: 'Latn',
    pluralizer: pluralizers.fr,
    translations: fr,
  },
  hi: {
    nativeName: 'हिन्दी',
    intlLocale: 'hi',
    script: 'Deva',
    pluralizer: pluralizers.hi,
    translations: hi,
  },
  hu: {
    nativeName: 'Magyar',
    intlLocale: 'hu',
    script: 'Latn',
    pluralizer: pluralizers.hu,
    translations: hu,
  },
  it: {
    nativeName: 'Italiano',
    intlLocale: 'it',
    script: 'Latn',
    pluralizer: pluralizers.it,
    translations: it,
  },
  ja: {
    nativeName: '日本語',
    intlLocale: 'ja',
    script: 'Jpan',
    pluralizer: pluralizers.ja,
    translations: ja,
  },
  ko: {
    nativeName: '한국어',
    intlLocale: 'ko',
    script: 'Kore',
    pluralizer: pluralizers.ko,
    translations: ko,
  },
  nb: {
    nativeName: 'Norsk bokmål',
    intlLocale: 'nb',
    script: 'Latn',
    pluralizer: pluralizers.nb,
    translations: nb,
  },
  nl: {
    nativeName: 'Nederlands',
    intlLocale: 'nl',
    script: 'Latn',
    pluralizer: pluralizers.nl,
    translations: nl,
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
  ro: {
    nativeName: 'Română',
    intlLocale: 'ro',
    script: 'Latn',
    pluralizer: pluralizers.ro,
    translations: ro,
  },
  ru: {
    nativeName: 'Русский',
    intlLocale: 'ru',
    script: 'Cyrl',
    pluralizer: pluralizers.ru,
    translations: ru,
  },
  sv: {
    nativeName: 'Svenska',
    intlLocale: 'sv',
    script: 'Latn',
    pluralizer: pluralizers.sv,
    translations: sv,
  },
  tr: {
    nativeName: 'Türkçe',
    intlLocale: 'tr',
    script: 'Latn',
    pluralizer: pluralizers.tr,
    translations: tr,
  },
  uk: {
    nativeName: 'Українська',
    intlLocale: 'uk',
    script: 'Cyrl',
    pluralizer: pluralizers.uk,
    translations: uk,
  },
  'zh-Hans': {
    nativeName: '简体中文',
    intlLocale: 'zh-Hans',
    script: 'Hans',
    pluralizer: pluralizers.zh,
    translations: zhHans,
  },
};

export function isRightToLeftLanguage(language: Language): boolean {
  return locales[language].script === 'Arab';
}

/** The headline font covers only the Latin script. */
export function hasHeadlineFont(language: Language): boolean {
  return locales[language].script === 'Latn';
}

/** Whether the script joins its letters and has marks above and below them. */
export function hasComplexScript(language: Language): boolean {
  return ['Arab', 'Deva'].includes(locales[language].script);
}
