// Config plugins run in plain Node, which cannot import the app's TypeScript by itself.
const tsx = require('tsx/cjs/api');

/** Loads `modulePath`, relative to src/. The module must not import React Native. */
function loadSourceModule(modulePath) {
  return tsx.require(`../src/${modulePath}`, module.filename);
}

/** Returns a `[language, translations]` pair for each of the app's languages. */
function loadTranslations() {
  const { LANGUAGES, locales } = loadSourceModule('shared/locales/index.ts');
  return LANGUAGES.map((language) => [language, locales[language].translations]);
}

module.exports = { loadSourceModule, loadTranslations };
