import { setTimeout } from 'node:timers/promises';

/** Resolves once every queued job has run at least once. */
export async function jobsDone({ dependencies: { pool } }) {
  const UNFINISHED = 'SELECT FROM graphile_worker.jobs WHERE attempts = 0 OR locked_at IS NOT NULL';
  while ((await pool.query(UNFINISHED)).rowCount) await setTimeout(10);
}
