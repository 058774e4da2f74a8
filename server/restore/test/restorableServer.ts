import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { cloneDatabase, databaseUrlFor, dropDatabase } from '../../../dev/server/databases';
import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { openDatabase } from '../../database/openDatabase';
import { aTemporaryFolder } from '../../files/test/temporaryFolder';
import { readSettings } from '../../settings';
import { startServer } from '../../startServer';
import { hashQuickly } from '../../test/hashQuickly';
import { withSignUps } from '../../test/testServer';
import { finishRestore } from '../finishRestore';

const OPTIONS = { log: { level: 'error' }, hashSecret: hashQuickly };

async function administer(statement) {
  const client = new Client({ connectionString: databaseUrlFor('postgres') });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The real server for one test file, with an operator who copies its database and puts it back. */
export function restorableServer(moreEnvironment = {}) {
  const name = `plumlet_throwaway_${randomBytes(6).toString('hex')}`;
  const environment = {
    DATABASE_URL: databaseUrlFor(name),
    MEDIA_DIR: aTemporaryFolder(),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'hello@example.com',
    ...moreEnvironment,
  };
  const settings = readSettings(environment);
  let catcher;
  beforeAll(async () => {
    server.mail = [];
    catcher = await startMailCatcher((mail) => server.mail.push(mail));
    settings.smtpUrl = environment.SMTP_URL = catcher.smtpUrl;
  });

  async function start() {
    Object.assign(server, await startServer(settings, OPTIONS));
    settings.port = server.app.server.address().port;
  }

  async function finishInProcess() {
    const pool = await openDatabase(settings.databaseUrl);
    await finishRestore({ pool, files: server.dependencies.files });
    await pool.end();
  }

  const server = withSignUps({
    environment,

    anotherInstance: (overrides) => startServer({ ...settings, port: 0, ...overrides }, OPTIONS),

    async backUp() {
      await server.stop();
      await cloneDatabase(settings.databaseUrl, databaseUrlFor(`${name}_backup`));
      await start();
    },

    /** Puts the backup in the database's place, whether or not a server is using it. */
    async swapDatabase() {
      await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await dropDatabase(settings.databaseUrl);
      await administer(`ALTER DATABASE ${name}_backup RENAME TO ${name}`);
    },

    async restore(finish = finishInProcess) {
      await server.stop();
      await server.swapDatabase();
      await finish();
      await start();
    },
  });

  beforeAll(() => cloneDatabase(process.env.TEST_TEMPLATE_URL, settings.databaseUrl).then(start));
  afterAll(async () => {
    await server.stop();
    await catcher.stop();
    await dropDatabase(settings.databaseUrl);
    await administer(`DROP DATABASE IF EXISTS ${name}_backup`);
  });
  return server;
}
