import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

import {HERMES_RULES} from './dev/lint/hermesRules.mjs';
import {
  APP_IMPORT_ZONES,
  NATIVE_ONLY_PACKAGES,
  SERVER_IMPORT_ZONES,
} from './dev/lint/importZones.mjs';

const APP_FILES = ['index.js', '{src,dev,test}/**/*.{js,jsx}'];
const APP_TEST_FILES = ['{src,dev}/**/*.test.{js,jsx}', 'test/**'];

export default [
  {
    ignores: [
      '**/build/',
      'android/',
      'ios/',
      'vendor/',
      'server/data/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  {
    plugins: {import: importPlugin},
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    settings: {
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': {node: {extensions: ['.js', '.jsx', '.mjs', '.json']}},
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: {order: 'asc', caseInsensitive: true},
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: [
      'server/**',
      'e2e/**',
      '**/*.mjs',
      '*.config.js',
      'dev/nativeEntry.js',
      'index.js',
      '.prettierrc.js',
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['server/src/**'],
    rules: {
      'import/no-restricted-paths': ['error', {zones: SERVER_IMPORT_ZONES}],
    },
  },
  {
    files: APP_FILES,
    plugins: {react, 'react-hooks': reactHooks, 'react-native': reactNative},
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        requestAnimationFrame: 'readonly',
      },
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
    settings: {react: {version: 'detect'}},
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: APP_TEST_FILES,
    rules: {
      ...HERMES_RULES,
      'import/no-restricted-paths': ['error', {zones: APP_IMPORT_ZONES}],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: NATIVE_ONLY_PACKAGES,
              message: 'Use its adapter through usePlatform().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['dev/**/*.{js,jsx}', 'e2e/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: APP_TEST_FILES,
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
];
