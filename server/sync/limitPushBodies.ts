import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { countTry, type RateLimit } from '../http/rateLimits';
import { tooMuchAtOnce } from './idsToLoad';

/** A push counts as one try for each 5 KB that it begins, so the limit is also 150 MB. */
const BYTES_IN_A_TRY = 5_000;

export const PUSHES_BY_USER: RateLimit = {
  name: 'push',
  tries: 30_000,
  minutes: 5,
  reason: 'That’s a lot to back up at once.',
};

/** `{}` takes twenty times its size once it is parsed. Even a memory that is all brackets fits. */
const MAX_OPENING_BRACKETS = 250_000;

function countOpeningBrackets(json: string): number {
  const bracket = /[{[]/g;
  let count = 0;
  while (bracket.test(json)) count += 1;
  return count;
}

/** Checks the JSON bodies of these routes as they arrive, so that a refused one is never parsed. */
export function limitPushBodies(routes: FastifyInstance, pool: Pool) {
  const parseJson = routes.getDefaultJsonParser('remove', 'remove');

  async function admit(userId: string, body: Buffer) {
    const json = body.toString();
    if (countOpeningBrackets(json) > MAX_OPENING_BRACKETS) throw tooMuchAtOnce();
    await countTry(pool, PUSHES_BY_USER, userId, Math.ceil(body.length / BYTES_IN_A_TRY));
    return json;
  }

  routes.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      admit(request.user.id, body).then((json) => parseJson(request, json, done), done);
    },
  );
}
