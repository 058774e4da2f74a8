import { linkChangeSchema, orderRequestSchema, type OrdersReply } from '@plumlet/core/api/book';
import type { FastifyInstance } from 'fastify';

import { actAs, asUser } from '../database/transactions';
import type { Dependencies } from '../dependencies';
import { readInput } from '../http/readInput';
import { notFound } from '../http/refusals';
import { withFollowUps } from '../jobs/followUps';
import { addToLedger } from '../ledger/ledger';
import { buildRequestRoute } from './builds/requestRoute';
import { awaitedFileIds } from './builds/storedFiles';
import { findUnlapsedBuild } from './lapses';
import { familyLinks, switchLink } from './listening/links';
import { ordersOf, placeOrder } from './orders/orders';
import { sendPressFile } from './sendPressFile';

type ById = { Params: { id: string } };

/** What a signed-in parent calls. */
export function bookRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { pool, files, settings } = dependencies;

  app.get('/book/awaited-files', async ({ user }) => ({
    ids: await asUser(pool, user.id, awaitedFileIds),
  }));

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

  app.post('/book/orders', ({ user, body }) => {
    const { buildId } = readInput(orderRequestSchema, body);
    return placeOrder(dependencies, { id: buildId, userId: user.id });
  });

  app.get('/book/orders', async ({ user }): Promise<OrdersReply> => ({
    hasShop: settings.printShop !== null,
    orders: await ordersOf(dependencies, user.id),
  }));

  app.get('/book/links', async ({ user }) => ({ links: await asUser(pool, user.id, familyLinks) }));

  app.put<ById>('/book/links/:id', async ({ user, params, body }) => {
    const { isOn } = readInput(linkChangeSchema, body);
    await withFollowUps(dependencies, async (operation) => {
      const { transaction } = operation;
      await actAs(transaction, user.id, () => switchLink(transaction, params.id, isOn));
      await addToLedger(operation, { type: 'switchedLink', linkId: params.id, isOn });
    });
    return { isOn };
  });
}
