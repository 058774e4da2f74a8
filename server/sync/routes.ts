import {
  MAX_CHANGES_PER_PUSH,
  MAX_FILES_PER_OFFER,
  MAX_ROWS_PER_PULL,
  type FileIds,
  type PullReply,
  type PushReply,
} from '@plumlet/core/api/sync';
import { uuid } from '@plumlet/core/records/fields';
import type { FastifyInstance } from 'fastify';
import { array, number, object, string } from 'yup';

import type { Dependencies } from '../dependencies';
import { formatOf } from '../http/appFormat';
import { fewAtATime } from '../http/fewAtATime';
import { readInput } from '../http/readInput';
import { Refusal } from '../http/refusals';
import { readCursor } from './cursor';
import { pageForFormat1, pushFromFormat1 } from './format1';
import { limitPushBodies } from './limitPushBodies';
import { claimMissingFiles } from './missingFiles';
import { newsRoute } from './news/routes';
import { pull } from './pull';
import { push } from './push';
import { refuseCursorFromBeforeRestore } from './syncState';

const MAX_PUSH_BYTES = 8 * 1024 * 1024;
/** For a user's pushes, and for their pulls. A phone sends at most two at a time. */
const REQUESTS_AT_ONCE = 4;

const pushBody = object({
  changes: array().typeError('changes must be a list').required(),
  since: string(),
  syncId: uuid(),
});
const pullQuery = object({
  since: string(),
  syncId: uuid(),
  limit: number().integer().min(1).max(MAX_ROWS_PER_PULL),
});
const filesBody = object({ ids: array(uuid().required()).max(MAX_FILES_PER_OFFER).required() });

export function syncRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;

  app.register((scope, _options, done) => {
    limitPushBodies(scope, pool);
    pushRoute(scope, dependencies);
    done();
  });

  app.get('/sync/pull', fewAtATime(REQUESTS_AT_ONCE), async (request): Promise<PullReply> => {
    const page = await pull(pool, request.user, readInput(pullQuery, request.query));
    return formatOf(request) === 1 ? pageForFormat1(page) : page;
  });

  newsRoute(app, dependencies);

  app.post('/sync/files', async ({ user, body }): Promise<FileIds> => {
    return { ids: await claimMissingFiles(dependencies, user.id, readInput(filesBody, body).ids) };
  });
}

function pushRoute(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;
  const options = { bodyLimit: MAX_PUSH_BYTES, ...fewAtATime(REQUESTS_AT_ONCE) };

  app.post('/sync/push', options, async (request): Promise<PushReply> => {
    const body = readInput(pushBody.required(), request.body, { strict: true });
    const { changes, since = '', syncId } = body;
    if (changes.length > MAX_CHANGES_PER_PUSH) {
      throw new Refusal(413, 'too_large', `Send at most ${MAX_CHANGES_PER_PUSH} changes at once.`);
    }
    const userId = request.user.id;
    const cursor = readCursor(since);
    if (cursor) await refuseCursorFromBeforeRestore(pool, userId, cursor);
    return formatOf(request) === 1
      ? pushFromFormat1(dependencies, userId, changes)
      : push(dependencies, userId, changes, { cursor, syncId });
  });
}
