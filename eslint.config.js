const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['test/**', '**/*.test.ts'];
const CORE = ['audit', 'export', 'forecast', 'input', 'map', 'project', 'timing', 'wording'];

const NO_DEV_OR_TEST = {
  regex: '(^|/)(dev|test|bench)(/|$)|^barwright-dev',
  message: 'The app must work with dev/, test/ and bench/ deleted.',
};
const ONLY_THE_CORE = {
  regex: `^(?!\\./|@/(${CORE.join('|')})/)`,
  message: 'The core is plain TypeScript: it imports nothing but itself.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: 'tsconfig.source.json' },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_DEV_OR_TEST] }],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: CORE.map((folder) => `src/${folder}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [ONLY_THE_CORE] }] },
  },
]);
