import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', 'app/test/**', '*.config.ts', 'dev/app.config.ts'];

function forbidImports(files, packageNames) {
  const regex = `^(@bunkbell/|(\\.\\./)+)(${packageNames.join('|')})(/|$)`;
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex, caseSensitive: true, message: 'See the import rules in docs/architecture.md.' }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  {
    files: ['app/**', 'dev/app/**'],
    extends: [expoConfig],
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'app/tsconfig.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/await-thenable': 'error' },
  },
  { files: ['**/*.config.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbidImports(['core/**'], ['app', 'server', 'dev', 'test']),
  forbidImports(['server/**'], ['app', 'dev', 'test']),
  forbidImports(['app/**'], ['server', 'dev', 'test']),
);
