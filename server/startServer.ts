import type { FastifyInstance } from 'fastify';

import { startBuilder } from './book/builds/startBuilder';
import { buildServer } from './buildServer';
import { openDatabase } from './database/openDatabase';
import type { Dependencies } from './dependencies';
import { closeGracefully, listen } from './http/connections';
import type { LogOptions } from './http/logging';
import { startJobs } from './jobs/startJobs';
import { checkMediaFolder } from './media/storage';
import { outboxGateway } from './notifications/outbox';
import type { PushGateway } from './notifications/PushGateway';
import type { Settings } from './settings';

/** What development and tests hand in. Production takes the defaults. */
export interface StartOptions {
  log?: LogOptions;
  pushGateway?: PushGateway;
  beforeListening?: (app: FastifyInstance) => void;
}

export async function startServer(settings: Settings, options: StartOptions = {}) {
  await checkMediaFolder(settings.mediaDir);
  const pool = await openDatabase(settings.databaseUrl);
  const pushGateway = options.pushGateway ?? outboxGateway(pool);
  const dependencies: Dependencies = { settings, pool, pushGateway };

  const app = buildServer(dependencies, options.log);
  options.beforeListening?.(app);
  const url = await listen(app, settings);
  const jobs = startJobs(dependencies, app.log);
  const builder = startBuilder(dependencies, app.log);

  async function stop() {
    await Promise.all([closeGracefully(app), jobs.stop(), builder.stop()]);
    await pool.end();
  }

  return { url, app, dependencies, builder, stop };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
