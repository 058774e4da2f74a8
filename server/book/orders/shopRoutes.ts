import { PRESS_FILES, SHOP_STATUSES } from '@plumlet/core/api/book';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { string } from 'yup';

import type { Dependencies } from '../../dependencies';
import { readInput } from '../../http/readInput';
import { notFound, Refusal } from '../../http/refusals';
import { sendPressFile } from '../sendPressFile';
import { sizeOf, type OrderRow } from './orderRows';
import { findOrder, takeShopReport } from './orders';
import { isSignedBy } from './signatures';

const statusSchema = string().label('status').oneOf(SHOP_STATUSES).required();

const printableBuild = ({ status, build }: OrderRow) =>
  status === 'abandoned' || status === 'cancelled' ? null : build;

function toShopReply(order: OrderRow) {
  const { id, status, title, volume, volumeCount, format, pageCount } = order;
  const paths = PRESS_FILES.map((file) => [file, `/shop/orders/${id}/${file}.pdf`] as const);
  return {
    id,
    status,
    title,
    volume,
    volumeCount,
    format,
    pageCount,
    ...sizeOf(order),
    files: printableBuild(order) && Object.fromEntries(paths),
  };
}

/** The print shop's side of the hand-off in docs/print-shop.md. */
export function shopRoutes(app: FastifyInstance, dependencies: Dependencies) {
  const { files, settings } = dependencies;

  async function onRequest(request: FastifyRequest, reply: FastifyReply) {
    if (!settings.printShop) throw notFound();
    if (!isSignedBy(settings.printShop, request)) {
      throw new Refusal(401, 'bad_signature', 'The signature is missing, wrong or too old.');
    }
    reply.header('Cache-Control', 'no-store');
  }

  app.get<{ Params: { id: string } }>('/shop/orders/:id', { onRequest }, async ({ params }) =>
    toShopReply(await findOrder(dependencies, params.id)),
  );

  app.get<{ Params: { id: string; file: string } }>(
    '/shop/orders/:id/:file',
    { onRequest },
    async ({ params }, reply) => {
      const build = printableBuild(await findOrder(dependencies, params.id));
      if (!build) throw notFound();
      return sendPressFile(reply, files, build, params.file);
    },
  );

  app.put<{ Params: { id: string; status: string } }>(
    '/shop/orders/:id/status/:status',
    { onRequest },
    async ({ params }) =>
      toShopReply(
        await takeShopReport(dependencies, params.id, readInput(statusSchema, params.status)),
      ),
  );
}
