import { REPLY_HEADER } from '@plumlet/core/api/replies';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Must be the first hook, so that the app believes the refusals of the others. */
export async function markReply(_request: FastifyRequest, reply: FastifyReply) {
  void reply.header(REPLY_HEADER, '1');
}
