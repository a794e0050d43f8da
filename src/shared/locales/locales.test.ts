import { languageValues } from '@/core/api/generated/schema';

import { en } from './en';

import { LANGUAGES, locales } from '.';

const COUNTS = Array.from({ length: 501 }, (_, count) => count);

/** Maps each dotted key to its text or plural forms. */
function flattenTranslations(node, prefix = '') {
  return Object.entries(node).reduce((entries, [key, value]) => {
    const isLeaf = typeof value === 'string' || 'other' in value;
    return {
      ...entries,
      ...(isLeaf ? { [prefix + key]: value } : flattenTranslations(value, `${prefix}${key}.`)),
    };
  }, {});
}

function getPlaceholders(value) {
  return ((value.other ?? value).match(/%\{\w+\}/g) ?? []).sort();
}

const englishEntries = flattenTranslations(en);

test('the app has the languages that the server translates notes into', () => {
  expect(LANGUAGES).toEqual(languageValues);
});

describe.each(LANGUAGES)('%s', (language) => {
  const { translations, pluralizer, intlLocale, script } = locales[language];
  const entries = flattenTranslations(translations);

  function findKeys(isMatch) {
    return Object.keys(englishEntries).filter((key) => isMatch(entries[key], englishEntries[key]));
  }

  test('has exactly the English keys', () => {
    expect(Object.keys(entries).sort()).toEqual(Object.keys(englishEntries).sort());
  });

  test('keeps every placeholder', () => {
    const mismatchedKeys = findKeys(
      (value, english) => String(getPlaceholders(value)) !== String(getPlaceholders(english)),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('has every plural form that the language uses', () => {
    const categories = COUNTS.map((count) => pluralizer(count));

    const incompleteKeys = findKeys(
      (value, english) => english.other && categories.some((category) => !value[category]),
    );

    expect(incompleteKeys).toEqual([]);
  });

  test("uses the language's CLDR plural rules", () => {
    const pluralRules = new Intl.PluralRules(intlLocale);

    expect(COUNTS.filter((count) => pluralizer(count) !== pluralRules.select(count))).toEqual([]);
  });

  test("declares the language's script", () => {
    expect(script).toBe(new Intl.Locale(language).maximize().script);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s leaves no English sentence untranslated',
  (language) => {
    const entries = flattenTranslations(locales[language].translations);

    const copiedKeys = Object.keys(entries).filter((key) => {
      const text = entries[key].other ?? entries[key];
      return (
        /\w+ \w+ \w+/.test(text) && text === (englishEntries[key].other ?? englishEntries[key])
      );
    });

    expect(copiedKeys).toEqual([]);
  },
);
