// These ship only as ES modules, which Jest runs once Babel has transformed them.
const ES_MODULES = '@noble|linebreak|unicode-trie|unicode-properties|fontkit|brotli|dfa|png-js';

const onNode = (displayName, testMatch, settings) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ES_MODULES})/)`],
  ...settings,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    onNode('core', ['core/**/*.test.ts']),

    onNode('server', ['server/**/*.test.ts']),

    onNode('services', ['src/**/*.test.ts']),
  ],
};
