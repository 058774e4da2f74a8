import type { FastifyLoggerOptions, FastifyRequest } from 'fastify';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** An error without its message, which can quote a row, an address or what a parent typed. */
function describeError(error: Error & { code?: string }) {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, message: error.code ?? '', stack: frames.join('\n') };
}

/** Logs name the route's pattern and never its address, which can hold a secret link. */
export const privateLogging = {
  serializers: {
    req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    err: describeError,
  },
};
