import { setTimeout } from 'node:timers/promises';

/** Resolves once every job that is queued for today has run at least once. */
export async function jobsDone({ dependencies: { pool } }) {
  const UNFINISHED = `SELECT FROM graphile_worker.jobs
    WHERE attempts = 0 AND run_at < now() + interval '1 day' OR locked_at IS NOT NULL`;
  while ((await pool.query(UNFINISHED)).rowCount) await setTimeout(10);
}
