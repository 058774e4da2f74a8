import { ORDER_STATUSES, type Order, type ShopStatus } from '@plumlet/core/api/book';
import { isUuid } from '@plumlet/core/records/fields';

import type { Queryable } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { notFound, Refusal } from '../../http/refusals';
import type { Settings } from '../../settings';
import { findBuild, USER_IS_IN_FAMILY } from '../builds/buildRows';
import type { BuildKey } from '../builds/buildRows';
import { checkoutUrlFor } from './signatures';

/** Each holds press files that nobody has paid for. */
const MAX_UNPAID_ORDERS = 25;

export interface OrderRow extends Omit<Order, 'checkoutUrl'> {
  /** Null once the frozen files are deleted. */
  build: BuildKey | null;
}

const ORDER_ROW = `id, status, title, volume, page_count AS "pageCount", created_at AS "createdAt",
  CASE WHEN build_id IS NOT NULL THEN json_build_object('id', build_id, 'userId', user_id) END AS build`;

function toParentReply({ build, ...order }: OrderRow, { printShop }: Settings): Order {
  const canBePaid = printShop && build && order.status === 'unpaid';
  return { ...order, checkoutUrl: canBePaid ? checkoutUrlFor(printShop, order.id) : null };
}

/** Safe to repeat: a build has one unpaid order at a time. */
export async function placeOrder({ pool, settings }: Dependencies, build: BuildKey) {
  if (!settings.printShop)
    throw new Refusal(409, 'no_shop', 'There is no print shop to order from.');
  const { status } = await findBuild(pool, build);
  if (status !== 'ready') throw new Refusal(409, 'not_ready', 'The press files aren’t ready.');

  const { rows } = await pool.query<OrderRow>(
    `INSERT INTO book_orders (user_id, build_id, title, volume, page_count)
     SELECT user_id, id, title, volume, page_count FROM book_builds WHERE id = $1 AND $2 > (
       SELECT count(*) FROM book_orders
       WHERE user_id = book_builds.user_id AND status IN ('unpaid', 'abandoned') AND build_id <> $1
     )
     ON CONFLICT (build_id) WHERE status = 'unpaid' DO UPDATE SET status_at = now()
     RETURNING ${ORDER_ROW}`,
    [build.id, MAX_UNPAID_ORDERS],
  );
  if (rows[0]) return toParentReply(rows[0], settings);
  throw new Refusal(
    429,
    'too_many_orders',
    `There is room for ${MAX_UNPAID_ORDERS} unpaid orders. You can finish one from your orders, or save the PDF.`,
  );
}

/** Nobody can pay for pages that are gone, or that belong to a family they have left. */
async function cancelUnpayable(database: Queryable, column: 'id' | 'user_id', value: string) {
  await database.query(
    `UPDATE book_orders SET status = 'cancelled', status_at = now(), build_id = NULL
     WHERE ${column} = $1 AND status IN ('unpaid', 'abandoned')
       AND NOT EXISTS (SELECT FROM book_builds WHERE id = build_id AND ${USER_IS_IN_FAMILY})`,
    [value],
  );
}

export async function ordersOf({ pool, settings }: Dependencies, userId: string): Promise<Order[]> {
  await cancelUnpayable(pool, 'user_id', userId);
  const { rows } = await pool.query<OrderRow>(
    `SELECT ${ORDER_ROW} FROM book_orders WHERE user_id = $1 ORDER BY created_at DESC`,
    [userId],
  );
  return rows.map((row) => toParentReply(row, settings));
}

export async function findOrder(database: Queryable, id: string): Promise<OrderRow> {
  if (!isUuid(id)) throw notFound();
  await cancelUnpayable(database, 'id', id);
  const { rows } = await database.query<OrderRow>(
    `SELECT ${ORDER_ROW} FROM book_orders WHERE id = $1`,
    [id],
  );
  if (!rows[0]) throw notFound();
  return rows[0];
}

/** Keeps the furthest status reported, so that calls may repeat or arrive in any order. */
export async function advanceOrder(database: Queryable, id: string, status: ShopStatus) {
  await findOrder(database, id);
  await database.query(
    `UPDATE book_orders SET status = $2, status_at = now()
     WHERE id = $1 AND array_position($3::text[], status) < array_position($3::text[], $2)`,
    [id, status, ORDER_STATUSES],
  );
  return findOrder(database, id);
}

export async function abandonUnpaidOrders(database: Queryable) {
  await database.query(
    `UPDATE book_orders SET status = 'abandoned', status_at = status_at + interval '7 days'
     WHERE status = 'unpaid' AND status_at < now() - interval '7 days'`,
  );
}
