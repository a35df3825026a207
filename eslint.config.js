import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';
import { NO_WORDS_AT_IMPORT, serverText, userText } from './scripts/words/eslint.js';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'packages/*/test/**', 'apps/mobile/__tests__/**'];
const WORKSPACES = ['core', 'words', 'contract', 'client', 'sim', 'server', 'mobile'];

const NO_NODE = { group: ['node:*'], message: 'This code also runs on phones.' };
const NO_REACT = { group: ['react', 'react-*', 'expo', 'expo-*'], message: 'This code has no screen.' };
const NO_DEVICE = {
  regex:
    '^(expo-(audio|camera|document-picker|file-system|haptics|iap|image-manipulator|image-picker|keep-awake|location|notifications|secure-store|sharing|speech|task-manager)|react-native-(audio-api|compressor)|maplibre-gl|@maplibre/|@iternio/|@react-native-(async-storage|community)/)',
  message: 'Only src/platform touches the device.',
};

const SILENT_HANDLER =
  ':function:matches([body.body.length=0], [body.raw="null"], [body.type="Identifier"][body.name="undefined"], [body.elements.length=0])';
const SWALLOWED_ERRORS = [
  'CatchClause[body.body.length=0]',
  `CallExpression[callee.property.name="catch"] > ${SILENT_HANDLER}`,
  `CallExpression[callee.property.name="then"] > ${SILENT_HANDLER}:nth-child(2)`,
  'ExpressionStatement > :matches(AwaitExpression, UnaryExpression) > CallExpression[callee.property.name="allSettled"]',
].map((selector) => ({ selector, message: 'Retry, show or log the error: see docs/architecture.md.' }));
const NO_API_SCHEMAS = {
  group: ['@convoy/contract'],
  allowImportNamePattern: '^[A-Z_]+$',
  allowTypeImports: true,
  message: 'What the phone stores has schemas of its own.',
};

/** Lets `files` import the `allowed` workspaces alone, and those only by their package name. */
function boundary(files, allowed, ...banned) {
  const others = WORKSPACES.filter((name) => !allowed.includes(name)).map((name) => `@convoy/${name}`);
  const patterns = [
    { group: others, message: 'Imports run one way: see docs/architecture.md.' },
    {
      regex: `^(\\.\\./)+((apps|packages)/|(${WORKSPACES.join('|')})/src)`,
      message: 'Import another workspace by its package name.',
    },
    ...banned,
  ];
  return { files: [files], ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.expo}/',
    '{data,demo-data,test-results,playwright-report}/',
    'apps/mobile/{ios,android}/',
  ]),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // tsc already resolves every import, platform twins included.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{ts,tsx,js}'], extends: [typescript.configs.recommended] },
  {
    files: ['{apps,packages,scripts,bench,simulation}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      'no-restricted-syntax': ['error', ...SWALLOWED_ERRORS, NO_WORDS_AT_IMPORT],
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  { files: ['apps/mobile/**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['apps/mobile/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  userText,
  serverText,
  boundary('packages/core/**', [], NO_NODE, NO_REACT),
  boundary('packages/words/**', ['core'], NO_NODE, NO_REACT),
  boundary('packages/contract/**', ['core', 'words'], NO_NODE, NO_REACT),
  boundary('packages/client/**', ['core', 'words', 'contract'], NO_NODE, NO_REACT),
  boundary(
    'packages/client/src/storage/**',
    ['core', 'words', 'contract'],
    NO_NODE,
    NO_REACT,
    NO_API_SCHEMAS,
  ),
  boundary('packages/sim/**', ['core', 'words', 'contract', 'client'], NO_REACT),
  boundary('apps/server/src/**', ['core', 'words', 'contract']),
  boundary('apps/server/src/demo/**', ['core', 'words', 'contract', 'sim']),
  boundary('apps/mobile/{app,src}/**', ['core', 'words', 'contract', 'client'], NO_NODE, NO_DEVICE),
  boundary('apps/mobile/src/platform/**', ['core', 'words', 'contract', 'client'], NO_NODE),
  {
    files: ['packages/core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
        { object: 'Math', property: 'random', message: 'Pass randomness in.' },
      ],
    },
  },
);
