// Imported first, so that its hooks belong to the batch and not to the first file with a phone.
import '../../src/services/test/phonesInUse';

function undoFakes() {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.useRealTimers();
}

/** Runs test files as one batch, each as a `describe` named after it. See InBatches.js. */
export function runFiles(files) {
  for (const file of files) {
    describe(file, () => {
      jest.requireActual(`../../${file}`);
      afterAll(undoFakes);
    });
  }
}
