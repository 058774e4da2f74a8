import type { FastifyInstance } from 'fastify';

import { asUser } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { notFound } from '../http/refusals';
import { cropsRoute } from './builds/cropsRoute';
import { buildRequestRoute } from './builds/requestRoute';
import { awaitedFileIds } from './builds/storedFiles';
import { findUnlapsedBuild } from './lapses';
import { codeRoutes } from './listening/codeRoutes';
import { orderRoutes } from './orders/routes';
import { sendPressFile } from './sendPressFile';

type ById = { Params: { id: string } };

/** What a signed-in parent calls. */
export function bookRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool, files } = dependencies;

  app.get('/book/awaited-files', async ({ user }) => ({
    ids: await asUser(pool, user.id, awaitedFileIds),
  }));

  cropsRoute(app, dependencies);
  buildRequestRoute(app, dependencies);

  app.get<ById>('/book/builds/:id', ({ user, params }) =>
    findUnlapsedBuild(dependencies, { id: params.id, userId: user.id }),
  );

  app.get<{ Params: { id: string; file: string } }>(
    '/book/builds/:id/:file',
    async ({ user, params }, reply) => {
      const build = { id: params.id, userId: user.id };
      const { status } = await findUnlapsedBuild(dependencies, build);
      if (status !== 'ready') throw notFound();
      return sendPressFile(reply, files, build, params.file);
    },
  );

  orderRoutes(app, dependencies);
  codeRoutes(app, dependencies);
}
