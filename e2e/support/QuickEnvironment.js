const vm = require('node:vm');

const { TestEnvironment } = require('jest-environment-node');

// A worker has half a second to end, and Node takes longer to free a large heap piece by piece.
// One that a test has left a timer or a socket in never gets here, so Jest still warns of that.
process.once('beforeExit', () => process.exit());

/** Jest's Node environment with an ordinary global object, in which a look-up is much quicker. */
module.exports = class QuickEnvironment extends TestEnvironment {
  constructor(...options) {
    // Jest has no option for the kind of context that it makes.
    const { createContext } = vm;
    vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
    super(...options);
    vm.createContext = createContext;
  }
};
