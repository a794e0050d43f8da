// Writes the name of each language in each language, because Hermes has no Intl.DisplayNames.
import { writeFileSync } from 'node:fs';

import { languageValues } from '../src/core/api/generated/schema';

const OUTPUT_PATH = 'src/features/reports/languageNames.json';

function getLanguageNames(displayLanguage: string): Record<string, string | undefined> {
  const locale = displayLanguage === 'pt' ? 'pt-PT' : displayLanguage;
  const displayNames = new Intl.DisplayNames(locale, { type: 'language' });
  return Object.fromEntries(
    languageValues.map((language) => [language, displayNames.of(language)]),
  );
}

const namesByLanguage = Object.fromEntries(
  languageValues.map((language) => [language, getLanguageNames(language)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(namesByLanguage, null, 2)}\n`);
