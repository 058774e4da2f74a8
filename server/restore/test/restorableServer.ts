import { randomBytes } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

import { createDatabaseIfMissing, databaseUrlFor } from '../../../dev/server/databases';
import { openDatabase } from '../../database/openDatabase';
import { removeFolder } from '../../files/removeFolder';
import { readSettings } from '../../settings';
import { startServer } from '../../startServer';
import { finishRestore } from '../finishRestore';

async function administer(...statements) {
  const client = new Client({ connectionString: databaseUrlFor('postgres') });
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

/** The real server for one test file, with an operator who copies its database and puts it back. */
export function restorableServer() {
  const name = `plumlet_throwaway_${randomBytes(6).toString('hex')}`;
  const drop = (database) => `DROP DATABASE IF EXISTS ${database} WITH (FORCE)`;
  const environment = {
    DATABASE_URL: databaseUrlFor(name),
    MEDIA_DIR: mkdtempSync(path.join(tmpdir(), 'plumlet-media-')),
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'hello@example.com',
  };
  const settings = readSettings(environment);

  async function start() {
    const options = { log: { level: 'error' } };
    Object.assign(server, await startServer(settings, options));
    settings.port = server.app.server.address().port;
  }

  async function finishInProcess() {
    const pool = await openDatabase(settings.databaseUrl);
    await finishRestore({ pool, files: server.dependencies.files });
    await pool.end();
  }

  const server = {
    environment,

    async backUp() {
      await server.stop();
      await administer(`CREATE DATABASE ${name}_backup TEMPLATE ${name}`);
      await start();
    },

    async restore(finish = finishInProcess) {
      await server.stop();
      await administer(drop(name), `ALTER DATABASE ${name}_backup RENAME TO ${name}`);
      await finish();
      await start();
    },
  };

  beforeAll(() => createDatabaseIfMissing(settings.databaseUrl).then(start));
  afterAll(async () => {
    await server.stop();
    await administer(drop(name), drop(`${name}_backup`));
    await removeFolder(settings.mediaDir);
  });
  return server;
}
