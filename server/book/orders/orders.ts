import { ORDER_STATUSES, type Order, type ShopStatus } from '@plumlet/core/api/book';
import type { BookFormat } from '@plumlet/core/records/bookDraft';
import { isUuid } from '@plumlet/core/records/fields';

import type { Queryable, Transaction } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { notFound, Refusal } from '../../http/refusals';
import { withFollowUps, type Storage } from '../../jobs/followUps';
import { addToLedger } from '../../ledger/ledger';
import type { Settings } from '../../settings';
import type { BuildKey } from '../builds/buildRows';
import { findUnlapsedBuild, lapseIfFilesAreGone } from '../lapses';
import { addOrderToLedger } from './ordersInLedger';
import { checkoutUrlFor } from './signatures';

/** Each holds press files that nobody has paid for. */
const MAX_UNPAID_ORDERS = 25;

export interface OrderRow extends Omit<Order, 'checkoutUrl'> {
  /** Null once the frozen files are deleted. */
  build: BuildKey | null;
}

const ORDER_ROW = `id, status, lapse, title, volume, page_count AS "pageCount",
  created_at AS "createdAt",
  CASE WHEN build_id IS NOT NULL THEN json_build_object('id', build_id, 'userId', user_id) END AS build`;

/** A shop that knows only the first hand-off would bind any book as a hardcover. */
export const formatsOnSale = ({ printShop }: Settings): BookFormat[] =>
  printShop ? (printShop.formats ?? ['hardcover']) : [];

function toParentReply({ build, ...order }: OrderRow, { printShop }: Settings): Order {
  const canBePaid = printShop && build && order.status === 'unpaid';
  return { ...order, checkoutUrl: canBePaid ? checkoutUrlFor(printShop, order.id) : null };
}

/** Safe to repeat: a build has one unpaid order at a time. */
export async function placeOrder(dependencies: Dependencies, build: BuildKey) {
  const { settings } = dependencies;
  if (!settings.printShop)
    throw new Refusal(409, 'no_shop', 'There is no print shop to order from.');
  await findUnlapsedBuild(dependencies, build);

  return withFollowUps(dependencies, async (operation) => {
    await lockReadyBuild(operation.transaction, build.id);
    const { isNew, ...order } = await findOrAddOrder(operation.transaction, build.id);
    if (isNew) await addOrderToLedger(operation, order.id);
    return toParentReply(order, settings);
  });
}

/** A lapse then waits for the order, and cancels it. */
async function lockReadyBuild(transaction: Transaction, buildId: string) {
  const { rowCount } = await transaction.query(
    `SELECT FROM book_builds WHERE id = $1 AND status = 'ready' FOR SHARE`,
    [buildId],
  );
  if (!rowCount) throw new Refusal(409, 'not_ready', 'The press files aren’t ready.');
}

async function findOrAddOrder(transaction: Transaction, buildId: string) {
  const { rows } = await transaction.query<OrderRow & { isNew: boolean }>(
    `INSERT INTO book_orders (user_id, build_id, title, volume, page_count)
     SELECT user_id, id, title, volume, page_count FROM book_builds WHERE id = $1 AND $2 > (
       SELECT count(*) FROM book_orders
       WHERE user_id = book_builds.user_id AND status IN ('unpaid', 'abandoned') AND build_id <> $1
     )
     ON CONFLICT (build_id) WHERE status = 'unpaid' DO UPDATE SET status_at = now()
     RETURNING ${ORDER_ROW}, created_at = now() AS "isNew"`,
    [buildId, MAX_UNPAID_ORDERS],
  );
  if (rows[0]) return rows[0];
  throw new Refusal(
    429,
    'too_many_orders',
    `There is room for ${MAX_UNPAID_ORDERS} unpaid orders. You can finish one from your orders, or save the PDF.`,
  );
}

export async function ordersOf({ pool, settings }: Dependencies, userId: string): Promise<Order[]> {
  const { rows } = await pool.query<OrderRow>(
    `SELECT ${ORDER_ROW} FROM book_orders WHERE user_id = $1 ORDER BY created_at DESC`,
    [userId],
  );
  return rows.map((row) => toParentReply(row, settings));
}

async function readOrder(database: Queryable, id: string): Promise<OrderRow> {
  if (!isUuid(id)) throw notFound();
  const { rows } = await database.query<OrderRow>(
    `SELECT ${ORDER_ROW} FROM book_orders WHERE id = $1`,
    [id],
  );
  if (!rows[0]) throw notFound();
  return rows[0];
}

/** An order as the shop sees it, which is cancelled if there are no files to pay for. */
export async function findOrder(storage: Storage, id: string): Promise<OrderRow> {
  const { pool } = storage;
  const { build } = await readOrder(pool, id);
  if (build) await lapseIfFilesAreGone(storage, build);
  await pool.query(
    `UPDATE book_orders SET status = 'cancelled', status_at = now(), lapse = 'files_gone'
     WHERE id = $1 AND status IN ('unpaid', 'abandoned') AND build_id IS NULL`,
    [id],
  );
  return readOrder(pool, id);
}

export async function takeShopReport(storage: Storage, id: string, status: ShopStatus) {
  await findOrder(storage, id);
  return withFollowUps(storage, async (operation) => {
    if (await advanceOrder(operation.transaction, id, status)) {
      await addToLedger(operation, { type: 'advancedOrder', orderId: id, status });
    }
    return readOrder(operation.transaction, id);
  });
}

/** False if the order is that far already, so that reports may repeat or arrive in any order. */
export async function advanceOrder(database: Queryable, id: string, status: ShopStatus) {
  const { rowCount } = await database.query(
    `UPDATE book_orders SET status = $2, status_at = now()
     WHERE id = $1 AND array_position($3::text[], status) < array_position($3::text[], $2)`,
    [id, status, ORDER_STATUSES],
  );
  return rowCount === 1;
}

export async function abandonUnpaidOrders(database: Queryable) {
  await database.query(
    `UPDATE book_orders SET status = 'abandoned', status_at = status_at + interval '7 days'
     WHERE status = 'unpaid' AND status_at < now() - interval '7 days'`,
  );
}
