const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'redux', 'locales', 'utils', 'constants'];
const TOOLING_DIRECTORIES = ['dev', 'scripts', '__tests__', 'e2e'];
const SHIPPED_FILES = ['index.js', 'App.js', ...[...LAYERS, 'services'].map((layer) => `${layer}/**`)];

const getLayersAbove = (layer) => ['App.js', ...LAYERS.slice(0, LAYERS.indexOf(layer))];

const IMPORT_ZONES = [
  ...LAYERS.map((layer) => ({
    target: layer,
    from: [...getLayersAbove(layer), 'services', ...TOOLING_DIRECTORIES],
  })),
  { target: 'components', from: 'redux' },
  { target: LAYERS.filter((layer) => layer !== 'constants'), from: 'assets' },
  { target: 'index.js', from: [...LAYERS, ...TOOLING_DIRECTORIES] },
  { target: 'App.js', from: ['services', ...TOOLING_DIRECTORIES] },
  { target: 'services', from: [...getLayersAbove('locales'), ...TOOLING_DIRECTORIES] },
  { target: 'scripts', from: [...getLayersAbove('utils'), 'services'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API, although Node and Chromium do.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/build/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: 'Intl is incomplete on Hermes and its zone data may be stale.' },
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Only the entry point selects development behaviour.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
          property,
          message: 'The output differs by platform. Use locales/formats.',
        })),
      ],
    },
  },
  {
    files: ['*.config.{js,mjs}', 'dev/*.config.js', 'plugins/**', 'scripts/**', 'e2e/**', '__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
]);
