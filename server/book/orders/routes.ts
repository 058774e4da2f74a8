import { orderRequestSchema, type OrdersReply } from '@plumlet/core/api/book';
import type { ShopReply } from '@plumlet/core/api/shop';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../../dependencies';
import { readInput } from '../../http/readInput';
import { sendPressFile } from '../sendPressFile';
import { discardOrder, filesToView, formatsOnSale, ordersOf, placeOrder } from './orders';
import { cachedPriceList } from './priceList';

/** The parent's side of ordering. */
export function orderRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { files, settings } = dependencies;
  const readPrices = cachedPriceList(settings.printShop?.pricesUrl, app.log);

  app.get('/book/shop', async (): Promise<ShopReply> => ({
    formats: formatsOnSale(settings),
    prices: await readPrices(),
  }));

  app.post('/book/orders', ({ user, body }) =>
    placeOrder(dependencies, user.id, readInput(orderRequestSchema, body)),
  );

  app.get('/book/orders', async ({ user }): Promise<OrdersReply> => ({
    hasShop: settings.printShop !== null,
    formats: formatsOnSale(settings),
    orders: await ordersOf(dependencies, user.id),
  }));

  app.get<{ Params: { id: string; file: string } }>(
    '/book/orders/:id/:file',
    async ({ user, params }, reply) =>
      sendPressFile(reply, files, await filesToView(dependencies, user.id, params.id), params.file),
  );

  app.delete<{ Params: { id: string } }>('/book/orders/:id', async ({ user, params }, reply) => {
    await discardOrder(dependencies, user.id, params.id);
    return reply.status(204).send();
  });
}
