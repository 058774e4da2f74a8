import { randomBytes } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { removeFolder } from '../../server/files/removeFolder';
import type { Settings } from '../../server/settings';
import { startServer, type RunningServer, type StartOptions } from '../../server/startServer';
import { cloneDatabase, createDatabaseIfMissing, databaseUrlFor, dropDatabase } from './databases';
import { startMailCatcher, type CaughtMail } from './mailCatcher';

interface Options extends StartOptions {
  /** A database to copy, in place of an empty one. */
  templateUrl?: string;
}

/** A database, a media folder and a mail catcher, with the settings that name them. */
export async function throwawaySurroundings(
  overrides: Partial<Settings> = {},
  templateUrl?: string,
) {
  const databaseUrl = databaseUrlFor(`plumlet_throwaway_${randomBytes(6).toString('hex')}`);
  if (templateUrl) await cloneDatabase(templateUrl, databaseUrl);
  else await createDatabaseIfMissing(databaseUrl);
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'plumlet-media-'));
  const mail: CaughtMail[] = [];
  const catcher = await startMailCatcher((message) => mail.push(message));
  const settings: Settings = {
    databaseUrl,
    mediaDir,
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'http://127.0.0.1',
    smtpUrl: catcher.smtpUrl,
    mailFrom: 'Plumlet <hello@example.com>',
    printShop: null,
    ...overrides,
  };
  const remove = () =>
    Promise.all([dropDatabase(databaseUrl), removeFolder(mediaDir), catcher.stop()]);
  return { settings, mail, remove };
}

/** The real server on loopback, with a database and a media folder that go when it stops. */
export async function startThrowawayServer(
  overrides: Partial<Settings> = {},
  { templateUrl, ...options }: Options = {},
): Promise<RunningServer & { mail: CaughtMail[] }> {
  const { settings, mail, remove } = await throwawaySurroundings(overrides, templateUrl);
  const server = await startServer(settings, { log: { level: 'error' }, ...options });

  async function stop() {
    await server.stop();
    await remove();
  }

  return { ...server, mail, stop };
}
