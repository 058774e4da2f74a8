import path from 'node:path';

import cors from '@fastify/cors';
import { REPLY_HEADER } from '@plumlet/core/api/replies';

import type { Settings } from '../../server/settings';
import { startServer } from '../../server/startServer';
import { DEV_SHOP, devShop } from '../shop/devShop';
import { handOffWith } from '../shop/handOff';
import { adoptDevFolder } from './adoptDevFolder';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databases';
import { printMail, startMailCatcher, type CaughtMail } from './mailCatcher';

/** The real server, with stand-ins for what lies outside it. */
export async function startDevServer(port: number) {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const mail: CaughtMail[] = [];
  const { smtpUrl } = await startMailCatcher((caught) => {
    mail.push(caught);
    printMail(caught);
  });
  const settings: Settings = {
    port,
    databaseUrl: DEV_DATABASE_URL,
    mediaDir: path.resolve(process.env.MEDIA_DIR ?? '.data/media'),
    publicUrl: `http://localhost:${port}`,
    printShop: {
      checkoutUrl: `http://localhost:${port}${DEV_SHOP.path}`,
      secret: DEV_SHOP.secret,
      pricesUrl: `http://127.0.0.1:${port}${DEV_SHOP.pricesPath}`,
      formats: ['hardcover', 'softcover'],
    },
    mailFrom: 'Plumlet <hello@example.com>',
    smtpUrl,
  };
  if (!process.env.MEDIA_DIR) await adoptDevFolder(settings);

  return startServer(settings, {
    log: { level: 'warn' },
    beforeListening(app) {
      // Sharing the server's port, the shop is in reach of whatever can reach the server.
      app.register(devShop, { plumlet: handOffWith(`http://127.0.0.1:${port}`, DEV_SHOP.secret) });
      app.get('/caught-mail', async () => mail);
      // Only the browser preview needs this. A phone has no origin.
      app.register(cors, {
        origin: true,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: [REPLY_HEADER, 'Retry-After'],
        maxAge: 600,
      });
    },
  });
}
