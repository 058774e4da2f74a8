import { BOOK_KINDS, bookInputOf } from '@plumlet/core/book/bookInput';
import type { BookInput } from '@plumlet/core/book/types';
import type { LiveRecord } from '@plumlet/core/family/journals';
import type { Pool, QueryResultRow } from 'pg';

import { asUser, OWN_SPACES } from '../database/transactions';
import { familyOf } from '../family/families';

async function selectForBook<Row extends QueryResultRow>(
  pool: Pool,
  userId: string,
  columns: string,
) {
  const { rows } = await asUser(pool, userId, (transaction) =>
    transaction.query<Row>(
      `SELECT ${columns} FROM records
       WHERE space_id = ANY(${OWN_SPACES}) AND kind = ANY($1)
         AND data IS NOT NULL AND deleted_at IS NULL`,
      [BOOK_KINDS],
    ),
  );
  return rows;
}

/** A user's book, from what PostgreSQL lets that user see. */
export async function readBookInput(
  pool: Pool,
  userId: string,
  journalId?: string,
): Promise<BookInput> {
  const columns = 'id, kind, space_type AS space, author_id AS "authorId", data';
  const records = await selectForBook<LiveRecord>(pool, userId, columns);
  return bookInputOf(records, userId, journalId, (await familyOf(pool, userId))?.members);
}

/** How much `readBookInput` would load. */
export async function bytesOfBookInput(pool: Pool, userId: string): Promise<number> {
  const [total] = await selectForBook<{ sum: string | null }>(pool, userId, 'sum(stored_bytes)');
  return Number(total?.sum);
}
