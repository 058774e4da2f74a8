const { availableParallelism } = require('node:os');

const inRoot = (patterns) => patterns.map((pattern) => `<rootDir>/${pattern}`);

// These ship only as ES modules, which Jest runs once they are transformed.
const ES_MODULES = '@noble|linebreak|unicode-trie|unicode-properties|fontkit|brotli|dfa|png-js';
const NATIVE_MODULES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@shopify';

// These hold no Flow and no worklets, so SWC can take them, many times faster than Babel.
const PLAIN_CODE = `/node_modules/(react-native-(paper|svg)|@react-navigation|@shopify|${ES_MODULES})/.*\\.[jt]sx?$`;

const allPackagesBut = (names) => `/node_modules/(?!(.*/node_modules/)?(${names}))`;

const onNode = (displayName, testMatch) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: inRoot(testMatch),
  transform: { '\\.[cm]?[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: [allPackagesBut(ES_MODULES)],
  // fontkit's Unicode data: its Node loader needs `import.meta`, which Jest lacks.
  moduleNameMapper: { '^#binary-trie$': './binaryTrie.browser.js' },
});

const onPhone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: inRoot(testMatch),
  transform: {
    [PLAIN_CODE]: ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }],
  },
  resolver: 'react-native-worklets/jest/resolver',
  globalSetup: '<rootDir>/e2e/support/startBackend.ts',
  globalTeardown: '<rootDir>/e2e/support/stopBackend.ts',
  setupFilesAfterEnv: ['<rootDir>/e2e/support/nativeLibraries.ts'],
  moduleNameMapper: {
    // The preset would pick the build for XMLHttpRequest, which Node lacks.
    '^axios$': require.resolve('axios'),
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [
    allPackagesBut(`${ES_MODULES}|${NATIVE_MODULES}`),
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  // Jest would leave one core idle, which on two cores is half the machine.
  maxWorkers: Math.min(availableParallelism(), 6),
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    onNode('core', ['core/**/*.test.ts']),
    onNode('server', ['server/**/*.test.ts']),
    onNode('services', ['{src,dev}/**/*.test.ts']),
    onNode('build', ['{e2e/build,modules,plugins}/**/*.test.ts']),
    onPhone('ios', ['{src,dev,e2e}/**/!(*.android).test.tsx']),
    onPhone('android', [
      'e2e/acceptance/*.test.tsx',
      'src/services/device/**/*.test.tsx',
      'src/**/*.android.test.tsx',
    ]),
  ],
};
