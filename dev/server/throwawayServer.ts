import { randomBytes } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { removeFolder } from '../../server/media/storage';
import type { Settings } from '../../server/settings';
import { startServer, type RunningServer, type StartOptions } from '../../server/startServer';
import { createDatabaseIfMissing, databaseUrlFor, dropDatabase } from './databases';
import { startMailCatcher, type CaughtMail } from './mailCatcher';

/** The real server on loopback, with a database and a media folder that go when it stops. */
export async function startThrowawayServer(
  overrides: Partial<Settings> = {},
  options: StartOptions = {},
): Promise<RunningServer & { mail: CaughtMail[] }> {
  const databaseUrl = databaseUrlFor(`plumlet_throwaway_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'plumlet-media-'));
  const mail: CaughtMail[] = [];
  const catcher = await startMailCatcher((message) => mail.push(message));
  const settings: Settings = {
    databaseUrl,
    mediaDir,
    port: 0,
    publicUrl: 'http://127.0.0.1',
    smtpUrl: catcher.smtpUrl,
    mailFrom: 'Plumlet <hello@example.com>',
    printShop: null,
    ...overrides,
  };
  const server = await startServer(settings, {
    host: '127.0.0.1',
    log: { level: 'error' },
    ...options,
  });

  async function stop() {
    await server.stop();
    await Promise.all([dropDatabase(databaseUrl), removeFolder(mediaDir), catcher.stop()]);
  }

  return { ...server, mail, stop };
}
