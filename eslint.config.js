import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const DEVICE_FILES = ['apps/mobile/index.ts', 'apps/mobile/src/**', 'packages/*/src/**'];
const HERMES_MESSAGE = 'Hermes, the JavaScript engine of the phone app, lacks this.';

// Imports run one way: preview → mobile → client → domain ← server.
const IMPORT_ZONES = [
  { target: 'packages/domain', from: ['packages/client', 'apps'] },
  { target: 'packages/client', from: 'apps' },
  { target: 'apps/server', from: ['packages/client', 'apps/mobile', 'apps/preview'] },
  { target: 'apps/mobile', from: ['apps/server', 'apps/preview'] },
  { target: 'apps/preview', from: ['apps/server', 'apps/mobile/src/native'] },
  { target: 'apps/mobile/src/ui', from: ['apps/mobile/src/features', 'apps/mobile/src/data'] },
  {
    target: ['apps/mobile/src/*.{ts,tsx}', 'apps/mobile/src/!(native)/**'],
    from: 'apps/mobile/src/native/**',
    message: 'Only apps/mobile/index.ts imports native adapters.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{ios,android}', '**/expo-env.d.ts']),
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX, 'import-sort': importSort },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-sort/imports': 'error',
      'import-sort/exports': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': ['error', { includeTypes: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['apps/{mobile,preview}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['apps/*/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: DEVICE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'window', 'document', 'navigator', 'location', 'localStorage', 'indexedDB'].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...['RelativeTimeFormat', 'Segmenter', 'PluralRules', 'ListFormat', 'DisplayNames', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['node:*'], message: HERMES_MESSAGE }],
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: Metro bundles everything that the package root exports.',
          })),
        },
      ],
    },
  },
);
