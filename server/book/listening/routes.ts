import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../../dependencies';
import { notFound } from '../../http/refusals';
import { sendMedia } from '../../media/sendMedia';
import { voiceNoteAt } from './links';
import { listeningPage, NOT_SHARED_PAGE } from './pages';

const PRIVACY_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; media-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

type ByToken = { Params: { token: string } };

/** What a printed code opens. Anyone who has the link may listen. */
export function listeningRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.get<ByToken>('/listen/:token', async ({ params: { token } }, reply) => {
    const note = await voiceNoteAt(pool, token);
    reply.headers(PRIVACY_HEADERS).type('text/html; charset=utf-8');
    reply.status(note ? 200 : 404);
    return note ? listeningPage(token, note) : NOT_SHARED_PAGE;
  });

  app.get<ByToken>('/listen/:token/audio', async ({ params: { token } }, reply) => {
    const note = await voiceNoteAt(pool, token);
    reply.headers(PRIVACY_HEADERS);
    if (!note) throw notFound();
    return sendMedia(reply, dependencies, { id: note.recordingId, kind: 'audio', size: 'full' });
  });
}
