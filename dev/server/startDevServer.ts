import path from 'node:path';

import cors from '@fastify/cors';

import type { Settings } from '../../server/settings';
import { startServer } from '../../server/startServer';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases';
import { printMail, startMailCatcher } from './mailCatcher';

/** The real server, with stand-ins for what lies outside it. */
export async function startDevServer(port: number) {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const settings: Settings = {
    port,
    databaseUrl: DEV_DATABASE_URL,
    mediaDir: path.resolve(process.env.MEDIA_DIR ?? '.data/media'),
    publicUrl: `http://localhost:${port}`,
    printShop: null,
    mailFrom: 'Plumlet <hello@example.com>',
    smtpUrl: (await startMailCatcher(printMail)).smtpUrl,
  };

  return startServer(settings, {
    log: { level: 'warn' },
    beforeListening(app) {
      // Only the browser preview needs this. A phone has no origin.
      app.register(cors, {
        origin: true,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        maxAge: 600,
      });
    },
  });
}
