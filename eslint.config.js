import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import checkFile from 'eslint-plugin-check-file';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'e2e/**'];
const APP_LAYERS = [
  ['app'],
  ['features'],
  ['api', 'store', 'components'],
  ['lib'],
];

const forbidImports = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
  },
});

const appLayerRules = APP_LAYERS.slice(1).map((layer, index) =>
  forbidImports(
    layer.map((folder) => `apps/mobile/src/${folder}/**`),
    APP_LAYERS.slice(0, index + 1)
      .flat()
      .map((folder) => `@/${folder}/*`),
    'Imports run one way: routes → features → api, store, components → lib → core.'
  )
);

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'data',
    'data-demo',
    'test-results',
  ]),
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: {
      'check-file': checkFile,
      'import-x': importX,
      'simple-import-sort': importSort,
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: 'apps/mobile/tsconfig.json',
        }),
      ],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'check-file/filename-naming-convention': [
        'error',
        {
          '{packages,e2e,bench,scripts,apps/server}/**/*.ts': 'KEBAB_CASE',
          'apps/mobile/src/!(app)/**/*.{ts,tsx}': 'KEBAB_CASE',
        },
        { ignoreMiddleExtensions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'max-params': ['error', 3],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['apps/*/src/**', 'packages/**'],
    ignores: ['apps/server/src/cli/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['apps/mobile/**'],
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: {
      globals: {
        ...globals.browser,
        ...globals.serviceworker,
        ...globals.jest,
      },
    },
    // Metro and Jest load assets, configs and mocks through require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  appLayerRules,
  forbidImports(
    ['apps/server/src/platform/**'],
    ['**/features/**', '**/cli/**'],
    'The platform knows nothing of features.'
  ),
  forbidImports(
    ['packages/core/**'],
    ['node:*', 'react*', 'expo*'],
    'Core does no I/O.'
  )
);
