const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { default: Sequencer } = require('@jest/test-sequencer');

const MOST_IN_A_BATCH = 45;
const FOLDER = path.join(__dirname, '../../.expo/test-batches');

// What these do would reach the other files of a batch.
const SETS_UP_JEST = /\bjest\.(mock|unmock|doMock|resetModules|resetAllMocks|setTimeout)\(/;
const FAKES_OUTSIDE_A_TEST = /^(const \w+ = )?jest\./m;

// The slowest start first. One batch of screens leads, so that the others find the app compiled.
const ORDER = [/bundle\.test\.ts$/, /ios-1\.js$/, /(server|services)-\d+\.js$/, /-\d+\.js$/, /./];

const projectOf = (test) => test.context.config.displayName.name;
const rankOf = (test) => ORDER.findIndex((pattern) => pattern.test(test.path));

function canShare(test) {
  // The build's tests spend their time in other processes.
  if (projectOf(test) === 'build') return false;
  const source = readFileSync(test.path, 'utf8');
  return !SETS_UP_JEST.test(source) && !FAKES_OUTSIDE_A_TEST.test(source);
}

/** Writes one project's tests into batch files, neighbours together. */
function batchesOf(tests) {
  const files = tests.map((test) => path.relative(test.context.config.rootDir, test.path)).sort();
  const size = Math.ceil(files.length / Math.ceil(files.length / MOST_IN_A_BATCH));
  const batches = [];
  while (files.length > 0) {
    const batch = path.join(FOLDER, `${projectOf(tests[0])}-${batches.length + 1}.js`);
    const list = JSON.stringify(files.splice(0, size));
    writeFileSync(batch, `require('../../e2e/support/runFiles').runFiles(${list});`);
    batches.push({ context: tests[0].context, path: batch });
  }
  return batches;
}

/**
 * Jest loads the app or the server afresh for every file, which takes longer than most files'
 * tests. So `npm test` runs files in batches, each of which loads it once.
 */
module.exports = class InBatches extends Sequencer {
  sort(tests) {
    mkdirSync(FOLDER, { recursive: true });
    const alone = tests.filter((test) => !canShare(test));
    const sharing = tests.filter(canShare);
    const batches = [...new Set(sharing.map(projectOf))].flatMap((project) =>
      batchesOf(sharing.filter((test) => projectOf(test) === project)),
    );
    return super.sort([...batches, ...alone]).sort((one, other) => rankOf(one) - rankOf(other));
  }
};
