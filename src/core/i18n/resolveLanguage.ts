import { type Language, LANGUAGES } from '@/shared/locales';

const LANGUAGES_BY_ALIAS: Record<string, string> = { no: 'nb', nn: 'nb', zh: 'zh-Hans' };
const TRADITIONAL_CHINESE_PATTERN = /^zh-(hant|hk|mo|tw)/i;

function matchLanguage(languageTag: string): Language | undefined {
  if (TRADITIONAL_CHINESE_PATTERN.test(languageTag)) {
    return undefined;
  }
  const [languageCode = ''] = languageTag.toLowerCase().split('-');
  return LANGUAGES.find(
    (language) => language === (LANGUAGES_BY_ALIAS[languageCode] ?? languageCode),
  );
}

/** Returns the first supported language in the system's preference list, else English. */
export function resolveSystemLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguage).find(Boolean) ?? 'en';
}
