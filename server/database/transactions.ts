import { escapeLiteral, type Pool, type PoolClient } from 'pg';

export type Transaction = PoolClient;
export type Queryable = Pick<Pool, 'query'>;

type Work<Result> = (transaction: Transaction) => Promise<Result>;

/** A transaction with the server's own rights, for accounts, membership and jobs. */
export async function inTransaction<Result>(pool: Pool, work: Work<Result>): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // This fails only on a lost connection, which the pool drops. The first error says why.
    await client.query('ROLLBACK').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
}

/** For the rest of the transaction, PostgreSQL shows only what this user may see. */
export async function actAs(transaction: Transaction, userId: string) {
  await transaction.query(
    `SET LOCAL ROLE pg_database_owner; SET LOCAL plumlet.user_id = ${escapeLiteral(userId)}`,
  );
}

/**
 * SQL for the acting user's spaces, as in `space_id = ANY(…)`. Row-level security only filters, so
 * a query that names no space would read every family's rows on its way.
 */
export const OWN_SPACES = 'ARRAY(SELECT space_id FROM members)';

/** Takes back the server's own rights, as enqueueing a job needs. */
export async function actAsServer(transaction: Transaction) {
  await transaction.query('SET LOCAL ROLE NONE');
}

/** The way that routes reach records and files. */
export function asUser<Result>(pool: Pool, userId: string, work: Work<Result>): Promise<Result> {
  return inTransaction(pool, async (transaction) => {
    await actAs(transaction, userId);
    return work(transaction);
  });
}
