import { globalAgent } from 'node:http';

/** The phones that the running test has made. They are discarded when it ends. */
export const phonesInUse = [];

afterEach(async () => {
  for (const phone of phonesInUse.splice(0)) await phone.discard();
});

// Otherwise the next test file would inherit this one's open connections to the shared server.
afterAll(() => globalAgent.destroy());
