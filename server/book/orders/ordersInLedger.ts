import type { Transaction } from '../../database/transactions';
import type { Operation } from '../../jobs/followUps';
import { addToLedger, type OrderInLedger } from '../../ledger/ledger';

/** A book's own title is a parent's text, which the ledger never holds. */
const RESTORED_TITLE = 'Keepsake book';

export async function addOrderToLedger(operation: Operation, id: string) {
  const { rows } = await operation.transaction.query<OrderInLedger>(
    `SELECT orders.id, orders.user_id AS "userId", orders.family_id AS "familyId",
       build_id AS "buildId", journal_id AS "journalId", memory_ids AS "memoryIds",
       file_ids AS "fileIds", orders.volume, orders.volume_count AS "volumeCount", orders.format,
       orders.page_count AS "pageCount", orders.created_at AS "createdAt"
     FROM book_orders AS orders JOIN book_builds ON book_builds.id = build_id WHERE orders.id = $1`,
    [id],
  );
  for (const order of rows) await addToLedger(operation, { type: 'placedOrder', order });
}

export async function restoreOrder(transaction: Transaction, order: OrderInLedger) {
  const book = [RESTORED_TITLE, order.volume, order.volumeCount, order.format, order.pageCount];
  // With no fingerprint, a new request for the same pages makes its own build.
  await transaction.query(
    `INSERT INTO book_builds (
       id, user_id, family_id, memory_ids, file_ids, title, volume, volume_count, format, page_count,
       fingerprint, status, progress
     )
     SELECT $1, id, $3, $4, $5, $6, $7, $8, $9, $10, '', 'ready', 1 FROM users WHERE id = $2
     ON CONFLICT (id) DO UPDATE SET status = 'ready', progress = 1, layout = NULL
       WHERE book_builds.status = 'building'`,
    [order.buildId, order.userId, order.familyId, order.memoryIds, order.fileIds, ...book],
  );
  // A build is ordered again only once its earlier order has been abandoned.
  await transaction.query(
    `UPDATE book_orders SET status = 'abandoned' WHERE build_id = $1 AND status = 'unpaid'`,
    [order.buildId],
  );
  await transaction.query(
    `INSERT INTO book_orders (
       id, created_at, status_at, journal_id, build_id, user_id, family_id, title, volume,
       volume_count, format, page_count
     )
     SELECT $1, $2, $2, $3, id, user_id, family_id, title, volume, volume_count, format, page_count
     FROM book_builds WHERE id = $4`,
    [order.id, order.createdAt, order.journalId, order.buildId],
  );
}
