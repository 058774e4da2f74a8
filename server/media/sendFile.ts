import path from 'node:path';

import send from '@fastify/send';
import type { FastifyReply } from 'fastify';

import { notFound } from '../http/refusals';

const CHUNK_BYTES = 256 * 1024;

/** Streams a file from disk, honouring Range as audio players need. */
export async function sendFile(reply: FastifyReply, file: string, contentType: string) {
  const result = await send(reply.request.raw, path.basename(file), {
    root: path.dirname(file),
    cacheControl: false,
    highWaterMark: CHUNK_BYTES,
  });
  if (result.statusCode === 404) throw notFound();
  if (result.statusCode === 416) reply.header('Content-Range', result.headers['Content-Range']);
  if (result.type === 'error') throw result.metadata.error;
  return reply
    .status(result.statusCode)
    .headers(result.headers)
    .header('X-Content-Type-Options', 'nosniff')
    .type(contentType)
    .send(result.stream);
}
