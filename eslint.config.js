const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];
const PURE_MODULES = [
  './src/services/calculation',
  './src/services/drawing',
  './src/services/documents',
];
const STATEFUL_MODULES = ['./src/services/store', './src/services/sync', './src/services/device'];

/** Imports run one way: app → components → hooks → services → utils. */
const IMPORT_ZONES = [
  { target: './src/utils', from: './src', except: ['./utils'] },
  { target: './src/services', from: ['./src/hooks', './src/components'] },
  { target: './src/hooks', from: './src/components' },
  { target: './src', from: './app' },
  { target: './app', from: './src', except: ['./components'] },
  { target: ['./src/components', ...PURE_MODULES], from: STATEFUL_MODULES },
  {
    target: ['./app', './src', './index.ts', './registerApp.tsx'],
    from: ['./dev', './e2e', './benchmarks', './scripts'],
  },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.cache',
      'server',
      'test-results',
      'src/services/api/schema.d.ts',
    ],
  },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: [...PURE_MODULES, './src/utils'].map((directory) => `${directory.slice(2)}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@react|@reduxjs|expo|@expo)' }] },
      ],
    },
  },
  {
    // User text belongs in src/services/i18n.
    files: ['src/components/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXText[value=/[A-Za-z]{3}/]',
          message: 'JSX text must come from the i18n catalogs.',
        },
      ],
    },
  },
  // Playwright's fixtures call a parameter named `use`, which is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
