const { default: Sequencer } = require('@jest/test-sequencer');

const isExport = ({ path }) => path.endsWith('bundle.test.ts');

/** With no times cached, Jest orders files by size, and the slowest would end long after the rest. */
module.exports = class ExportFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((one, other) => isExport(other) - isExport(one));
  }
};
