import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { hashSecret } from './accounts/secrets';
import { startBackgroundWork } from './backgroundWork';
import { buildServer } from './buildServer';
import { openDatabase } from './database/openDatabase';
import type { Dependencies } from './dependencies';
import { openFiles } from './files/openFiles';
import { closeGracefully, listen } from './http/connections';
import type { LogOptions } from './http/logging';
import { outboxGateway } from './pushGateway/outbox';
import type { PushGateway } from './pushGateway/PushGateway';
import { claimStore } from './restore/claimStore';
import { restoreCheck } from './restore/restoreCheck';
import type { Settings } from './settings';

/** What development and tests hand in. Production takes the defaults. */
export interface StartOptions {
  log?: LogOptions;
  pushGateway?: PushGateway;
  hashSecret?: Dependencies['hashSecret'];
  beforeListening?: (app: FastifyInstance) => void;
}

export async function startServer(settings: Settings, options: StartOptions = {}) {
  const { files } = await openFiles(settings);
  const pool = await openDatabase(settings.databaseUrl);
  try {
    const storeId = await claimStore({ pool, files });
    return await serve({ ...settings, storeId }, pool, options);
  } catch (error) {
    await pool.end();
    throw error;
  }
}

async function serve(settings: Settings, pool: Pool, options: StartOptions) {
  const { files, scratch } = await openFiles(settings);
  const dependencies: Dependencies = {
    settings,
    pool,
    files,
    scratch,
    pushGateway: options.pushGateway ?? outboxGateway(pool),
    hashSecret: options.hashSecret ?? hashSecret,
    checkForRestore: restoreCheck({ pool, files }, settings.databaseUrl, () =>
      app.log.warn('finishing a restore'),
    ),
  };

  const app = buildServer(dependencies, options.log);
  await dependencies.checkForRestore();
  options.beforeListening?.(app);
  const url = await listen(app, settings);
  const backgroundWork = startBackgroundWork(dependencies, app.log);

  async function stop() {
    await Promise.all([closeGracefully(app), backgroundWork.stop()]);
    await pool.end();
  }

  return { url, app, dependencies, backgroundWork, stop };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
