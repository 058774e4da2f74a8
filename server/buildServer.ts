import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';

import { accountRoutes, signInRoutes } from './accounts/routes';
import { requireSession } from './accounts/sessions';
import { listeningRoutes } from './book/listening/routes';
import { shopRoutes } from './book/orders/shopRoutes';
import { bookRoutes } from './book/routes';
import { deletedAccountRoutes, deletionRoutes } from './deletion/routes';
import type { Dependencies } from './dependencies';
import { exportRoutes } from './export/routes';
import { familyRoutes } from './family/routes';
import { refuseOutdatedApp } from './http/appFormat';
import { cutOffSlowSenders, TIMEOUTS } from './http/connections';
import { ignoreTypeOfEmptyBody } from './http/emptyBodies';
import { privateLogging, type LogOptions } from './http/logging';
import { markReply } from './http/markReply';
import { notFound, replyWithRefusal } from './http/refusals';
import { mediaRoutes } from './media/routes';
import { notificationRoutes } from './notifications/routes';
import { pageRoutes } from './pages/routes';
import { syncRoutes } from './sync/routes';

export function buildServer(dependencies: Dependencies, log?: LogOptions): FastifyInstance {
  const app = Fastify({
    logger: { ...privateLogging, ...log },
    bodyLimit: 64 * 1024,
    ...TIMEOUTS,
    // For a book's pages, which are taken as they are or refused.
    ajv: { customOptions: { discriminator: true, coerceTypes: false, removeAdditional: false } },
    return503OnClosing: false,
    frameworkErrors: replyWithRefusal,
    trustProxy: dependencies.settings.trustedProxies,
    // Refusing these keys would let one odd record block a whole push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  cutOffSlowSenders(app.server);
  app.setErrorHandler(replyWithRefusal);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  app.addHook('onRequest', markReply);
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  app.addHook('onRequest', refuseOutdatedApp);
  app.addHook('onRequest', dependencies.checkForRestore);
  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });

  app.register((open, _options, done) => {
    open.get('/health', async () => {
      // The check for a restore has just asked the database.
      await dependencies.files.list('');
      return { status: 'ok' };
    });
    signInRoutes(open, dependencies);
    deletedAccountRoutes(open, dependencies);
    shopRoutes(open, dependencies);
    listeningRoutes(open, dependencies);
    pageRoutes(open, dependencies);
    done();
  });

  app.register((signedIn, _options, done) => {
    requireSession(signedIn, dependencies);
    accountRoutes(signedIn, dependencies);
    deletionRoutes(signedIn, dependencies);
    familyRoutes(signedIn, dependencies);
    bookRoutes(signedIn, dependencies);
    syncRoutes(signedIn, dependencies);
    mediaRoutes(signedIn, dependencies);
    notificationRoutes(signedIn, dependencies);
    exportRoutes(signedIn, dependencies);
    done();
  });

  return app;
}
