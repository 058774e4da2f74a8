import { randomUUID } from 'node:crypto';

import { Pool } from 'pg';

import { openFiles } from '../files/openFiles';
import { Caller } from './Caller';
import { hashQuickly } from './hashQuickly';
import { seedParent } from './seedParent';

export const PASSWORD = 'plum blossom 2026';

/** Options for a server that hashes passwords and codes as production does. */
export const FULL_HASHING = { hashSecret: undefined };

const anAccount = (displayName) => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  displayName,
});

/** Has a server's people sign up, start a family and join it through the routes. */
export function withSignUps(server) {
  return Object.assign(server, {
    signedOut: () => new Caller(server.url),

    async aUser(displayName = 'Sam') {
      const { body } = await server.signedOut().post('/auth/register', anAccount(displayName));
      return new Caller(server.url, body);
    },

    async anOwner() {
      const owner = await server.aUser('Sam');
      owner.familyId = (await owner.post('/family')).body.id;
      return owner;
    },

    async aFamily() {
      const [owner, partner] = await Promise.all([server.anOwner(), server.aUser('Robin')]);
      const { code } = (await owner.post('/invites')).body;
      partner.familyId = (await partner.post('/invites/redeem', { code })).body.id;
      return { owner, partner };
    },
  });
}

/** The same people, written straight into the database of the server's `dependencies`. */
function serverWithSeededPeople() {
  async function seed(displayName, family) {
    const parent = { ...anAccount(displayName), ...family };
    const session = await seedParent(server.dependencies.pool, parent);
    const familyId = family?.starts ?? family?.joins;
    return Object.assign(new Caller(server.url, session), { familyId });
  }

  const server = {
    signedOut: () => new Caller(server.url),
    aUser: (displayName = 'Sam') => seed(displayName),
    anOwner: () => seed('Sam', { starts: randomUUID() }),

    async aFamily() {
      const owner = await server.anOwner();
      return { owner, partner: await seed('Robin', { joins: owner.familyId }) };
    },
  };
  return server;
}

/**
 * The real server that the whole run shares. Other files use it at the same time, so with its
 * `dependencies` a test may read and change only its own people's rows and files.
 */
export function sharedServer() {
  const server = Object.assign(serverWithSeededPeople(), { url: process.env.TEST_API_URL });
  beforeAll(async () => {
    const settings = JSON.parse(process.env.TEST_SETTINGS);
    const pool = new Pool({ connectionString: settings.databaseUrl });
    server.dependencies = { settings, pool, ...(await openFiles(settings)) };
  });
  afterAll(() => server.dependencies.pool.end());
  return server;
}

/** Runs the real server for a file that needs its own settings, database, mail or jobs. */
export function testServer(settings = {}, options = {}) {
  const server = serverWithSeededPeople();
  beforeAll(async () => {
    // Imported here, so that files on the shared server don't load a second one.
    const { startThrowawayServer } = await import('../../dev/server/throwawayServer');
    const usual = { templateUrl: process.env.TEST_TEMPLATE_URL, hashSecret: hashQuickly };
    Object.assign(server, await startThrowawayServer(settings, { ...usual, ...options }));
  });
  afterAll(() => server.stop());
  return server;
}
