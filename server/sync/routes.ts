import { MAX_CHANGES_PER_PUSH, type PushReply } from '@plumlet/core/api/sync';
import type { FastifyInstance } from 'fastify';
import { array, object, string } from 'yup';

import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusals';
import { pull } from './pull';
import { push } from './push';

const MAX_PUSH_BYTES = 8 * 1024 * 1024;

const pushBody = object({ changes: array().typeError('changes must be a list').required() });
const pullQuery = object({ since: string().default('') });

export function syncRoutes(app: FastifyInstance, { pool }: Dependencies) {
  app.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES }, async (request): Promise<PushReply> => {
    const { changes } = pushBody.required().validateSync(request.body, { strict: true });
    if (changes.length > MAX_CHANGES_PER_PUSH) {
      throw new Refusal(413, 'too_large', `Send at most ${MAX_CHANGES_PER_PUSH} changes at once.`);
    }
    return { results: await push(pool, request.user.id, changes) };
  });

  app.get('/sync/pull', (request) =>
    pull(pool, request.user, pullQuery.validateSync(request.query).since),
  );
}
