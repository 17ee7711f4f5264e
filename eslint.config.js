import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}', 'vitest.config.ts'];
const onPhone = ['packages/**', 'apps/mobile/**', 'dev/phone/**'];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '**/.cache', '**/test-results', 'data'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.server.json', 'tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      'max-lines': ['error', 350],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: ['**/db/**', '**/*queries.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['selectFrom', 'insertInto', 'updateTable', 'deleteFrom'].map((property) => ({
          property,
          message: 'SQL belongs in a queries file.',
        })),
      ],
    },
  },
  {
    files: onPhone.map((folder) => `${folder}/*.{ts,tsx}`),
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Not in every Hermes: sort a copy.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Not in Hermes.' },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/phone/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['apps/mobile/src/**/*.tsx'], extends: [i18next.configs['flat/recommended']] },
);
