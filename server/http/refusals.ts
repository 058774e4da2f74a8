import type { ErrorReply } from '@plumlet/core/api/account';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { discardRestOf } from './connections';

/** Thrown by a route to answer with `{ code, message }`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

/** Also the answer for what exists but isn't the caller's to see. */
export const notFound = () => new Refusal(404, 'not_found', 'We couldn’t find that.');

function refusalFor(error: FastifyError): Refusal {
  const status = error.statusCode ?? 500;
  if (error instanceof Refusal) return error;
  if (status === 413) return new Refusal(413, 'too_large', 'That is too much to send at once.');
  if (status < 500) return new Refusal(status, 'invalid', error.message);
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

export function replyWithRefusal(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message, headers } = refusalFor(error);
  if (status === 500) request.log.error({ err: error }, 'request failed');

  // Fastify hangs up on a body that it refuses, which a phone would take for a lost signal.
  reply.removeHeader('Connection');
  discardRestOf(request.raw);

  const body: ErrorReply = { code, message };
  void reply.status(status).headers(headers).send(body);
}
