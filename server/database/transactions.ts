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

/**
 * SQL for the acting user's spaces, as in `space_id = ANY(…)`. Row-level security only filters, so
 * a query that names no space would read every family's rows on its way.
 */
export const OWN_SPACES = 'ARRAY(SELECT space_id FROM members)';

/** A transaction in which PostgreSQL shows only what this user may see. */
export function asUser<Result>(pool: Pool, userId: string, work: Work<Result>): Promise<Result> {
  return inTransaction(pool, async (transaction) => {
    await takeRightsOf(transaction, userId);
    return work(transaction);
  });
}

/** `asUser` for one part of a transaction that has the server's own rights before and after. */
export async function actAs<Result>(
  transaction: Transaction,
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  await takeRightsOf(transaction, userId);
  // A failure rolls the transaction back, and the user's rights go with it.
  const result = await work();
  await transaction.query('SET LOCAL ROLE NONE');
  return result;
}

async function takeRightsOf(transaction: Transaction, userId: string) {
  await transaction.query(
    `SET LOCAL ROLE pg_database_owner; SET LOCAL plumlet.user_id = ${escapeLiteral(userId)}`,
  );
}
