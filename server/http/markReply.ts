import { REPLY_HEADER } from '@plumlet/core/api/replies';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Must be the first hook, so that the other hooks' refusals carry the header too. */
export async function markReply(_request: FastifyRequest, reply: FastifyReply) {
  void reply.header(REPLY_HEADER, '1');
}
