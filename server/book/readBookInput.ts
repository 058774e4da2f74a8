import { BOOK_KINDS, bookInputOf } from '@plumlet/core/book/bookInput';
import type { BookInput } from '@plumlet/core/book/types';
import type { LiveRecord } from '@plumlet/core/family/journals';
import type { Pool } from 'pg';

import { asUser, OWN_SPACES } from '../database/transactions';

/** A user's book, from what PostgreSQL lets that user see. */
export async function readBookInput(
  pool: Pool,
  userId: string,
  journalId?: string,
): Promise<BookInput> {
  const { rows } = await asUser(pool, userId, (transaction) =>
    transaction.query<LiveRecord>(
      `SELECT id, kind, space_type AS space, author_id AS "authorId", data
       FROM records WHERE space_id = ANY(${OWN_SPACES}) AND kind = ANY($1) AND data IS NOT NULL`,
      [BOOK_KINDS],
    ),
  );
  return bookInputOf(rows, userId, journalId);
}
