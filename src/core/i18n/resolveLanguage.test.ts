import { resolveSystemLanguage } from './resolveLanguage';

test.each([
  [['pt-BR'], 'pt'],
  [['no-NO'], 'nb'],
  [['nn'], 'nb'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-TW', 'ja-JP'], 'ja'],
  [['eu-ES', 'es-ES', 'en-US'], 'es'],
  [['fil-PH'], 'en'],
  [[], 'en'],
])('the system languages %j resolve to %s', (languageTags, expectedLanguage) => {
  expect(resolveSystemLanguage(languageTags)).toBe(expectedLanguage);
});
