import type { Queryable } from '../database/transactions';
import type { Job } from './job';

// The queue leaves a job with a runner that has died for four hours. So a runner reports while it
// works, and the jobs of one that has gone silent are handed back.
const REPORT_EVERY_MS = 5_000;
const A_WHILE_AGO = `now() - interval '30 seconds'`;

async function reportWorking(database: Queryable, runnerId: string | null) {
  await database.query(
    'INSERT INTO job_runners VALUES ($1, now()) ON CONFLICT (id) DO UPDATE SET seen_at = now()',
    [runnerId],
  );
}

/** Returns the function that ends the reports. */
export function keepReporting(database: Queryable, runnerId: string | null) {
  // At worst a report that fails has the job run twice, which every job allows.
  const report = () => void reportWorking(database, runnerId).catch(() => {});
  const reports = setInterval(report, REPORT_EVERY_MS);
  return () => clearInterval(reports);
}

export const freeAbandonedJobs: Job = {
  name: 'freeAbandonedJobs',
  schedule: '* * * * *',
  async run(_payload, { pool }) {
    await pool.query(`DELETE FROM job_runners WHERE seen_at < ${A_WHILE_AGO}`);
    await pool.query(
      `SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by]) FROM graphile_worker.jobs
       WHERE task_identifier <> $1 AND locked_by NOT IN (SELECT id FROM job_runners)
       GROUP BY locked_by HAVING max(locked_at) < ${A_WHILE_AGO}`,
      [freeAbandonedJobs.name],
    );
  },
};
