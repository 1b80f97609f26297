const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/tests/**', 'e2e/**'];

// A layer imports only the layers after it.
const MOBILE_LAYERS = [
  ['app'],
  ['modules'],
  ['components'],
  ['theme', 'i18n'],
  ['state'],
  ['services'],
].map((directories) => directories.map((directory) => `./mobile/src/${directory}`));

const layerZones = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: MOBILE_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports go app -> modules -> components -> theme, i18n -> state -> services.',
}));

const moduleZones = readdirSync(`${__dirname}/mobile/src/modules`).map((moduleName) => ({
  target: `./mobile/src/modules/${moduleName}`,
  from: './mobile/src/modules',
  except: [`./${moduleName}`],
  message: 'A module imports no other module.',
}));

const workspaceZones = [
  { target: './common', from: ['./ocr', './mobile', './backend', './dev'] },
  { target: './ocr', from: ['./mobile', './backend', './dev'] },
  { target: './backend', from: ['./ocr', './mobile', './dev'] },
  { target: './mobile', from: ['./backend', './dev'] },
];

const PROPERTIES_MISSING_IN_HERMES = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
].map((restriction) => ({ ...restriction, message: 'Not available in React Native.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/generated',
    '**/.expo',
    'mobile/{ios,android}',
    'playwright-report',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // The app defers the dictionary with an inline require.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/content/dictionary$'] }],
      // tsc checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...moduleZones, ...workspaceZones] },
      ],
    },
  },
  {
    files: ['{mobile,common,ocr}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'crypto'],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
      ],
    },
  },
  {
    files: ['**/tests/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'fc.assert'] }] },
  },
]);
