import type { FastifyInstance } from 'fastify';

import { asUser } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { notFound } from '../../http/refusals';
import { sendMedia } from '../../media/sendMedia';
import { bookDateStyle } from './bookDateStyle';
import { playingAt } from './codes';
import { listeningPage, NOT_SHARED_PAGE } from './pages';

const PRIVACY_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; media-src 'self'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

/** What a printed code opens. Anyone who has the link may listen or watch. */
export function listeningRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.get<{ Params: { token: string } }>('/listen/:token', async ({ params }, reply) => {
    const playing = await playingAt(pool, params.token);
    reply.headers(PRIVACY_HEADERS).type('text/html; charset=utf-8');
    if (!playing) return reply.status(404).send(NOT_SHARED_PAGE);

    const dateStyle = await asUser(pool, playing.makerId, (transaction) =>
      bookDateStyle(transaction, playing.memory),
    );
    return listeningPage(params.token, playing.code, dateStyle);
  });

  app.get<{ Params: { token: string; file: string } }>(
    '/listen/:token/:file',
    async ({ params: { token, file } }, reply) => {
      const code = (await playingAt(pool, token))?.code;
      reply.headers(PRIVACY_HEADERS);
      if (code?.kind === file) {
        return sendMedia(reply, dependencies, { id: code.id, kind: code.kind, size: 'full' });
      }
      if (file === 'still' && code?.stillId) {
        return sendMedia(reply, dependencies, { id: code.stillId, kind: 'photo', size: 'thumb' });
      }
      throw notFound();
    },
  );
}
