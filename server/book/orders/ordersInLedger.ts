import type { Transaction } from '../../database/transactions';
import type { Operation } from '../../jobs/followUps';
import { addToLedger, type OrderInLedger } from '../../ledger/ledger';

/** A book's own title is a parent's text, which the ledger never holds. */
const RESTORED_TITLE = 'Keepsake book';

export async function addOrderToLedger(operation: Operation, id: string) {
  const { rows } = await operation.transaction.query<OrderInLedger>(
    `SELECT orders.id, orders.user_id AS "userId", family_id AS "familyId", build_id AS "buildId",
       memory_ids AS "memoryIds", orders.volume, orders.page_count AS "pageCount",
       orders.created_at AS "createdAt"
     FROM book_orders AS orders JOIN book_builds ON book_builds.id = build_id WHERE orders.id = $1`,
    [id],
  );
  for (const order of rows) await addToLedger(operation, { type: 'placedOrder', order });
}

export async function restoreOrder(transaction: Transaction, order: OrderInLedger) {
  const book = [order.buildId, order.userId, RESTORED_TITLE, order.volume, order.pageCount];
  // With no fingerprint, a new request for the same pages makes its own build.
  await transaction.query(
    `INSERT INTO book_builds (
       id, user_id, title, volume, page_count, family_id, memory_ids, fingerprint, status, progress
     )
     SELECT $1, id, $3, $4, $5, $6, $7, '', 'ready', 1 FROM users WHERE id = $2
     ON CONFLICT (id) DO UPDATE SET status = 'ready', progress = 1, layout = NULL
       WHERE book_builds.status = 'building'`,
    [...book, order.familyId, order.memoryIds],
  );
  // A build is ordered again only once its earlier order has been abandoned.
  await transaction.query(
    `UPDATE book_orders SET status = 'abandoned' WHERE build_id = $1 AND status = 'unpaid'`,
    [order.buildId],
  );
  await transaction.query(
    `INSERT INTO book_orders (id, created_at, status_at, build_id, user_id, title, volume, page_count)
     SELECT $1, $2, $2, id, user_id, title, volume, page_count FROM book_builds WHERE id = $3`,
    [order.id, order.createdAt, order.buildId],
  );
}
