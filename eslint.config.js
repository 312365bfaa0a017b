const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHIPPED_FILES = ['index.ts', 'AppRoot.tsx', '{app,components,lib,types}/**/*.{ts,tsx}'];

/** Each entry lists the directories that `target` must not import from. */
const LAYER_RESTRICTIONS = [
  { target: '.', from: ['./dev', './test', './e2e'] },
  { target: ['./components', './lib', './types'], from: './app' },
  { target: ['./app', './components'], from: ['./lib/repositories', './lib/database'] },
  {
    target: ['./lib/hooks', './lib/repositories', './lib/database', './lib/backup', './lib/csv'],
    from: './components',
  },
  { target: ['./lib/repositories', './lib/database'], from: './lib/hooks' },
  { target: './lib/database', from: './lib/repositories' },
  {
    target: ['./lib/domain', './lib/validations', './lib/utils'],
    from: ['./components', './lib/hooks', './lib/repositories', './lib/database', './lib/services'],
  },
];

const UNSUPPORTED_HERMES_PROPERTIES = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...SHIPPED_FILES, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: LAYER_RESTRICTIONS }],
      'no-restricted-globals': [
        'error',
        { name: 'TextDecoder', message: 'Hermes decodes UTF-8 only. Use iconv-lite.' },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
      ],
      'no-restricted-properties': ['error', ...UNSUPPORTED_HERMES_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="notation"]',
          message: 'Hermes on iOS does not implement Intl.NumberFormat notation.',
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
          name,
          message: 'Import by path: Metro bundles every export of the package index.',
        })),
      ],
    },
  },
]);
