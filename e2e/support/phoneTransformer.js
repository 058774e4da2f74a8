const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const WORKLETS = /['"]worklet['"];|from ['"]react-native-reanimated['"]/;
// Under Jest, Reanimated calls its own worklets as plain functions.
const REANIMATED = /\/node_modules\/react-native-(reanimated|worklets)\//;

// These load each import at its first use, so a test pays only for the screens that it opens.
const LIBRARY_OR_VIEW = /\/node_modules\/|\/src\/.*(?<!\.test)\.tsx$/;

function parserFor(file) {
  if (/\.tsx?$/.test(file)) return { syntax: 'typescript', tsx: file.endsWith('x') };
  return { syntax: 'flow', all: true, jsx: true, components: true, patternMatching: true };
}

const swcFor = (file, platform) =>
  swcJest.createTransformer({
    // Metro turns `const` into `var`, and the Android picker relies on it.
    env: { targets: { node: process.versions.node }, include: ['transform-block-scoping'] },
    jsc: {
      parser: parserFor(file),
      transform: {
        react: { runtime: 'automatic' },
        // React Native declares some class fields only to give them types.
        useDefineForClassFields: false,
        optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${platform}'` } } },
      },
    },
    module: { lazy: LIBRARY_OR_VIEW.test(file) && { patterns: ['.'] } },
    sourceMaps: true,
  });

/** Compiles for Jest's phones. Only worklets need Babel, and SWC is many times faster. */
function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  const compilerFor = (source, file) =>
    WORKLETS.test(source) && !REANIMATED.test(file) ? babel : swcFor(file, platform);

  return {
    getCacheKey: (...job) => compilerFor(...job).getCacheKey(...job),
    process(source, file, options) {
      const { code, map } = compilerFor(source, file).process(source, file, options);
      // Each map is one more file for Jest's cache to write.
      return file.includes('/node_modules/') ? { code } : { code, map };
    },
  };
}

module.exports = { createTransformer };
