import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { number, object, string } from 'yup';

import type { HandOff, ShopOrder } from './handOff';
import { messagePage, MAX_COPIES, orderPage } from './pages';
import { PRICE_LIST } from './prices';

export const DEV_SHOP = {
  path: '/pretend-press',
  pricesPath: '/pretend-press/prices',
  secret: 'for development only',
};

const HTML = 'text/html; charset=utf-8';

const referenceSchema = object({ order: string().required(), signature: string().required() });

const deliverySchema = object({
  copies: number().integer().min(1).max(MAX_COPIES).required(),
  name: string().trim().required(),
  address: string().trim().required(),
});

/** A print shop as a Fastify plugin. It keeps nothing, and reaches Plumlet only by the hand-off. */
export async function devShop(app: FastifyInstance, { plumlet }: { plumlet: HandOff }) {
  await app.register(formBody);
  app.setErrorHandler((error: Error, _request, reply) =>
    reply.status(400).type(HTML).send(messagePage('That didn’t work', error.message)),
  );

  function orderOf({ query }: FastifyRequest) {
    const { order, signature } = referenceSchema.validateSync(query);
    if (!plumlet.isGenuine(order, signature)) throw new Error('This link isn’t from Plumlet.');
    return plumlet.order(order);
  }

  async function takePayment(order: ShopOrder, delivery: unknown) {
    const { id, files } = order;
    deliverySchema.validateSync(delivery);
    if (!files) return order;
    for (const path of [files.interior, files.cover]) {
      const file = await plumlet.file(path);
      if (file.toString('latin1', 0, 5) !== '%PDF-') throw new Error('A press file isn’t a PDF.');
    }
    return plumlet.report(id, 'paid');
  }

  app.get(DEV_SHOP.pricesPath, async () => PRICE_LIST);

  app.get(DEV_SHOP.path, async (request, reply) =>
    reply.type(HTML).send(orderPage(await orderOf(request))),
  );

  app.post<{ Body: { status?: string } }>(DEV_SHOP.path, async (request, reply) => {
    const order = await orderOf(request);
    const { status } = request.body;
    const change = status ? plumlet.report(order.id, status) : takePayment(order, request.body);
    return reply.type(HTML).send(orderPage(await change));
  });
}
