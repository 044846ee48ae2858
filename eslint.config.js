const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.{test,spec,stories}.{ts,tsx}'];

const DEV_IMPORTS = {
  group: ['@dev/*', '**/dev/**'],
  message: 'The app must work without dev/.',
};
const NODE_IMPORTS = {
  group: ['node:*'],
  message: 'Node modules do not exist on a phone.',
};
const UI_IMPORTS = {
  group: ['@app/*', '**/app/**', 'react', 'react-*', '@react-*/*'],
  message: 'data/ depends on neither the app nor React.',
};

const MISSING_ON_HERMES = 'Hermes does not implement it.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'TextDecoder', 'structuredClone', 'document', 'window'].map(
      name => ({ name, message: MISSING_ON_HERMES }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { property: 'formatToParts' },
      { property: 'toSorted' },
    ].map(target => ({ ...target, message: MISSING_ON_HERMES })),
    {
      property: 'localeCompare',
      message: 'It is very slow on Hermes. Compare precomputed sort keys.',
    },
  ],
};

module.exports = defineConfig(
  globalIgnores([
    '.cache/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'test-results/',
    'vendor/',
    '**/*.gen.ts',
  ]),
  js.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^@?\\w'],
            ['^@(app|data|dev)/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['dev/testing/jest/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{app,data}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NODE_IMPORTS] },
      ],
    },
  },
  {
    files: ['data/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NODE_IMPORTS, UI_IMPORTS] },
      ],
    },
  },
);
