import { PAGE_LIMITS } from '@plumlet/core/api/bookPages';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../../dependencies';
import { fewAtATime } from '../../http/fewAtATime';
import { countTry, type RateLimit } from '../../http/rateLimits';
import { limitPushBodies } from '../../sync/limitPushBodies';
import { addNewLinksToLedger } from '../listening/linksInLedger';
import { readBuildRequest } from './readBuildRequest';
import { requestBuild } from './requestBuild';

const REQUESTS_BY_USER: RateLimit = { name: 'book-build', tries: 30, minutes: 60 };

/** Its body can be as large as a push's, so it is let in on the same terms. */
export function buildRequestRoute(app: FastifyInstance, dependencies: Dependencies) {
  const { pool } = dependencies;
  const options = { bodyLimit: PAGE_LIMITS.bytes, ...fewAtATime(1) };

  app.register((scope, _options, done) => {
    limitPushBodies(scope, pool);
    scope.post('/book/builds', options, async (request) => {
      const userId = request.user.id;
      await countTry(pool, REQUESTS_BY_USER, userId);
      const build = await requestBuild(dependencies, userId, await readBuildRequest(request));
      await addNewLinksToLedger(dependencies, userId);
      return build;
    });
    done();
  });
}
