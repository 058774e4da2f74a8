import type { Queryable } from '../database/transactions';
import type { Job } from './job';

// The queue leaves a job with a runner that has died for four hours. So a runner sends a heartbeat
// while it works, and its jobs are unlocked when that stops.
const HEARTBEAT_EVERY_MS = 5_000;
const HEARTBEAT_CUTOFF = `now() - interval '30 seconds'`;

async function recordHeartbeat(database: Queryable, runnerId: string | null) {
  await database.query(
    'INSERT INTO job_runners VALUES ($1, now()) ON CONFLICT (id) DO UPDATE SET seen_at = now()',
    [runnerId],
  );
}

/** Returns the function that stops it. */
export function startHeartbeat(database: Queryable, runnerId: string | null) {
  // At worst a heartbeat that fails has the job run twice, which every job allows.
  const beat = () => void recordHeartbeat(database, runnerId).catch(() => {});
  const timer = setInterval(beat, HEARTBEAT_EVERY_MS);
  return () => clearInterval(timer);
}

export const freeAbandonedJobs: Job = {
  name: 'freeAbandonedJobs',
  schedule: '* * * * *',
  async run(_payload, { pool }) {
    await pool.query(`DELETE FROM job_runners WHERE seen_at < ${HEARTBEAT_CUTOFF}`);
    await pool.query(
      `SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by]) FROM graphile_worker.jobs
       WHERE task_identifier <> $1 AND locked_by NOT IN (SELECT id FROM job_runners)
       GROUP BY locked_by HAVING max(locked_at) < ${HEARTBEAT_CUTOFF}`,
      [freeAbandonedJobs.name],
    );
  },
};
