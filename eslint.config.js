import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const outside = (...parts) => ({
  regex: `^(@fcl/(${parts.join('|')})|(\\.\\./)+(${parts.join('|')})/src)`,
  message: 'Imports run one way: app → core ← server.',
});
const impure = {
  regex: '^(node:|react|expo|fastify|kysely)',
  message: 'Core does no I/O and draws nothing.',
};
const wholeLibrary = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import the one part that you need: Metro bundles whatever is imported.',
};
const rawRequests = { regex: '^axios$|/api/client$', message: 'Screens reach the server through services/.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results', 'fcl-data']),
  { ignores: ['app/**'], extends: [js.configs.recommended, typescript.configs.recommended] },
  { files: ['app/**/*.{js,ts,tsx}'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.mjs'], languageOptions: { globals: { console: 'readonly', process: 'readonly' } } },
  forbid(['core/**/*.ts'], outside('app', 'server'), impure, wholeLibrary),
  forbid(['server/**/*.ts'], outside('app')),
  forbid(['app/**/*.{ts,tsx}'], outside('server'), wholeLibrary),
  {
    ...forbid(['app/src/{screens,components}/**'], outside('server'), wholeLibrary, rawRequests),
    ignores: ['**/*.test.tsx'],
  },
);
