import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}', '*.config.ts'];
const reactRules = expo.flatMap(({ rules = {} }) => Object.keys(rules)).filter((rule) => rule.startsWith('react'));

/** Imports run one way: app → core ← server, and nothing that ships imports dev, test or bench. */
const mayNotImport = (folder, workspaces, more = []) => ({
  files: [`${folder}/**`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@pleat/|(\\.\\./)+)(${[...workspaces, 'dev', 'test', 'bench'].join('|')})/`,
            message: 'Imports run app → core ← server.',
          },
          ...more,
        ],
      },
    ],
    'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand the difference in from an entry point.' }],
  },
});

/** Browsers and Node have these, and the phones' JavaScript engine does not. */
const notInHermes = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((name) => ({ ...name, message: 'Phones do not have it.' }));

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/.data',
    'test-results',
    'playwright-report',
    'app/ios',
    'app/android',
  ]),
  expo,
  {
    // The compiler and the test runners already resolve every import; these rules would parse each dependency again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    // React's rules are among the slowest, and these folders hold no component.
    files: ['{core,server,bench}/**', 'dev/{garments,seed,server}/**', 'test/{browser,support}/**'],
    rules: Object.fromEntries(reactRules.map((rule) => [rule, 'off'])),
  },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['app/**', 'core/**'], ignores: tests, rules: { 'no-restricted-properties': ['error', ...notInHermes] } },
  mayNotImport('app', ['server']),
  mayNotImport('server', ['app']),
  mayNotImport('core', ['app', 'server'], [{ regex: '^node:', message: 'core does no I/O.' }]),
]);
