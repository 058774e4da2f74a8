import { orderRequestSchema, type OrdersReply } from '@plumlet/core/api/book';
import type { ShopReply } from '@plumlet/core/api/shop';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../../dependencies';
import { readInput } from '../../http/readInput';
import { formatsOnSale, ordersOf, placeOrder } from './orders';
import { cachedPriceList } from './priceList';

/** The parent's side of ordering. */
export function orderRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { settings } = dependencies;
  const readPrices = cachedPriceList(settings.printShop?.pricesUrl, app.log);

  app.get('/book/shop', async (): Promise<ShopReply> => ({
    formats: formatsOnSale(settings),
    prices: await readPrices(),
  }));

  app.post('/book/orders', ({ user, body }) => {
    const { buildId } = readInput(orderRequestSchema, body);
    return placeOrder(dependencies, { id: buildId, userId: user.id });
  });

  app.get('/book/orders', async ({ user }): Promise<OrdersReply> => ({
    hasShop: settings.printShop !== null,
    orders: await ordersOf(dependencies, user.id),
  }));
}
