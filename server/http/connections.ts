import type { IncomingMessage, Server } from 'node:http';

import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { FastifyInstance } from 'fastify';

import { SetupError, type Settings } from '../settings';

const SHUTDOWN_GRACE_MS = 5_000;
const MAX_DISCARDED_BYTES = 64 * 1024 * 1024;

/** Fastify sets neither. Node itself allows a minute for the headers. */
export const TIMEOUTS = {
  /** With no byte in either direction. */
  connectionTimeout: minutesToMilliseconds(2),
  /** For a clip to arrive. The largest needs this long at 0.6 Mbit/s. */
  requestTimeout: minutesToMilliseconds(120),
};

/** For any other request to arrive. Node has only the one limit for all. */
export const USUAL_SENDING = { timeoutMs: minutesToMilliseconds(15) };

const bringingClips = new WeakSet<IncomingMessage>();

export function cutOffSlowSenders(server: Server) {
  server.on('request', (request) => {
    const timer = setTimeout(() => {
      if (bringingClips.has(request)) timer.refresh();
      else if (!request.complete) request.destroy();
    }, USUAL_SENDING.timeoutMs).unref();
    request.once('close', () => clearTimeout(timer));
  });
}

/** Lets a request outlast the usual time, but only while its clip is being saved. */
export function allowTimeForClip<Saved>(request: IncomingMessage, saving: Promise<Saved>) {
  bringingClips.add(request);
  return saving.finally(() => bringingClips.delete(request));
}

export const listen = (app: FastifyInstance, { host = '0.0.0.0', port }: Settings) =>
  app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Can’t listen on HOST ${host} and PORT ${port}: ${error.code}.`);
  });

/** Stops listening, gives the requests in flight a few seconds, and cuts off what is left. */
export async function closeGracefully(app: FastifyInstance) {
  // A connection would otherwise stay open after its last reply, waiting for another request.
  app.server.keepAliveTimeout = 1;
  const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearTimeout(cutOff);
}

/**
 * Drains a refused body, since a phone looks at the reply only once it has sent
 * everything. A sender that never ends is cut off.
 */
export function discardRestOf(request: IncomingMessage) {
  let discardedBytes = 0;
  request.unpipe();
  request.on('data', (chunk: Buffer | string) => {
    discardedBytes += Buffer.byteLength(chunk);
    if (discardedBytes > MAX_DISCARDED_BYTES) request.destroy();
  });
  request.resume();
}
