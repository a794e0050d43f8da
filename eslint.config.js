const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const INTL_MEMBERS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const PACKAGES_IMPORTED_BY_SUBPATH = [
  '@expo-google-fonts/fraunces',
  'date-fns',
  'lucide-react-native',
];

/** Forbids `files` to import development code and the given higher layers. */
function restrictImports(files, higherLayers) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: PACKAGES_IMPORTED_BY_SUBPATH.map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by subpath: Metro bundles every module of the package index.',
          })),
          patterns: [
            { group: ['**/dev/**', '@test/*'], message: 'src/ must not import development code.' },
            {
              group: higherLayers.map((layer) => `**/${layer}/**`),
              message: 'Imports run one way: app, then features, then core and shared.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/.expo', '**/dist', 'android', 'ios', 'server', 'src/core/api/generated'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '{@,@assets,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
      // These rules parse every dependency to repeat checks that TypeScript makes.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: `Hermes does not implement Intl.${property}.`,
        })),
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['src/**/*.{ts,tsx}'], ['app']),
  restrictImports(['src/{core,shared}/**/*.{ts,tsx}'], ['app', 'features']),
]);
