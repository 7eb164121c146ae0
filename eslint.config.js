const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the ones after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'formatting', 'services', 'locales', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const INTL_APIS_MISSING_IN_HERMES = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'Locale',
  'Segmenter',
];

module.exports = defineConfig([
  { ignores: ['dist', 'dev/dist', 'android', 'ios', '**/.expo', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: './src/components/ui',
              from: ['./src/store', './src/hooks/usePlanner.ts'],
              message: 'The kit does not read the store. Use a prop or KitContext.',
            },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
            {
              target: ['./src/!(services)/**', './dev/**'],
              from: './src/services/*/device*',
              message: 'Only index.ts imports a production service.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'crypto',
        'window',
        'document',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'formatRange', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'zustand*', '@*'] }] },
  },
  // Jest's mock factories cannot use imports.
  { files: ['test/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
