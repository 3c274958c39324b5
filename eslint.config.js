import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';
import { zones } from './layers.js';

const climbing = {
  regex: '^\\.\\./(?!.*(assets/|package\\.json))',
  message: "Import from another folder through the workspace's alias.",
};
const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [climbing, ...patterns] }] },
});
const outside = (...parts) => ({
  regex: `^@fcl/(${parts.join('|')})`,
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
const castJson = {
  selector: "TSAsExpression > CallExpression[callee.object.name='JSON'][callee.property.name='parse']",
  message: 'Read stored JSON with a decoder, which checks and upgrades it.',
};
const bareText = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name=/^(View|ScrollView|Row|Column|Card|Screen)$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
  message: 'Put it in a Text. A browser draws bare text, but a phone cannot.',
};

// The compiler refuses whatever is newer than ES2023.
const notOnHermes = [
  ...['toSorted', 'toReversed', 'toSpliced', 'with'].map((property) => ({ property })),
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((lacking) => ({ ...lacking, message: 'This code runs on phones, where Hermes may lack it.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios', 'test-results', 'fcl-data']),
  { ignores: ['app/**'], extends: [js.configs.recommended, typescript.configs.recommended] },
  { files: ['app/**/*.{js,ts,tsx}'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: imports.flatConfigs.recommended.plugins,
    settings: { 'import/resolver': { typescript: { project: 'app/tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal', 'unknown']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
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
  {
    files: ['{core,server}/src/**/*.ts'],
    ignores: ['**/*.test.ts', '**/testing/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }],
      'no-restricted-syntax': ['error', castJson],
    },
  },
  {
    files: ['**/*.mjs', 'layers.js'],
    languageOptions: { globals: { console: 'readonly', process: 'readonly', URL: 'readonly' } },
  },
  {
    files: ['{app,core}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.web.*', '**/testing/**'],
    rules: { 'no-restricted-properties': ['error', ...notOnHermes] },
  },
  { files: ['app/src/**/*.tsx'], rules: { 'no-restricted-syntax': ['error', bareText] } },
  forbid(['core/**/*.ts'], outside('app', 'server'), impure, wholeLibrary),
  forbid(['server/**/*.ts'], outside('app')),
  forbid(['app/**/*.{ts,tsx}'], outside('server'), wholeLibrary),
  {
    ...forbid(['app/src/{screens,components}/**'], outside('server'), wholeLibrary, rawRequests),
    ignores: ['**/*.test.tsx'],
  },
);
