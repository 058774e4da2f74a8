// Imported first, so that its hooks belong to the batch and not to the first file with a phone.
import '../../src/services/test/phonesInUse';

/** A file that can't be loaded fails by itself, and the rest of its batch still runs. */
function load(file) {
  try {
    jest.requireActual(`../../${file}`);
  } catch (error) {
    it('loads', () => Promise.reject(error));
  }
}

function undoFakes() {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.useRealTimers();
}

/** Runs test files as one batch, each as a `describe` named after it. See InBatches.js. */
export function runFiles(files) {
  for (const file of files) {
    describe(file, () => {
      load(file);
      afterAll(undoFakes);
    });
  }
}
