import { ORDER_STATUSES, type Order, type ShopStatus } from '@plumlet/core/api/book';
import { FORMATS, POINTS_PER_INCH, spineFor } from '@plumlet/core/book/printProfile';
import { isUuid } from '@plumlet/core/records/fields';

import type { Queryable } from '../../database/transactions';
import { notFound } from '../../http/refusals';
import type { BuildKey } from '../builds/buildRows';

export interface OrderRow extends Omit<Order, 'checkoutUrl' | 'trimInches' | 'spineInches'> {
  /** Null once the frozen files are deleted. */
  build: BuildKey | null;
}

/** SQL: the columns of an `OrderRow`. Every family has a journal with the first child's id. */
export const ORDER_ROW = `id, status, lapse, title, volume, volume_count AS "volumeCount", format,
  page_count AS "pageCount", created_at AS "createdAt",
  (SELECT journal_id FROM members WHERE (members.user_id, space_id) = (book_orders.user_id, family_id))
    AS "journalId",
  CASE WHEN build_id IS NOT NULL THEN json_build_object('id', build_id, 'userId', user_id) END AS build`;

const inInches = (points: number) => Number((points / POINTS_PER_INCH).toFixed(3));

export const sizeOf = ({ format, pageCount }: OrderRow) => ({
  trimInches: inInches(FORMATS[format].pageSize),
  spineInches: inInches(spineFor(FORMATS[format], pageCount)),
});

export async function readOrder(database: Queryable, id: string): Promise<OrderRow> {
  if (!isUuid(id)) throw notFound();
  const { rows } = await database.query<OrderRow>(
    `SELECT ${ORDER_ROW} FROM book_orders WHERE id = $1`,
    [id],
  );
  if (!rows[0]) throw notFound();
  return rows[0];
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

/** Lets go of its files too. False if it has been paid for, or the shop cancelled it. */
export async function markDiscarded(database: Queryable, id: string) {
  const { rowCount } = await database.query(
    `UPDATE book_orders
     SET status = 'cancelled', status_at = now(), build_id = NULL, is_discarded = true
     WHERE id = $1 AND (status IN ('unpaid', 'abandoned') OR lapse IS NOT NULL OR is_discarded)`,
    [id],
  );
  return rowCount === 1;
}

export async function abandonUnpaidOrders(database: Queryable) {
  await database.query(
    `UPDATE book_orders SET status = 'abandoned', status_at = status_at + interval '7 days'
     WHERE status = 'unpaid' AND status_at < now() - interval '7 days'`,
  );
}
