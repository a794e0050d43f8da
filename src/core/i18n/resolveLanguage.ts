import { type Language, LANGUAGES } from '@/shared/locales';

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode] = languageTag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === languageCode);
}

/** Returns the first supported language in the system's preference list, else English. */
export function resolveSystemLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguage).find(Boolean) ?? 'en';
}
