const onNode = (displayName, testMatch, settings) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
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
