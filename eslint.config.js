const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** App layers, highest first. A layer imports only from the layers after it. */
const LAYERS = ['screens', 'store', 'sync', 'services', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const FIREBASE_IMPORTS = {
  regex: '^@?firebase',
  message: 'Only src/services and functions/src import Firebase.',
};
const UI_IMPORTS = {
  regex: '^@?(react|expo)',
  message: 'Pure logic imports neither React nor Expo.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.build',
    '**/generated',
    'android',
    'ios',
    '**/public/ocr',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/namespace': 'off',
      'max-lines': ['error', { max: 350, skipBlankLines: true, skipComments: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
    // Parsing packages for their export names is slow and misreads platform-specific builds.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,functions,plugins,scripts,targets,tests}/**'],
    ignores: ['functions/core/**'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.test.js', 'tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['index.js', 'src/**', 'functions/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './tests'] },
            { target: './functions', from: './src' },
            { target: ['./src', './functions/core'], from: './functions/src' },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS] }] },
  },
  {
    files: ['src/domain/**', 'functions/core/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, UI_IMPORTS] }] },
  },
  {
    files: ['src/{components,navigation,screens}/**'],
    ignores: ['**/*.test.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibility(Label|Hint)',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
        },
      ],
    },
  },
]);
