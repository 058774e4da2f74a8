import type { JobHelpers } from 'graphile-worker';

import type { Queryable } from '../database/transactions';
import type { Dependencies } from '../dependencies';

/** Background work. It is retried when it throws, so it must be safe to repeat. */
export interface Job<Payload = void> {
  name: string;
  /** A crontab pattern, for work that recurs. */
  schedule?: string;
  run: (payload: Payload, dependencies: Dependencies, helpers: JobHelpers) => Promise<void>;
}

/** Needs the server's own rights. Inside a transaction, the job exists only if that commits. */
export async function enqueue<Payload>(database: Queryable, job: Job<Payload>, payload: Payload) {
  await database.query('SELECT graphile_worker.add_job($1, $2)', [
    job.name,
    JSON.stringify(payload),
  ]);
}
