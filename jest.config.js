const { availableParallelism } = require('node:os');

const inRoot = (patterns) => patterns.map((pattern) => `<rootDir>/${pattern}`);

// These ship only as ES modules, which Jest runs once they are transformed.
const ES_MODULES = '@noble|linebreak|unicode-trie|unicode-properties|fontkit|brotli|dfa|png-js';
const NATIVE_MODULES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@shopify';

// Looking up a global is slow in Jest's sandbox, so modules are handed the busiest ones. No
// module may declare one of these names again, as readable-stream does with `Number`.
const BUSY_GLOBALS = ['Array', 'JSON', 'Math', 'Object'];

const allPackagesBut = (names) => `/node_modules/(?!(.*/node_modules/)?(${names}))`;

const WITH_BACKEND = {
  globalSetup: '<rootDir>/e2e/support/startBackend.ts',
  globalTeardown: '<rootDir>/e2e/support/stopBackend.ts',
};

const onNode = (displayName, testMatch) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: inRoot(testMatch),
  sandboxInjectedGlobals: BUSY_GLOBALS,
  transform: { '\\.[cm]?[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: [allPackagesBut(ES_MODULES)],
  // fontkit's Unicode data: its Node loader needs `import.meta`, which Jest lacks.
  moduleNameMapper: { '^#binary-trie$': './binaryTrie.browser.js' },
});

const onPhone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: inRoot(testMatch),
  sandboxInjectedGlobals: BUSY_GLOBALS,
  transform: { '\\.[jt]sx?$': ['<rootDir>/e2e/support/phoneTransformer.js', { platform }] },
  resolver: 'react-native-worklets/jest/resolver',
  ...WITH_BACKEND,
  setupFilesAfterEnv: inRoot(['e2e/support/nativeLibraries.ts', 'e2e/support/lighterScreens.tsx']),
  moduleNameMapper: {
    // The preset would pick the build for XMLHttpRequest, which Node lacks.
    '^axios$': require.resolve('axios'),
    // Its CommonJS build spares transforming some seventy modules.
    '^mediabunny$': require.resolve('mediabunny'),
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [
    allPackagesBut(`${ES_MODULES}|${NATIVE_MODULES}`),
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/.*/lib/commonjs/.*\\.js$',
  ],
});

module.exports = {
  testTimeout: 180_000,
  // One more than the cores, since a test often waits for PostgreSQL or a timer. Above five, their
  // servers could use up PostgreSQL's default 100 connections.
  maxWorkers: Math.min(availableParallelism() + 1, 5),
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    onNode('core', ['core/**/*.test.ts']),
    { ...onNode('server', ['server/**/*.test.ts']), ...WITH_BACKEND },
    { ...onNode('services', ['{src,dev}/**/*.test.ts']), ...WITH_BACKEND },
    onNode('build', ['{e2e/build,modules,plugins}/**/*.test.ts']),
    onPhone('ios', ['{src,dev,e2e}/**/!(*.android).test.tsx']),
    onPhone('android', [
      'e2e/acceptance/*.test.tsx',
      'src/services/device/**/*.test.tsx',
      'src/**/*.android.test.tsx',
    ]),
  ],
};
