import { POLICY_PATH } from '@plumlet/core/privacy/whoCanRead';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { deletionPage, privacyPage } from './pages';
import { plainPage } from './plainPage';

const HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
};

/** The two pages that the app stores ask for. */
export function pageRoutes(app: FastifyInstance, { settings }: Dependencies) {
  app.get(POLICY_PATH, (_, reply) => reply.headers(HEADERS).send(plainPage(privacyPage(settings))));
  app.get('/delete-account', (_, reply) =>
    reply.headers(HEADERS).send(plainPage(deletionPage(settings))),
  );
}
