import path from 'node:path';

import send from '@fastify/send';
import type { FastifyReply } from 'fastify';

import { notFound } from '../http/refusals';

/** Streams a file from disk, honouring Range as audio players need. */
export async function sendFile(reply: FastifyReply, file: string, contentType: string) {
  const { statusCode, headers, stream, type } = await send(reply.request.raw, path.basename(file), {
    root: path.dirname(file),
    cacheControl: false,
  });
  if (statusCode === 404) throw notFound();
  reply.status(statusCode).headers(headers).header('X-Content-Type-Options', 'nosniff');
  if (type === 'file') reply.type(contentType);
  return reply.send(stream);
}
