const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const noImportCycles = require('./dev/lint/noImportCycles');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const APP = ['index.ts', 'App.tsx', 'src/**'];

// Node has these and Hermes doesn't, so a test would pass where a phone crashes.
const message = 'Hermes lacks this.';
const MISSING_FROM_HERMES = [
  { property: 'toSorted', message },
  { object: 'crypto', property: 'randomUUID', message },
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
    message,
  })),
];

// Each may import only those before it. The other files in server/ put them together.
const SERVER_ORDER = [
  'settings.ts',
  'database',
  'files',
  'mail',
  'pushGateway',
  'dependencies.ts',
  'jobs',
  'http',
  'pages',
  'records',
  'ledger',
  'media',
  'accounts',
  'family',
  'notifications',
  'sync',
  'book',
  'export',
  'purge',
  'deletion',
  'restore',
  'commands',
];

const serverZones = SERVER_ORDER.map((name, index) => ({
  target: `server/${name}`,
  from: 'server',
  except: ['node_modules', ...SERVER_ORDER.slice(0, index + 1)],
  message: 'See SERVER_ORDER in eslint.config.js.',
}));

const mayNotImport = (files, folders) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'date-fns',
            allowTypeImports: true,
            message: 'Import each function alone: this loads all 250.',
          },
          {
            name: '@shopify/flash-list',
            importNames: ['FlashList'],
            allowTypeImports: true,
            message: 'Use AppList or RecyclingList, which survive a list that shrinks.',
          },
        ],
        patterns: [
          {
            regex: `^(\\./|(\\.\\./)+|@plumlet/)(${folders.join('|')})(/|$)`,
            message: 'See "What may import what" in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/.data', '**/dist', 'test-results']),
  expo,
  {
    // TypeScript checks imports already, and these rules parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    // An adapter is async so that a library's sudden throw becomes a rejection.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: [...APP, 'core/**'],
    ignores: TESTS,
    rules: {
      'no-console': ['error', { allow: ['warn'] }],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-globals': ['error', 'WebAssembly', 'TextDecoder', 'Buffer'],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // The server is installed without the app's packages, or any that are for development.
    files: ['server/**', 'core/**'],
    ignores: TESTS,
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: serverZones }] },
  },
  {
    plugins: { plumlet: { rules: { 'no-import-cycles': noImportCycles } } },
    rules: { 'plumlet/no-import-cycles': 'error' },
  },
  mayNotImport(['core/**'], ['src', 'server', 'dev', 'bench', 'e2e']),
  mayNotImport(APP, ['server', 'dev', 'bench', 'e2e']),
  mayNotImport(['server/**'], ['src', 'dev', 'bench', 'e2e']),
]);
