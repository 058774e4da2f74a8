import type { FastifyInstance } from 'fastify';

import { startBuilder } from './book/builds/startBuilder';
import { buildServer } from './buildServer';
import { openDatabase } from './database/openDatabase';
import type { Dependencies } from './dependencies';
import type { LogOptions } from './http/logging';
import { startJobs } from './jobs/startJobs';
import { outboxGateway } from './notifications/outbox';
import type { PushGateway } from './notifications/PushGateway';
import type { Settings } from './settings';

/** What development and tests hand in. Production takes the defaults. */
export interface StartOptions {
  host?: string;
  log?: LogOptions;
  pushGateway?: PushGateway;
  beforeListening?: (app: FastifyInstance) => void;
}

export async function startServer(settings: Settings, options: StartOptions = {}) {
  const pool = await openDatabase(settings.databaseUrl);
  const pushGateway = options.pushGateway ?? outboxGateway(pool);
  const dependencies: Dependencies = { settings, pool, pushGateway };

  const app = buildServer(dependencies, options.log);
  options.beforeListening?.(app);
  const jobs = await startJobs(dependencies, app.log);
  const url = await app.listen({ host: options.host ?? '0.0.0.0', port: settings.port });
  const builder = startBuilder(dependencies, app.log);

  async function stop() {
    await Promise.all([app.close(), jobs.stop(), builder.stop()]);
    await pool.end();
  }

  return { url, app, dependencies, builder, stop };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
