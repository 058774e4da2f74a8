import type { Order, OrderRequest, ShopStatus } from '@plumlet/core/api/book';
import type { BookFormat } from '@plumlet/core/records/bookDraft';
import { isUuid } from '@plumlet/core/records/fields';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import type { Transaction } from '../../database/transactions';
import type { Dependencies } from '../../dependencies';
import { notFound, Refusal } from '../../http/refusals';
import { withFollowUps, type Storage } from '../../jobs/followUps';
import { addToLedger } from '../../ledger/ledger';
import type { Settings } from '../../settings';
import type { BuildKey } from '../builds/buildRows';
import { findUnlapsedBuild, lapseIfFilesAreGone } from '../lapses';
import {
  advanceOrder,
  markDiscarded,
  ORDER_ROW,
  readOrder,
  sizeOf,
  type OrderRow,
} from './orderRows';
import { addOrderToLedger } from './ordersInLedger';
import { checkoutUrlFor } from './signatures';

/** Each holds press files that nobody has paid for. */
const MAX_UNPAID_ORDERS = 25;

/** A shop that doesn't read an order's format would bind any book as a hardcover. */
export const formatsOnSale = ({ printShop }: Settings): BookFormat[] =>
  printShop ? (printShop.formats ?? ['hardcover']) : [];

function toParentReply(row: OrderRow, settings: Settings): Order {
  const { build, ...order } = row;
  const { printShop } = settings;
  const canBePaid =
    printShop &&
    build &&
    order.status === 'unpaid' &&
    formatsOnSale(settings).includes(order.format);
  const checkoutUrl = canBePaid ? checkoutUrlFor(printShop, order.id) : null;
  return { ...order, ...sizeOf(row), checkoutUrl };
}

/** Safe to repeat: a build has one unpaid order at a time. */
export async function placeOrder(
  dependencies: Dependencies,
  userId: string,
  request: OrderRequest,
) {
  const { settings } = dependencies;
  if (!settings.printShop)
    throw new Refusal(409, 'no_shop', 'There is no print shop to order from.');
  await findUnlapsedBuild(dependencies, { id: request.buildId, userId });

  return withFollowUps(dependencies, async (operation) => {
    const { format } = await lockReadyBuild(operation.transaction, request.buildId);
    if (!formatsOnSale(settings).includes(format)) {
      throw new Refusal(409, 'not_on_sale', `The shop doesn’t print the ${format}.`);
    }
    const { isNew, ...order } = await findOrAddOrder(operation.transaction, request);
    if (isNew) await addOrderToLedger(operation, order.id);
    return toParentReply(order, settings);
  });
}

/** A lapse then waits for the order, and cancels it. */
async function lockReadyBuild(transaction: Transaction, buildId: string) {
  const { rows } = await transaction.query<{ format: BookFormat }>(
    `SELECT format FROM book_builds WHERE id = $1 AND status = 'ready' FOR SHARE`,
    [buildId],
  );
  if (!rows[0]) throw new Refusal(409, 'not_ready', 'The press files aren’t ready.');
  return rows[0];
}

async function findOrAddOrder(transaction: Transaction, { buildId, journalId }: OrderRequest) {
  const { rows } = await transaction.query<OrderRow & { isNew: boolean }>(
    `INSERT INTO book_orders (
       user_id, family_id, build_id, title, volume, volume_count, format, page_count, journal_id
     )
     SELECT user_id, family_id, id, title, volume, volume_count, format, page_count, $2
     FROM book_builds WHERE id = $1 AND $3 > (
       SELECT count(*) FROM book_orders
       WHERE user_id = book_builds.user_id AND status IN ('unpaid', 'abandoned') AND build_id <> $1
     )
     ON CONFLICT (build_id) WHERE status = 'unpaid' DO UPDATE SET status_at = now()
     RETURNING ${ORDER_ROW}, created_at = now() AS "isNew"`,
    [buildId, journalId ?? FIRST_CHILD_ID, MAX_UNPAID_ORDERS],
  );
  if (rows[0]) return rows[0];
  throw new Refusal(
    429,
    'too_many_orders',
    `There is room for ${MAX_UNPAID_ORDERS} unpaid orders. You can finish or discard one under Your orders, or save the PDF.`,
  );
}

export async function ordersOf({ pool, settings }: Dependencies, userId: string): Promise<Order[]> {
  const { rows } = await pool.query<OrderRow>(
    `SELECT ${ORDER_ROW} FROM book_orders WHERE user_id = $1 AND NOT is_discarded
     ORDER BY created_at DESC`,
    [userId],
  );
  return rows.map((row) => toParentReply(row, settings));
}

async function requireOwnOrder({ pool }: Storage, userId: string, id: string) {
  if (!isUuid(id)) throw notFound();
  const { rowCount } = await pool.query('SELECT FROM book_orders WHERE id = $1 AND user_id = $2', [
    id,
    userId,
  ]);
  if (!rowCount) throw notFound();
}

/** Only while it is unpaid: a paid order's files may hold what has since been made private. */
export async function filesToView(storage: Storage, userId: string, id: string): Promise<BuildKey> {
  await requireOwnOrder(storage, userId, id);
  const { status, build } = await readOrder(storage.pool, id);
  if (status !== 'unpaid' || !build) throw notFound();
  return build;
}

export async function discardOrder(storage: Storage, userId: string, id: string) {
  await requireOwnOrder(storage, userId, id);
  await withFollowUps(storage, async (operation) => {
    if (!(await markDiscarded(operation.transaction, id))) {
      throw new Refusal(409, 'with_shop', 'The shop has this order now, so ask them to change it.');
    }
    await addToLedger(operation, { type: 'discardedOrder', orderId: id });
  });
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
